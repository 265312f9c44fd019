import {uniqBy} from 'es-toolkit';

import {listSpellings, splitWords} from './addressWords';
import {formatIndexWord} from './placeIndexText';
import {
  removeLeadingName,
  removeNonAddressText,
  removePostcode,
  removeUnit,
} from './typedAddress';
import {getStateName, STATE_CODES} from './usStates';

const STATE_SPELLINGS = [...STATE_CODES, ...STATE_CODES.map(getStateName)].map(
  spelling => spelling.toLowerCase(),
);
const OPTIONAL_ENDINGS = [
  ...STATE_SPELLINGS,
  'apartment',
  'apt',
  'suite',
  'unit',
];
const PARTIAL_POSTCODE = / \d{1,4}$/;

/** True for "100 Main" but not for "100" or "100 North". */
function hasStreetName(words: string[]): boolean {
  return words
    .slice(1)
    .some(word => listSpellings(word).every(spelling => spelling.length > 2));
}

/** Removes a final state or unit designator, also while it, or a ZIP after the state, is partly typed. */
function removeOptionalEnding(words: string[]): string[] {
  const endingIndex = words.findIndex((_, index) => {
    const typedEnding = words.slice(index).join(' ');
    return (
      hasStreetName(words.slice(0, index)) &&
      (OPTIONAL_ENDINGS.some(ending => ending.startsWith(typedEnding)) ||
        STATE_SPELLINGS.includes(typedEnding.replace(PARTIAL_POSTCODE, '')))
    );
  });
  return endingIndex === -1 ? words : words.slice(0, endingIndex);
}

/**
 * The word lists to match against saved places, strictest first: the whole
 * query, then without its state, ZIP, country and phone number, then also
 * without its unit and a leading name.
 */
export function listQueryVariants(query: string): string[][] {
  const localQuery = removePostcode(removeNonAddressText(query));
  const variants = [
    splitWords(query),
    removeOptionalEnding(splitWords(localQuery)),
    removeOptionalEnding(splitWords(removeLeadingName(removeUnit(localQuery)))),
  ];
  return uniqBy(
    variants.filter(words => words.length > 0),
    words => words.join(' '),
  );
}

/**
 * The substrings that `createPlaceSearchText` must contain. Each word is a prefix,
 * except a number with more text after it: "100 Main" must not find 1000 Main St.
 */
export function createSearchTerms(words: string[]): string[] {
  return words
    .map(formatIndexWord)
    .map((word, index) =>
      /^\d+$/.test(word) && index < words.length - 1 ? ` ${word} ` : ` ${word}`,
    );
}
