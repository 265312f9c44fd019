import {BackupError} from './backupError';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_SNAPSHOT_COUNT = 5;
export const MAX_SNAPSHOT_PLACE_COUNT = 20_000;
export const MAX_SNAPSHOT_SIZE_MEGABYTES = 32;
export const MAX_EXPORT_FILE_SIZE_MEGABYTES = 64;

export function assertSnapshotPlaceCount(placeCount: number): void {
  if (placeCount > MAX_SNAPSHOT_PLACE_COUNT) {
    throw new BackupError(
      'tooManyPlaces',
      `Invalid placeCount: expected <= ${MAX_SNAPSHOT_PLACE_COUNT}, received ${placeCount}`,
    );
  }
}

export function assertSnapshotSize(sizeBytes: number): void {
  if (sizeBytes > MAX_SNAPSHOT_SIZE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new BackupError(
      'snapshotTooLarge',
      `Snapshot exceeds ${MAX_SNAPSHOT_SIZE_MEGABYTES} MB: sizeBytes=${sizeBytes}`,
    );
  }
}

export function isExportFileTooLarge(sizeBytes: number): boolean {
  return sizeBytes > MAX_EXPORT_FILE_SIZE_MEGABYTES * BYTES_PER_MEGABYTE;
}

export function assertExportFileSize(sizeBytes: number): void {
  if (isExportFileTooLarge(sizeBytes)) {
    throw new BackupError(
      'fileTooLarge',
      `Export file exceeds ${MAX_EXPORT_FILE_SIZE_MEGABYTES} MB: sizeBytes=${sizeBytes}`,
    );
  }
}

/** For example "12 KB" or "3.4 MB". */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? `${Math.ceil(sizeBytes / 1024)} KB`
    : `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}
