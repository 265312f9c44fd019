import dayjs from 'dayjs';

import {isQueued, isRateLimited, type Contribution} from './contribution';

const INITIAL_BACKOFF_SECONDS = 5;
const MAX_BACKOFF_SECONDS = 15 * 60;
const DEFAULT_RATE_LIMIT_WAIT_SECONDS = 60 * 60;
const RATE_LIMIT_WINDOW_MS = 24 * 60 * 60 * 1000;

export interface RetryOptions {
  /** The daily limit's wait still applies. */
  skipBackoff: boolean;
}

export function getBackoffEndTime(attemptCount: number): string {
  const backoffSeconds = Math.min(
    INITIAL_BACKOFF_SECONDS * 2 ** (attemptCount - 1),
    MAX_BACKOFF_SECONDS,
  );
  return dayjs().add(backoffSeconds, 'second').toISOString();
}

export function getRateLimitEndTime(retryAfterSeconds: number | null): string {
  return dayjs()
    .add(retryAfterSeconds ?? DEFAULT_RATE_LIMIT_WAIT_SECONDS, 'second')
    .toISOString();
}

export function isAttemptDue(
  contribution: Contribution,
  {skipBackoff}: RetryOptions,
): boolean {
  const {nextAttemptAt} = contribution;
  if (!isQueued(contribution)) {
    return false;
  }
  if (nextAttemptAt === null || (skipBackoff && !isRateLimited(contribution))) {
    return true;
  }
  const remainingMs = dayjs(nextAttemptAt).diff();
  // No wait exceeds the limit's window unless the clock went back.
  return remainingMs <= 0 || remainingMs > RATE_LIMIT_WINDOW_MS;
}
