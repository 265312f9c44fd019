import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {searchAddresses, type SearchResponse} from '@/api/searchApi';
import {searchSavedPlaces} from '@/database/placeSearchQueries';
import {findQueryProblem, haveCompatibleNumbers} from '@/models/addressQuery';
import type {PlaceSummary} from '@/models/placeViews';
import type {StateCode} from '@/models/usStates';

import {useIsOnline} from './useIsOnline';
import {useServiceContext} from './useServiceContext';

const RESULTS_STALE_TIME_MS = 60_000;

/**
 * The provider's matches; null for a query that is never sent. The previous
 * response stays while the next one loads, unless it is for another state or door.
 */
export function useProviderMatches(
  stateCode: StateCode | null,
  query: string,
): UseQueryResult<SearchResponse | null> {
  const {apiClient} = useServiceContext();
  return useQuery({
    queryKey: ['addressSearch', stateCode, query] as const,
    queryFn: ({signal}) =>
      stateCode && !findQueryProblem(query)
        ? searchAddresses(apiClient, {stateCode, query, signal})
        : null,
    enabled: useIsOnline(),
    staleTime: RESULTS_STALE_TIME_MS,
    placeholderData: (previousResponse, previousQuery) =>
      previousQuery?.queryKey[1] === stateCode &&
      haveCompatibleNumbers(previousQuery.queryKey[2], query)
        ? previousResponse
        : undefined,
  });
}

export interface SavedPlaceMatches {
  /** The query that `places` belong to, which trails the typed one by a render. */
  query: string;
  places: PlaceSummary[];
  hasMore: boolean;
}

export function useSavedPlaceMatches(
  stateCode: StateCode,
  query: string,
  limit: number,
): UseQueryResult<SavedPlaceMatches> {
  const {database} = useServiceContext();
  return useQuery({
    queryKey: ['places', 'search', stateCode, query, limit],
    queryFn: async () => {
      const places =
        findQueryProblem(query) === 'tooLong'
          ? []
          : await searchSavedPlaces(database, {
              stateCode,
              query,
              limit: limit + 1,
            });
      return {
        query,
        places: places.slice(0, limit),
        hasMore: places.length > limit,
      };
    },
    placeholderData: (previousMatches, previousQuery) =>
      previousQuery?.queryKey[2] === stateCode ? previousMatches : undefined,
  });
}
