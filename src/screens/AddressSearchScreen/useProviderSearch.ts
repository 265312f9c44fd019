import {useDebounce} from 'use-debounce';

import {ApiError} from '@/api/apiError';
import type {SearchResponse} from '@/api/searchApi';
import {useProviderMatches} from '@/hooks/useAddressSearch';
import {useIsOnline} from '@/hooks/useIsOnline';
import {findQueryProblem, type QueryProblem} from '@/models/addressQuery';
import {splitWords} from '@/models/addressWords';
import {hasHouseNumber} from '@/models/typedAddress';
import type {StateCode} from '@/models/usStates';

const DEBOUNCE_MS = 300;
// A faster response replaces a hint directly, without a flash of skeleton.
const SKELETON_DELAY_MS = 400;
const WHOLE_STREET_WORD_COUNT = 3;

export type SearchStatus =
  | QueryProblem
  | 'offline'
  | 'unreachable'
  | 'rateLimited'
  | 'loading'
  | 'noMatch'
  | 'results';

export interface ProviderSearch {
  status: SearchStatus;
  /** The response on display. While the next one loads, it is the previous one. */
  response: SearchResponse | null;
  isSearching: boolean;
  retry: () => void;
}

function getResponseStatus(
  query: string,
  response: SearchResponse | null,
  isSlow: boolean,
): SearchStatus {
  if (response && response.results.length > 0) {
    return 'results';
  }
  if (isSlow) {
    return 'loading';
  }
  const isIncomplete =
    response?.isQueryIncomplete ??
    splitWords(query).length < WHOLE_STREET_WORD_COUNT;
  if (isIncomplete) {
    return hasHouseNumber(query) ? 'needsStreet' : 'needsHouseNumber';
  }
  return response ? 'noMatch' : 'loading';
}

/** Debounces the normalized `query` and reduces the request to one status. */
export function useProviderSearch(
  stateCode: StateCode | null,
  query: string,
): ProviderSearch {
  const isOnline = useIsOnline();
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  const {
    data = null,
    error,
    isFetching,
    isPlaceholderData,
    refetch,
  } = useProviderMatches(stateCode, debouncedQuery);
  const [wasFetching] = useDebounce(isFetching, SKELETON_DELAY_MS);

  const isDebouncing = query !== debouncedQuery;
  const queryProblem = findQueryProblem(query);
  const idleSearch = {response: null, isSearching: false, retry: refetch};

  if (!isOnline) {
    // Results that arrived before the connection dropped can still be saved.
    const response = isDebouncing || isPlaceholderData ? null : data;
    return {...idleSearch, status: 'offline', response};
  }
  if (queryProblem) {
    return {...idleSearch, status: queryProblem};
  }
  if (error && !isFetching) {
    const isRateLimited = error instanceof ApiError && error.status === 429;
    return {
      ...idleSearch,
      status: isRateLimited ? 'rateLimited' : 'unreachable',
    };
  }
  return {
    status: getResponseStatus(query, data, isFetching && wasFetching),
    response: data,
    isSearching: isFetching || isDebouncing,
    retry: refetch,
  };
}
