import {nanoid} from 'nanoid';

import {getSnapshotSummaries, postSnapshot} from '@/api/snapshotApi';
import {countActivePlaces} from '@/database/savedPlaceRepository';
import {getSettings, updateSettings} from '@/database/settingsRepository';
import {
  assertSnapshotPlaceCount,
  assertSnapshotSize,
} from '@/models/backupLimits';
import {findBackupHold} from '@/models/backupPolicy';
import type {ProgressListener} from '@/models/backupProgress';
import type {BackupHold, SnapshotSummary} from '@/models/backupSnapshot';
import type {ServiceContext} from '@/services/serviceContext';

import {readLocalPayload} from './localPayload';
import {assertOnline} from './snapshotService';

export type BackupOutcome =
  | {status: 'skipped'}
  | {status: 'held'; hold: BackupHold}
  | {status: 'acknowledged'; snapshot: SnapshotSummary; dataRevision: number};

interface UploadRequest {
  token: string;
  /** The sign-in that opted in to this backup. */
  signInId: string | null;
  acceptedHold?: BackupHold;
  signal: AbortSignal;
  onProgress?: ProgressListener;
}

function isSameHold(hold: BackupHold, other: BackupHold | undefined): boolean {
  return (
    hold.reason === other?.reason && hold.snapshot.id === other.snapshot.id
  );
}

/** Uploads the local data, unless the account's newest snapshot puts it on hold. */
export async function uploadSnapshot(
  context: ServiceContext,
  {token, signInId, acceptedHold, signal, onProgress}: UploadRequest,
): Promise<BackupOutcome> {
  const {apiClient, database, platform} = context;
  assertSnapshotPlaceCount(await countActivePlaces(database));
  assertOnline(context);
  const [newestSnapshot] = await getSnapshotSummaries(apiClient, {
    token,
    signal,
  });

  // Checked before the places are read, because a held backup is retried at each app open.
  const hold = findBackupHold(
    await getSettings(database),
    await countActivePlaces(database),
    newestSnapshot,
  );
  if (hold && !isSameHold(hold, acceptedHold)) {
    return {status: 'held', hold};
  }

  const {payload, dataRevision} = await readLocalPayload(context, onProgress);
  // The user may have turned backup off or signed out during the request or the read.
  const settings = await getSettings(database);
  if (!settings.backupEnabled || settings.signInId !== signInId) {
    return {status: 'skipped'};
  }

  // Stored before the upload, so that a snapshot whose acknowledgement is lost
  // still counts as this phone's.
  const installationId = settings.installationId ?? nanoid();
  await updateSettings(database, {installationId});

  const upload = {installationId, payload};
  assertSnapshotSize(platform.crypto.encodeUtf8(JSON.stringify(upload)).length);
  onProgress?.({stage: 'uploading', fraction: 0});
  const snapshot = await postSnapshot(apiClient, upload, {
    token,
    signal,
    onProgress: event =>
      onProgress?.({
        stage: 'uploading',
        fraction: event.upload ? event.progress : 1,
      }),
  });
  return {status: 'acknowledged', snapshot, dataRevision};
}
