import type {BackupFailureReason} from './backupError';
import {hasChangesSinceBackup, isLastSnapshotMissing} from './backupPolicy';
import type {BackupHold} from './backupSnapshot';
import type {Settings} from './settings';

export type BackupProblem =
  | {kind: 'stopped'}
  | {kind: 'failed'; reason: BackupFailureReason}
  | {kind: 'snapshotMissing'}
  | {kind: 'held'; hold: BackupHold};

export type ProtectionStatus =
  | BackupProblem
  | {kind: 'empty'}
  | {kind: 'localOnly'}
  | {kind: 'awaitingFirstBackup'}
  | {kind: 'backedUp'; copiedAt: string; hasChanges: boolean}
  | {kind: 'exported'; copiedAt: string; hasChanges: boolean};

/** The most urgent problem comes first. */
export function listBackupProblems(settings: Settings): BackupProblem[] {
  const {expiredSession, backupEnabled, backupFailureReason, backupHold} =
    settings;
  const problems: BackupProblem[] = [];
  if (expiredSession?.wasBackupEnabled) {
    problems.push({kind: 'stopped'});
  }
  if (isLastSnapshotMissing(settings)) {
    problems.push({kind: 'snapshotMissing'});
  }
  if (backupEnabled && backupFailureReason) {
    problems.push({kind: 'failed', reason: backupFailureReason});
  }
  if (backupEnabled && backupHold) {
    problems.push({kind: 'held', hold: backupHold});
  }
  return problems;
}

/** True while the user expects backups to run and they need attention. */
export function isBackupInterrupted(settings: Settings): boolean {
  return listBackupProblems(settings).some(
    ({kind}) => settings.backupEnabled || kind === 'stopped',
  );
}

/** Describes the most complete copy of the places that exists outside the app. */
export function getProtectionStatus(
  settings: Settings,
  placeCount: number,
): ProtectionStatus {
  const [problem] = listBackupProblems(settings);
  if (problem) {
    return problem;
  }
  if (placeCount === 0) {
    return {kind: 'empty'};
  }
  const {dataRevision, lastBackup, lastConfirmedBackupAt, lastExport} =
    settings;
  const isExportNewer =
    (lastExport?.dataRevision ?? 0) > (lastBackup?.dataRevision ?? 0);
  if (lastConfirmedBackupAt && (settings.backupEnabled || !isExportNewer)) {
    return {
      kind: 'backedUp',
      copiedAt: lastConfirmedBackupAt,
      hasChanges: hasChangesSinceBackup(settings),
    };
  }
  if (lastExport) {
    return {
      kind: 'exported',
      copiedAt: lastExport.createdAt,
      hasChanges: lastExport.dataRevision !== dataRevision,
    };
  }
  return settings.backupEnabled || settings.restoredSnapshotIds.length > 0
    ? {kind: 'awaitingFirstBackup'}
    : {kind: 'localOnly'};
}
