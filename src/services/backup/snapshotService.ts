import {getSnapshot, getSnapshotSummaries} from '@/api/snapshotApi';
import {getSettings, updateSettings} from '@/database/settingsRepository';
import {BackupError} from '@/models/backupError';
import type {ProgressListener} from '@/models/backupProgress';
import type {SnapshotSummary} from '@/models/backupSnapshot';
import {sendAuthenticatedRequest} from '@/services/account/authenticatedRequest';
import {getSignedInUid} from '@/services/account/session';
import type {ServiceContext} from '@/services/serviceContext';

import {parseBackupPayload} from './payloadParser';
import {previewRestore, type RestorePreview} from './restoreService';

interface SnapshotRequest {
  snapshotId: string;
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

export function assertOnline({platform}: ServiceContext): void {
  if (!platform.connectivity.isOnline()) {
    throw new BackupError('offline', 'Request not sent: isOnline=false');
  }
}

/** Lists the account's snapshots, newest first, and records if this phone's is gone. */
export async function listSnapshots(
  context: ServiceContext,
): Promise<SnapshotSummary[]> {
  // Read first: the response cannot list a snapshot that is acknowledged after it.
  const {lastBackup} = await getSettings(context.database);
  const snapshots = await sendAuthenticatedRequest(context, {
    send: token => getSnapshotSummaries(context.apiClient, {token}),
    storeResponse: async (transaction, summaries) => {
      if (
        lastBackup &&
        !summaries.some(({id}) => id === lastBackup.snapshotId)
      ) {
        await updateSettings(transaction, {
          missingSnapshotId: lastBackup.snapshotId,
        });
      }
    },
  });
  await context.notifyChange('settings');
  return snapshots;
}

/** Downloads and validates a snapshot, and compares it with the local data. */
export async function previewSnapshot(
  context: ServiceContext,
  {snapshotId, signal, onProgress}: SnapshotRequest,
): Promise<RestorePreview> {
  assertOnline(context);
  onProgress?.({stage: 'downloading'});
  const uid = await getSignedInUid(context.database);
  const {payload, createdAt} = await sendAuthenticatedRequest(context, {
    expectedUid: uid,
    send: token =>
      getSnapshot(context.apiClient, snapshotId, {
        token,
        signal,
        onProgress: ({progress}) =>
          onProgress?.({stage: 'downloading', fraction: progress}),
      }),
  });
  const source = {
    payload: await parseBackupPayload(payload, onProgress),
    createdAt,
    snapshot: {id: snapshotId, uid},
  };
  return previewRestore(context, source, onProgress);
}
