import type {BackupFailureReason} from './backupError';
import type {BackupHold} from './backupSnapshot';

interface AcknowledgedBackup {
  snapshotId: string;
  /** The `dataRevision` that was uploaded, which excludes edits made during the upload. */
  dataRevision: number;
  /** By the phone's clock, for the automatic backup interval. */
  acknowledgedAt: string;
}

/** The backup settings that belong to the signed-in account. */
export interface AccountBackupSettings {
  backupEnabled: boolean;
  /** The server's time of the last acknowledged snapshot. */
  lastConfirmedBackupAt: string | null;
  lastBackup: AcknowledgedBackup | null;
  /** Null unless the last attempt failed. */
  backupFailureReason: BackupFailureReason | null;
  /** Null unless the last attempt was held. */
  backupHold: BackupHold | null;
  /** An acknowledged snapshot that the server no longer lists. */
  missingSnapshotId: string | null;
  restoredSnapshotIds: string[];
}

export interface BackupSettings extends AccountBackupSettings {
  /** Incremented by every edit, deletion and restore, but not by a visit. */
  dataRevision: number;
  /** Random, and null until the first backup. */
  installationId: string | null;
  /** The last export file that the user saved, or shared and confirmed. */
  lastExport: {createdAt: string; dataRevision: number} | null;
}

/** Written at every sign-out, so that the next account starts from "Never". */
export const SIGNED_OUT_BACKUP_SETTINGS: AccountBackupSettings = {
  backupEnabled: false,
  lastConfirmedBackupAt: null,
  lastBackup: null,
  backupFailureReason: null,
  backupHold: null,
  missingSnapshotId: null,
  restoredSnapshotIds: [],
};

export const DEFAULT_BACKUP_SETTINGS: BackupSettings = {
  ...SIGNED_OUT_BACKUP_SETTINGS,
  dataRevision: 0,
  installationId: null,
  lastExport: null,
};
