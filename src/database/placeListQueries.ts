import {compact} from 'es-toolkit';

import {
  listFilterWords,
  type PlaceListCriteria,
} from '@/models/placeListCriteria';
import type {PlaceSummary} from '@/models/placeViews';
import {calculateUnitVector} from '@/models/unitVector';
import type {SqlExecutor} from '@/platform/sql';

import {
  IS_ACTIVE_PLACE,
  LAST_VISITED_ORDER,
  selectPlaceSummaries,
  type SqlFragment,
} from './placeSummaryQuery';

// The list indexes store this expression, so it must match theirs exactly.
const FILTER_TEXT = "searchText || entranceFilterText || ' ' || noteFilterText";

export interface PageRange {
  limit: number;
  offset: number;
}

function createWordCondition(word: string): SqlFragment {
  // A word has no punctuation, so it has no GLOB wildcard.
  return {sql: `${FILTER_TEXT} GLOB ?`, parameters: [`*${word}*`]};
}

function createOrder({sortOrder, origin}: PlaceListCriteria): SqlFragment {
  if (sortOrder === 'name') {
    return {sql: 'nameSortKey, id'};
  }
  if (sortOrder === 'nearest' && origin) {
    const {vectorX, vectorY, vectorZ} = calculateUnitVector(origin);
    return {
      sql: 'vectorX * ? + vectorY * ? + vectorZ * ? DESC, id',
      parameters: [vectorX, vectorY, vectorZ],
    };
  }
  return LAST_VISITED_ORDER;
}

export function listMatchingPlaces(
  executor: SqlExecutor,
  criteria: PlaceListCriteria,
  pageRange: PageRange,
): Promise<PlaceSummary[]> {
  return selectPlaceSummaries(executor, {
    conditions: compact([
      IS_ACTIVE_PLACE,
      criteria.isFavoritesOnly && {sql: 'favorite'},
      ...listFilterWords(criteria.filterText).map(createWordCondition),
    ]),
    order: createOrder(criteria),
    ...pageRange,
  });
}

/** Most recently deleted first. */
export function listDeletedPlaces(
  executor: SqlExecutor,
  pageRange: PageRange,
): Promise<PlaceSummary[]> {
  return selectPlaceSummaries(executor, {
    conditions: [{sql: 'deletedAt IS NOT NULL'}],
    order: {sql: 'deletedAt DESC, id'},
    ...pageRange,
  });
}
