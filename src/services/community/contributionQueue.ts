import {nanoid} from 'nanoid';

import {postContribution} from '@/api/communityApi';
import {
  deleteContribution,
  deleteUnresolvedContribution,
  findContribution,
  listUnresolvedContributions,
  upsertContribution,
} from '@/database/contributionRepository';
import {getSettings} from '@/database/settingsRepository';
import {
  isQueued,
  isSameRequest,
  type Contribution,
  type ContributionDraft,
} from '@/models/contribution';
import {isAttemptDue, type RetryOptions} from '@/models/contributionRetry';
import {getCurrentTimestamp} from '@/models/timestamps';
import type {SqlExecutor} from '@/platform/sql';

import {sendAuthenticatedRequest} from '../account/authenticatedRequest';
import {getSignedInUid} from '../account/session';
import {defineContextState} from '../contextState';
import {reportError} from '../errorReporting';
import type {ServiceContext} from '../serviceContext';
import {refreshCommunityPin} from './communityPinService';
import {storeAcceptance, storeFailedAttempt} from './contributionOutcome';

// In memory, so that after a restart a row in the `sent` state counts as interrupted.
const getAttemptsInFlight = defineContextState(
  () => new Map<string, Promise<void>>(),
);

/** Marks the contribution `sent`, or returns null if it is gone or not due. */
function beginAttempt(
  {database}: ServiceContext,
  contributionId: string,
  options: RetryOptions,
): Promise<Contribution | null> {
  return database.runTransaction(async transaction => {
    const stored = await findContribution(transaction, contributionId);
    if (!stored || !isAttemptDue(stored, options)) {
      return null;
    }
    const contribution: Contribution = {
      ...stored,
      state: 'sent',
      errorCode: null,
      attemptCount: stored.attemptCount + 1,
      nextAttemptAt: null,
    };
    await upsertContribution(transaction, contribution);
    return contribution;
  });
}

async function runAttempt(
  context: ServiceContext,
  contributionId: string,
  options: RetryOptions,
): Promise<void> {
  const {apiClient, database, platform} = context;
  const contribution = await beginAttempt(context, contributionId, options);
  if (!contribution) {
    return;
  }
  await context.notifyChange('contributions');
  try {
    await sendAuthenticatedRequest(context, {
      expectedUid: contribution.uid,
      send: token => postContribution(apiClient, token, contribution),
      storeResponse: (transaction, responseBody) =>
        storeAcceptance(transaction, contribution, responseBody),
    });
  } catch (error) {
    reportError(platform.crashReporter, error);
    await database.runTransaction(transaction =>
      storeFailedAttempt(transaction, contribution, error),
    );
  }
  await context.notifyChange('contributions');

  const result = await findContribution(database, contributionId);
  if (result && !isQueued(result)) {
    // The pin has changed, or a rejection suggests that the cached one is outdated.
    // Not awaited, so that a slow read does not delay the result.
    refreshCommunityPin(context, result.placeKey).catch(error =>
      reportError(platform.crashReporter, error),
    );
  }
}

async function sendContribution(
  context: ServiceContext,
  contributionId: string,
  options: RetryOptions,
): Promise<void> {
  const attempts = getAttemptsInFlight(context);
  if (
    !attempts.has(contributionId) &&
    context.platform.connectivity.isOnline()
  ) {
    attempts.set(
      contributionId,
      runAttempt(context, contributionId, options).finally(() =>
        attempts.delete(contributionId),
      ),
    );
  }
  await attempts.get(contributionId);
}

/** Sends the signed-in account's contributions that are due, oldest first. */
export async function sendQueuedContributions(
  context: ServiceContext,
  options: RetryOptions,
): Promise<void> {
  const {uid} = await getSettings(context.database);
  if (uid === null) {
    return;
  }
  for (const {id} of await listUnresolvedContributions(context.database, uid)) {
    await sendContribution(context, id, options);
  }
}

/** Replaces the address's unresolved contribution, and returns the id of the queued one. */
async function enqueueDraft(
  transaction: SqlExecutor,
  draft: ContributionDraft,
): Promise<string> {
  const uid = await getSignedInUid(transaction);
  const duplicate = (await listUnresolvedContributions(transaction, uid)).find(
    candidate => isQueued(candidate) && isSameRequest(candidate, draft),
  );
  // The server may have applied it, and would reject it under a new idempotency key.
  if (duplicate) {
    return duplicate.id;
  }
  const id = nanoid();
  await deleteUnresolvedContribution(transaction, uid, draft.placeKey);
  await upsertContribution(transaction, {
    ...draft,
    id,
    uid,
    state: 'pending_local',
    createdAt: getCurrentTimestamp(),
    error: null,
    errorCode: null,
    attemptCount: 0,
    nextAttemptAt: null,
  });
  return id;
}

/**
 * Queues `draft` and makes one attempt. Resolves to the contribution in its
 * resulting state, or to null if it was deleted or replaced meanwhile.
 */
export async function submitContribution(
  context: ServiceContext,
  draft: ContributionDraft,
): Promise<Contribution | null> {
  const contributionId = await context.database.runTransaction(transaction =>
    enqueueDraft(transaction, draft),
  );
  await sendContribution(context, contributionId, {skipBackoff: true});
  await context.notifyChange('contributions');
  return findContribution(context.database, contributionId);
}

/** Removes the local record. An accepted pin stays public. */
export async function removeContribution(
  context: ServiceContext,
  contributionId: string,
): Promise<void> {
  await deleteContribution(context.database, contributionId);
  await context.notifyChange('contributions');
}
