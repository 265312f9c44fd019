import {uniq} from 'es-toolkit';

import {splitWords} from './addressWords';
import type {Coordinates} from './coordinates';
import {formatIndexWord} from './placeIndexText';
import type {PlaceSortOrder} from './settings';
import {sanitizeText} from './text';

// Each word is one SQL condition, and SQLite limits the depth of an expression.
export const MAX_FILTER_LENGTH = 200;

export interface PlaceListCriteria {
  filterText: string;
  isFavoritesOnly: boolean;
  sortOrder: PlaceSortOrder;
  /** The position that `nearest` measures from. Without it, the order is `lastVisited`. */
  origin: Coordinates | null;
}

/** Longest first, because a longer word usually rejects a row sooner. */
export function listFilterWords(filterText: string): string[] {
  return uniq(splitWords(sanitizeText(filterText)))
    .map(formatIndexWord)
    .sort((first, second) => second.length - first.length);
}
