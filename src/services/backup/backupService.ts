import {match} from 'ts-pattern';

import {countActivePlaces} from '@/database/savedPlaceRepository';
import {getSettings, updateSettings} from '@/database/settingsRepository';
import {isAutomaticBackupDue} from '@/models/backupPolicy';
import type {BackupProgress} from '@/models/backupProgress';
import type {AccountBackupSettings} from '@/models/backupSettings';
import type {BackupHold} from '@/models/backupSnapshot';
import {getCurrentTimestamp} from '@/models/timestamps';
import {sendAuthenticatedRequest} from '@/services/account/authenticatedRequest';
import {getSignedInUid} from '@/services/account/session';
import {defineContextState} from '@/services/contextState';
import type {ServiceContext} from '@/services/serviceContext';

import {getFailureReason} from './failureReason';
import {uploadSnapshot, type BackupOutcome} from './snapshotUpload';

interface BackupRequest {
  /** The hold that the user chose to override. Any other hold still applies. */
  acceptedHold?: BackupHold;
  /** Receives null when the backup has ended. */
  onProgress?: (progress: BackupProgress | null) => void;
}

interface RunningBackup {
  outcome: Promise<BackupOutcome>;
  abortController: AbortController;
}

const NO_BACKUP_PROBLEM = {backupFailureReason: null, backupHold: null};

const getBackupState = defineContextState<{running: RunningBackup | null}>(
  () => ({running: null}),
);

function getSettingsAfter(
  outcome: BackupOutcome,
): Partial<AccountBackupSettings> {
  return match(outcome)
    .with({status: 'skipped'}, () => ({}))
    .with({status: 'held'}, ({hold}) => ({
      ...NO_BACKUP_PROBLEM,
      backupHold: hold,
    }))
    .with({status: 'acknowledged'}, ({snapshot, dataRevision}) => ({
      ...NO_BACKUP_PROBLEM,
      lastConfirmedBackupAt: snapshot.createdAt,
      lastBackup: {
        snapshotId: snapshot.id,
        dataRevision,
        acknowledgedAt: getCurrentTimestamp(),
      },
    }))
    .exhaustive();
}

/** Records nothing if backup was turned off or the sign-in ended during the attempt. */
function recordFailure(
  {database}: ServiceContext,
  signInId: string | null,
  error: unknown,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const settings = await getSettings(transaction);
    if (settings.backupEnabled && settings.signInId === signInId) {
      await updateSettings(transaction, {
        backupFailureReason: getFailureReason(error),
      });
    }
  });
}

async function attemptBackup(
  context: ServiceContext,
  {acceptedHold, onProgress}: BackupRequest,
  abortController: AbortController,
): Promise<BackupOutcome> {
  const {uid, signInId, backupEnabled} = await getSettings(context.database);
  if (uid === null || !backupEnabled) {
    return {status: 'skipped'};
  }
  const {signal} = abortController;
  onProgress?.({stage: 'connecting'});
  try {
    return await sendAuthenticatedRequest(context, {
      expectedUid: uid,
      send: token =>
        uploadSnapshot(context, {
          token,
          signInId,
          acceptedHold,
          signal,
          onProgress: progress => !signal.aborted && onProgress?.(progress),
        }),
      storeResponse: (transaction, outcome) =>
        updateSettings(transaction, getSettingsAfter(outcome)),
    });
  } catch (error) {
    if (!signal.aborted) {
      await recordFailure(context, signInId, error);
    }
    throw error;
  } finally {
    // axios throttles progress events, so one can arrive after its request ended.
    abortController.abort();
    await context.notifyChange('settings');
    onProgress?.(null);
  }
}

/** Backs up and records the outcome in the settings. A concurrent call shares it. */
export function runBackup(
  context: ServiceContext,
  request: BackupRequest = {},
): Promise<BackupOutcome> {
  const state = getBackupState(context);
  if (!state.running) {
    const abortController = new AbortController();
    const outcome = attemptBackup(context, request, abortController).finally(
      () => {
        state.running = null;
      },
    );
    state.running = {outcome, abortController};
  }
  return state.running.outcome;
}

export async function runAutomaticBackup(
  context: ServiceContext,
  request: Pick<BackupRequest, 'onProgress'> = {},
): Promise<BackupOutcome> {
  const settings = await getSettings(context.database);
  const isDue =
    settings.backupEnabled &&
    isAutomaticBackupDue(settings, await countActivePlaces(context.database));
  return isDue ? runBackup(context, request) : {status: 'skipped'};
}

export function cancelBackup(context: ServiceContext): void {
  getBackupState(context).running?.abortController.abort();
}

export async function setBackupEnabled(
  context: ServiceContext,
  backupEnabled: boolean,
): Promise<void> {
  await context.database.runTransaction(async transaction => {
    // Rejects after a sign-out, so that the opt-in cannot outlive its account.
    await getSignedInUid(transaction);
    await updateSettings(transaction, {...NO_BACKUP_PROBLEM, backupEnabled});
  });
  await context.notifyChange('settings');
}
