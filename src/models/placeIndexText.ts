import {uniq, upperFirst} from 'es-toolkit';

import {formatFullAddress} from './addressFormats';
import {listSpellings, splitWords} from './addressWords';
import type {SavedPlace} from './savedPlace';
import {foldText} from './text';

const SORT_KEY_DIGIT_COUNT = 12;

/** A key whose binary order is the natural order of names: "Dock 2" before "Dock 10". */
export function createNameSortKey(name: string): string {
  return foldText(name).replace(/\d+/g, digits =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
  );
}

/**
 * Indexed words start with a capital letter. It anchors a match at the start of
 * a word, and a scan for a capital is twice as fast as one for a common letter.
 */
export function formatIndexWord(word: string): string {
  return upperFirst(word);
}

function joinIndexWords(words: string[]): string {
  return uniq(words).map(formatIndexWord).join(' ');
}

/** The words of the name and address in every spelling, each between spaces. */
export function createPlaceSearchText(place: SavedPlace): string {
  const words = splitWords(`${place.customName} ${formatFullAddress(place)}`);
  return ` ${joinIndexWords(words.flatMap(listSpellings))} `;
}

/** The distinct words of an entrance label or a note. */
export function createFilterText(text: string): string {
  return joinIndexWords(splitWords(text));
}
