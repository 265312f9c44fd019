import {z} from 'zod';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['\u2018\u2019]/g;
// With the `u` flag, this range matches only unpaired surrogates.
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

/** Counts code points, as the server does, so an emoji is not two characters. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** The form in which text is compared: lower case, without accents or apostrophes. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '');
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** For example "1 place" or "1,280 places". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** The SQLite library truncates text at NUL, and UTF-8 cannot hold a lone surrogate. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(LONE_SURROGATES, '\ufffd').trim();
}

/** A schema for text that a user typed. Its error message is shown to the user. */
export function createTextSchema(maxCharacterCount: number): z.ZodString {
  return z
    .string()
    .overwrite(sanitizeText)
    .refine(
      text => countCharacters(text) <= maxCharacterCount,
      `Use ${formatNumber(maxCharacterCount)} characters or fewer.`,
    );
}
