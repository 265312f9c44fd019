import type {Contribution} from '@/models/contribution';

import {sendRequest, type ApiClient} from './apiClient';
import type {components} from './generated/schema';

type Schemas = components['schemas'];
export type PinResponse = Schemas['PinResponse'];

/** Sends no token, so the server cannot link an account to the addresses that it reads. */
export function fetchCommunityPin(
  apiClient: ApiClient,
  placeKey: string,
): Promise<PinResponse> {
  return sendRequest(apiClient, {url: '/pins', params: {placeKey}});
}

export function postContribution(
  apiClient: ApiClient,
  token: string,
  {id, placeKey, lat, lon, label, targetPinId}: Contribution,
): Promise<PinResponse> {
  // An allowlist: spreading a record here could publish a private field.
  const data: Schemas['ContributionRequest'] = {
    placeKey,
    lat,
    lon,
    label,
    targetPinId: targetPinId ?? undefined,
  };
  return sendRequest(apiClient, {
    method: 'POST',
    url: '/contributions',
    headers: {'Idempotency-Key': id},
    token,
    data,
  });
}
