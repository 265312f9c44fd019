import {match} from 'ts-pattern';

import {ApiError} from '@/api/apiError';
import {BackupError, type BackupFailureReason} from '@/models/backupError';

export function getFailureReason(error: unknown): BackupFailureReason {
  if (error instanceof BackupError) {
    return error.reason;
  }
  if (!(error instanceof ApiError)) {
    return 'unexpected';
  }
  return match(error)
    .returnType<BackupFailureReason>()
    .with({status: null}, () => 'connectionLost')
    .with({code: 'too_many_places'}, () => 'tooManyPlaces')
    .with({code: 'not_found'}, () => 'snapshotNotFound')
    .with({status: 413}, () => 'snapshotTooLarge')
    .with({status: 429}, () => 'rateLimited')
    .otherwise(() => 'serverUnavailable');
}
