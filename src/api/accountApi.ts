import {sendRequest, type ApiClient} from './apiClient';
import type {components} from './generated/schema';

type Schemas = components['schemas'];

export function postCodeRequest(
  apiClient: ApiClient,
  data: Schemas['CodeRequest'],
): Promise<void> {
  return sendRequest(apiClient, {method: 'POST', url: '/auth/request', data});
}

export function postCodeVerification(
  apiClient: ApiClient,
  data: Schemas['CodeVerification'],
): Promise<Schemas['SessionCredentials']> {
  return sendRequest(apiClient, {method: 'POST', url: '/auth/verify', data});
}

export function postTokenRefresh(
  apiClient: ApiClient,
  token: string,
): Promise<Schemas['SessionCredentials']> {
  return sendRequest(apiClient, {method: 'POST', url: '/auth/refresh', token});
}

export function postSignOut(
  apiClient: ApiClient,
  token: string,
): Promise<void> {
  return sendRequest(apiClient, {method: 'POST', url: '/auth/sign-out', token});
}

export function deleteServerAccount(
  apiClient: ApiClient,
  token: string,
): Promise<void> {
  return sendRequest(apiClient, {method: 'DELETE', url: '/account', token});
}
