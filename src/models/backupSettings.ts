/** The backup settings that belong to the signed-in account. */
interface AccountBackupSettings {
  backupEnabled: boolean;
  /** The server's time of the last acknowledged snapshot. */
  lastConfirmedBackupAt: string | null;
}

export interface BackupSettings extends AccountBackupSettings {
  /** Incremented by every edit, deletion and restore, but not by a visit. */
  dataRevision: number;
}

/** Written at every sign-out, so that the next account starts from "Never". */
export const SIGNED_OUT_BACKUP_SETTINGS: AccountBackupSettings = {
  backupEnabled: false,
  lastConfirmedBackupAt: null,
};

export const DEFAULT_BACKUP_SETTINGS: BackupSettings = {
  ...SIGNED_OUT_BACKUP_SETTINGS,
  dataRevision: 0,
};
