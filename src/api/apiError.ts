import type {AxiosResponse} from 'axios';

import {ExpectedError} from '@/models/expectedError';

import type {components} from './generated/schema';

type ErrorBody = components['schemas']['ApiError'];
export type ApiErrorCode = ErrorBody['code'];

/** A failed request. Unlike an axios error, it holds no URL, request body or token. */
export class ApiError extends ExpectedError {
  override name = 'ApiError';
  /** Null when no response arrived: offline, unreachable, timed out or canceled. */
  readonly status: number | null;
  /** Null when the response is not the server's own, such as a proxy's error page. */
  readonly code: ApiErrorCode | null;
  readonly serverMessage: string | null;
  readonly retryAfterSeconds: number | null;

  constructor(response?: AxiosResponse<Partial<ErrorBody> | null>) {
    super(`API request failed: status=${response?.status ?? 'none'}`);
    this.status = response?.status ?? null;
    this.code = response?.data?.code ?? null;
    this.serverMessage = response?.data?.message ?? null;
    this.retryAfterSeconds = Number(response?.headers['retry-after']) || null;
  }
}
