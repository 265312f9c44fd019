import {ExpectedError} from './expectedError';

export type BackupFailureReason =
  | 'offline'
  | 'connectionLost'
  | 'serverUnavailable'
  | 'rateLimited'
  | 'tooManyPlaces'
  | 'snapshotTooLarge'
  | 'snapshotNotFound'
  | 'fileTooLarge'
  | 'newerVersion'
  | 'invalidPayload'
  | 'decryptionFailed'
  | 'previewOutdated'
  | 'unexpected';

/** A backup, restore, export or import that was refused without changing any data. */
export class BackupError extends ExpectedError {
  override name = 'BackupError';
  readonly reason: BackupFailureReason;

  constructor(reason: BackupFailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}
