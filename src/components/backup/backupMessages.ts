import {match} from 'ts-pattern';

import type {BackupFailureReason} from '@/models/backupError';
import {
  MAX_EXPORT_FILE_SIZE_MEGABYTES,
  MAX_SNAPSHOT_COUNT,
  MAX_SNAPSHOT_PLACE_COUNT,
  MAX_SNAPSHOT_SIZE_MEGABYTES,
} from '@/models/backupLimits';
import type {BackupHold} from '@/models/backupSnapshot';
import type {BackupProblem} from '@/models/protectionStatus';
import {formatCount} from '@/models/text';
import {getFailureReason} from '@/services/backup/failureReason';

import type {Tone} from '../tones';

export const BACKUP_DISCLOSURE_SENTENCES = {
  privacy:
    'Backups are private to your account and are not shared with the company.',
  encryption: 'They are not end-to-end encrypted.',
  sync: 'Phones do not sync with each other.',
};

export const BACKUP_DISCLOSURE = Object.values(
  BACKUP_DISCLOSURE_SENTENCES,
).join(' ');

export const FAILURE_MESSAGES: Record<BackupFailureReason, string> = {
  offline: 'There was no connection. Try again when you are online.',
  connectionLost: 'The connection was lost. Try again.',
  serverUnavailable: 'The backup service was unavailable. Try again later.',
  rateLimited: 'There were too many attempts. Try again in a few minutes.',
  tooManyPlaces: `A backup holds up to ${formatCount(MAX_SNAPSHOT_PLACE_COUNT, 'place')}. Export a file instead, or delete places you no longer need.`,
  snapshotTooLarge: `A backup holds up to ${MAX_SNAPSHOT_SIZE_MEGABYTES} MB. Export a file instead, or delete places you no longer need.`,
  snapshotNotFound: 'That backup is no longer in your account. Choose another.',
  fileTooLarge: `That file is over the ${MAX_EXPORT_FILE_SIZE_MEGABYTES} MB limit for an export. Choose another.`,
  newerVersion:
    'This was made by a newer version of Doormark. Update the app, then try again.',
  invalidPayload: 'That backup is damaged. Choose another.',
  decryptionFailed: 'Could not decrypt — check the key',
  previewOutdated:
    'Your places changed in the meantime. Check the new numbers before you continue.',
  unexpected:
    'Something went wrong. Check the phone’s free space and try again.',
};

export function describeFailure(error: unknown): string {
  return `${FAILURE_MESSAGES[getFailureReason(error)]} Nothing was changed.`;
}

export function describeHold({reason, snapshot}: BackupHold): string {
  const placeCountText = formatCount(snapshot.placeCount, 'place');
  return reason === 'otherInstallation'
    ? `Your newest backup (${placeCountText}) is from another phone or install and has not been restored here.`
    : `Your newest backup has ${placeCountText}, and this phone has fewer than half as many.`;
}

export function describeBackupProblem(problem: BackupProblem): {
  tone: Tone;
  title: string;
  description: string;
} {
  return match(problem)
    .with({kind: 'stopped'}, () => ({
      tone: 'danger' as const,
      title: 'Backups have stopped',
      description:
        'You were signed out. Your places are still on this phone. Sign in and turn backup on again.',
    }))
    .with({kind: 'failed'}, ({reason}) => ({
      tone: 'danger' as const,
      title: 'The last backup failed',
      description: `${FAILURE_MESSAGES[reason]} Your places are still on this phone.`,
    }))
    .with({kind: 'snapshotMissing'}, () => ({
      tone: 'warning' as const,
      title: 'This phone’s backup is gone',
      description: `Your account keeps only its ${MAX_SNAPSHOT_COUNT} newest backups. Back up again to protect these places.`,
    }))
    .with({kind: 'held'}, ({hold}) => ({
      tone: 'warning' as const,
      title: 'Backup is on hold',
      description: describeHold(hold),
    }))
    .exhaustive();
}
