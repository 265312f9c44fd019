import {deburr} from 'es-toolkit';
import {z} from 'zod';

const NON_ASCII_TEXT = /[\u0080-\uffff]+/g;
const APOSTROPHES = /['\u2018\u2019]/g;
// No `u` flag: Babel's rewrite of it would also match the preceding character.
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Counts code points, as the server does, so an emoji is not two characters. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** The form in which text is compared: lower case, without accents or apostrophes. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(NON_ASCII_TEXT, deburr)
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
  return text
    .replaceAll('\0', '')
    .replace(SURROGATES, codeUnits =>
      codeUnits.length === 2 ? codeUnits : '\ufffd',
    )
    .trim();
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
