import {inRange} from 'es-toolkit';

import {ApiError, type ApiErrorCode} from '@/api/apiError';
import type {PinResponse} from '@/api/communityApi';
import {
  updateContribution,
  upsertContribution,
} from '@/database/contributionRepository';
import {upsertPinRole} from '@/database/pinRoleRepository';
import {hasSameContent, type PinRole} from '@/models/communityPin';
import type {Contribution} from '@/models/contribution';
import {
  getBackoffEndTime,
  getRateLimitEndTime,
} from '@/models/contributionRetry';
import type {SqlExecutor} from '@/platform/sql';

import {SignedOutError} from '../account/session';

// These rejections reveal a role that the account acquired on another phone.
const PIN_ROLES_BY_ERROR_CODE: Partial<Record<ApiErrorCode, PinRole>> = {
  own_pin: 'author',
  already_confirmed: 'confirmer',
};

export async function storeAcceptance(
  transaction: SqlExecutor,
  contribution: Contribution,
  {pin}: PinResponse,
): Promise<void> {
  // An upsert: a contribution that was deleted in flight is public regardless.
  await upsertContribution(transaction, {
    ...contribution,
    state: 'accepted',
  });
  // A repeated request returns the current pin, which can be someone else's.
  if (pin && hasSameContent(pin, contribution)) {
    const role = contribution.kind === 'confirmation' ? 'confirmer' : 'author';
    await upsertPinRole(transaction, pin.id, role);
  }
}

function isClientError(error: unknown): error is ApiError {
  return error instanceof ApiError && inRange(error.status ?? 0, 400, 500);
}

export async function storeFailedAttempt(
  transaction: SqlExecutor,
  {id, targetPinId, attemptCount}: Contribution,
  error: unknown,
): Promise<void> {
  if (error instanceof SignedOutError) {
    return updateContribution(transaction, id, {
      state: 'pending_local',
      errorCode: 'not_authenticated',
    });
  }
  if (!isClientError(error)) {
    return updateContribution(transaction, id, {
      state: 'pending_local',
      nextAttemptAt: getBackoffEndTime(attemptCount),
    });
  }
  if (error.status === 429) {
    return updateContribution(transaction, id, {
      state: 'pending_local',
      errorCode: 'daily_limit_reached',
      nextAttemptAt: getRateLimitEndTime(error.retryAfterSeconds),
    });
  }
  await updateContribution(transaction, id, {
    state: 'rejected',
    error: error.serverMessage,
    errorCode: error.code,
    nextAttemptAt: null,
  });
  const role = error.code && PIN_ROLES_BY_ERROR_CODE[error.code];
  if (role && targetPinId) {
    await upsertPinRole(transaction, targetPinId, role);
  }
}
