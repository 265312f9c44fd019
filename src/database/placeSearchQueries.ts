import type {PlaceSummary} from '@/models/placeViews';
import {createSearchTerms, listQueryVariants} from '@/models/savedPlaceQuery';
import type {StateCode} from '@/models/usStates';
import type {SqlExecutor} from '@/platform/sql';

import {
  IS_ACTIVE_PLACE,
  LAST_VISITED_ORDER,
  selectPlaceSummaries,
  type SqlFragment,
} from './placeSummaryQuery';
import {createPlaceholders} from './statements';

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
  function selectMatches(
    words: string[],
    conditions: SqlFragment[] = [],
  ): Promise<PlaceSummary[]> {
    return selectPlaceSummaries(executor, {
      conditions: [
        IS_ACTIVE_PLACE,
        {sql: 'stateCode = ?', parameters: [stateCode]},
        ...conditions,
        ...createSearchTerms(words).map(term => ({
          sql: 'instr(searchText, ?)',
          parameters: [term],
        })),
      ],
      order: LAST_VISITED_ORDER,
      limit,
    });
  }

  const variants = query === '' ? [[]] : listQueryVariants(query);
  const loosestWords = variants.at(-1);
  const looseMatches = loosestWords ? await selectMatches(loosestWords) : [];
  // A stricter variant matches a subset, so a complete list saves further scans.
  const ids = looseMatches.map(place => place.id);
  const subsetConditions =
    ids.length < limit
      ? [{sql: `id IN (${createPlaceholders(ids)})`, parameters: ids}]
      : [];
  for (const words of variants.slice(0, -1)) {
    const places = await selectMatches(words, subsetConditions);
    if (places.length > 0) {
      return places;
    }
  }
  return looseMatches;
}
