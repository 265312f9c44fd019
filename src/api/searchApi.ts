import type {StateCode} from '@/models/usStates';

import {sendRequest, type ApiClient} from './apiClient';
import type {components} from './generated/schema';

export type SearchResponse = components['schemas']['SearchResponse'];
export type SearchResult = components['schemas']['SearchResult'];

/** Every result is in `stateCode`, whatever the server returns. */
export async function searchAddresses(
  apiClient: ApiClient,
  {
    stateCode,
    query,
    signal,
  }: {stateCode: StateCode; query: string; signal?: AbortSignal},
): Promise<SearchResponse> {
  const response = await sendRequest<SearchResponse>(apiClient, {
    url: '/search',
    params: {state: stateCode, q: query},
    signal,
  });
  return {
    ...response,
    results: response.results.filter(result => result.stateCode === stateCode),
  };
}
