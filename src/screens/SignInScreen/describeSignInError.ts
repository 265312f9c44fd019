import {match, P} from 'ts-pattern';

import {ApiError} from '@/api/apiError';
import {CODE_RESEND_DELAY_SECONDS} from '@/models/signIn';
import {formatCount} from '@/models/text';

function formatRetryTime(retryAfterSeconds: number | null): string {
  if (retryAfterSeconds === null) {
    return 'later';
  }
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return minuteCount <= 60
    ? `in ${formatCount(minuteCount, 'minute')}`
    : `in ${formatCount(Math.ceil(minuteCount / 60), 'hour')}`;
}

export function describeSignInError(error: Error): string {
  if (!(error instanceof ApiError)) {
    return 'Could not save the sign-in on this phone. Send a new code and try again.';
  }
  const retryTime = formatRetryTime(error.retryAfterSeconds);
  return match(error)
    .with(
      {status: null},
      () => 'Signing in needs a connection. Check yours and try again.',
    )
    .with(
      {code: 'incorrect_code'},
      () => 'That code isn’t right. Check the newest email and try again.',
    )
    .with(
      {code: 'expired_code'},
      () => 'That code no longer works. Send a new one.',
    )
    .with(
      {code: 'too_many_attempts'},
      () => `Too many wrong codes for this email. Try again ${retryTime}.`,
    )
    .with(
      {status: 429, retryAfterSeconds: P.number.lte(CODE_RESEND_DELAY_SECONDS)},
      () => `A code was just requested. You can get another ${retryTime}.`,
    )
    .with(
      {status: 429},
      () => `Too many codes requested. Try again ${retryTime}.`,
    )
    .with(
      {code: 'account_deactivated'},
      () => 'This account has been deactivated. Your saved places still work.',
    )
    .with(
      {code: 'invalid_request'},
      () => 'We can’t send to that email address. Check it for typos.',
    )
    .otherwise(() => 'Sign-in isn’t available right now. Try again soon.');
}
