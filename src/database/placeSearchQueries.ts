import type {PlaceSummary} from '@/models/placeViews';
import {createSearchTerms, listQueryVariants} from '@/models/savedPlaceQuery';
import type {StateCode} from '@/models/usStates';
import type {SqlExecutor} from '@/platform/sql';

import {
  IS_ACTIVE_PLACE,
  LAST_VISITED_ORDER,
  selectPlaceSummaries,
} from './placeSummaryQuery';

interface PlaceSearch {
  stateCode: StateCode;
  query: string;
  limit: number;
}

/** Matches by name or address, most recently visited first. An empty query matches all. */
export async function searchSavedPlaces(
  executor: SqlExecutor,
  {stateCode, query, limit}: PlaceSearch,
): Promise<PlaceSummary[]> {
  for (const words of query === '' ? [[]] : listQueryVariants(query)) {
    const places = await selectPlaceSummaries(executor, {
      conditions: [
        IS_ACTIVE_PLACE,
        {sql: 'stateCode = ?', parameters: [stateCode]},
        ...createSearchTerms(words).map(term => ({
          sql: 'instr(searchText, ?)',
          parameters: [term],
        })),
      ],
      order: LAST_VISITED_ORDER,
      limit,
    });
    if (places.length > 0) {
      return places;
    }
  }
  return [];
}

/** The saved places at one address, by name. */
export function listSavedDoors(
  executor: SqlExecutor,
  providerRef: string,
): Promise<PlaceSummary[]> {
  return selectPlaceSummaries(executor, {
    conditions: [
      IS_ACTIVE_PLACE,
      {sql: 'providerRef = ?', parameters: [providerRef]},
    ],
    order: {sql: 'nameSortKey, id'},
  });
}
