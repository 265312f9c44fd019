import axios, {
  type AxiosInstance,
  type AxiosProgressEvent,
  type AxiosRequestConfig,
} from 'axios';
import {debounce} from 'es-toolkit';

import {ApiError} from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = AxiosInstance;

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'url' | 'params' | 'data'
> {
  headers?: Record<string, string>;
  token?: string;
  signal?: AbortSignal;
  /** With this callback, the timeout restarts at each progress event. */
  onProgress?: (event: AxiosProgressEvent) => void;
}

export function createApiClient(baseUrl: string): ApiClient {
  return axios.create({
    baseURL: baseUrl,
    // A captive portal answers 200 with HTML, which must not count as success.
    responseType: 'json',
    transitional: {silentJSONParsing: false},
  });
}

/** Resolves to the response body, or rejects with an `ApiError`. */
export async function sendRequest<ResponseBody>(
  apiClient: ApiClient,
  {headers, token, signal, onProgress, ...requestConfig}: ApiRequest,
): Promise<ResponseBody> {
  // The axios timeout limits the whole call on Android but only idle time on
  // iOS, so a timer enforces it on both.
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();
  const restartTimeout = debounce(abortRequest, REQUEST_TIMEOUT_MS);
  const handleProgress =
    onProgress &&
    ((event: AxiosProgressEvent): void => {
      restartTimeout();
      onProgress(event);
    });

  if (signal?.aborted) {
    abortRequest();
  }
  signal?.addEventListener('abort', abortRequest);
  restartTimeout();
  try {
    const response = await apiClient.request<ResponseBody>({
      ...requestConfig,
      headers: token ? {...headers, Authorization: `Bearer ${token}`} : headers,
      signal: abortController.signal,
      onUploadProgress: handleProgress,
      onDownloadProgress: handleProgress,
    });
    return response.data;
  } catch (error) {
    throw axios.isAxiosError(error) ? new ApiError(error.response) : error;
  } finally {
    restartTimeout.cancel();
    signal?.removeEventListener('abort', abortRequest);
  }
}
