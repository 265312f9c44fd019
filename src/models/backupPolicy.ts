import dayjs from 'dayjs';

import type {BackupSettings} from './backupSettings';
import type {BackupHold, SnapshotSummary} from './backupSnapshot';

const AUTOMATIC_BACKUP_INTERVAL_HOURS = 24;

export function hasChangesSinceBackup({
  dataRevision,
  lastBackup,
}: BackupSettings): boolean {
  return dataRevision !== lastBackup?.dataRevision;
}

export function isLastSnapshotMissing({
  lastBackup,
  missingSnapshotId,
}: BackupSettings): boolean {
  return lastBackup?.snapshotId === missingSnapshotId;
}

export function isAutomaticBackupDue(
  settings: BackupSettings,
  placeCount: number,
): boolean {
  if (!settings.lastBackup) {
    return placeCount > 0;
  }
  // The absolute value keeps a clock that was far ahead from suspending backups.
  const elapsedHours = Math.abs(
    dayjs().diff(settings.lastBackup.acknowledgedAt, 'hour'),
  );
  return (
    hasChangesSinceBackup(settings) &&
    elapsedHours >= AUTOMATIC_BACKUP_INTERVAL_HOURS
  );
}

/** Also compares ids, because a renewal by another phone changes `installationId`. */
export function isOwnSnapshot(
  settings: BackupSettings,
  snapshot: SnapshotSummary,
): boolean {
  return (
    snapshot.installationId === settings.installationId ||
    snapshot.id === settings.lastBackup?.snapshotId
  );
}

export function findBackupHold(
  settings: BackupSettings,
  placeCount: number,
  newestSnapshot: SnapshotSummary | undefined,
): BackupHold | null {
  if (!newestSnapshot) {
    return null;
  }
  if (
    !isOwnSnapshot(settings, newestSnapshot) &&
    !settings.restoredSnapshotIds.includes(newestSnapshot.id)
  ) {
    return {reason: 'otherInstallation', snapshot: newestSnapshot};
  }
  return placeCount < newestSnapshot.placeCount / 2
    ? {reason: 'fewerPlaces', snapshot: newestSnapshot}
    : null;
}
