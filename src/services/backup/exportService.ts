import dayjs from 'dayjs';

import type {ProgressListener} from '@/models/backupProgress';
import {createRecoveryKey, RECOVERY_KEY_LENGTH} from '@/models/recoveryKey';
import {getCurrentTimestamp} from '@/models/timestamps';
import type {CryptoAdapter} from '@/platform/crypto';
import type {FileDeliveryResult, OutgoingFile} from '@/platform/files';
import {reportError} from '@/services/errorReporting';
import type {ServiceContext} from '@/services/serviceContext';
import {saveSettings} from '@/services/settingsService';

import {
  readExportFile,
  serializeExportFile,
  type ExportFileInput,
} from './exportFile';
import {getFailureReason} from './failureReason';
import {readLocalPayload} from './localPayload';
import {beginStage} from './progressReporting';

/** Exists only in memory, while the Export screen is open. */
export interface PreparedExport {
  recoveryKey: string;
  file: OutgoingFile;
  sizeBytes: number;
  placeCount: number;
  createdAt: string;
  dataRevision: number;
}

type DeliveryMethod = 'saveFile' | 'shareFile';

async function verifyExport(
  cryptoAdapter: CryptoAdapter,
  {onProgress, ...input}: ExportFileInput,
): Promise<void> {
  try {
    await readExportFile(cryptoAdapter, {
      ...input,
      onProgress:
        onProgress &&
        (progress => onProgress({...progress, stage: 'validating'})),
    });
  } catch (error) {
    // Any other reason is a defect, which must reach the crash reporter.
    throw getFailureReason(error) === 'fileTooLarge'
      ? error
      : new Error(
          `Export verification failed: sizeBytes=${input.file.sizeBytes}`,
        );
  }
}

/** Encrypts the local data with a new key, and verifies that Import can read the result. */
export async function prepareExport(
  context: ServiceContext,
  {onProgress}: {onProgress?: ProgressListener} = {},
): Promise<PreparedExport> {
  const cryptoAdapter = context.platform.crypto;
  const {payload, dataRevision} = await readLocalPayload(context, onProgress);

  await beginStage('encrypting', onProgress);
  const createdAt = getCurrentTimestamp();
  const recoveryKey = createRecoveryKey(
    cryptoAdapter.generateRandomBytes(RECOVERY_KEY_LENGTH),
  );
  const text = await serializeExportFile(
    cryptoAdapter,
    {payload, createdAt},
    recoveryKey,
  );
  // Each export has its own key, so it must not overwrite an earlier file of the same day.
  const name = `doormark-${dayjs(createdAt).format('YYYY-MM-DD-HHmmss')}.json`;
  // The text is ASCII, so each character is one byte.
  const sizeBytes = text.length;

  await verifyExport(cryptoAdapter, {
    file: {name, sizeBytes, readText: async () => text},
    recoveryKey,
    onProgress,
  });
  return {
    recoveryKey,
    file: {name, mimeType: 'application/json', text},
    sizeBytes,
    placeCount: payload.places.length,
    createdAt,
    dataRevision,
  };
}

/** Never rejects, because the file is delivered even if this write fails. */
export async function recordExport(
  context: ServiceContext,
  {createdAt, dataRevision}: PreparedExport,
): Promise<void> {
  await saveSettings(context, {lastExport: {createdAt, dataRevision}}).catch(
    error => reportError(context.platform.crashReporter, error),
  );
}

/**
 * Opens the system's save or share dialog, and records a completed save. A share
 * is not recorded: on Android it completes as soon as the user chooses an app.
 */
export async function deliverExport(
  context: ServiceContext,
  {
    preparedExport,
    method,
  }: {preparedExport: PreparedExport; method: DeliveryMethod},
): Promise<FileDeliveryResult> {
  const result = await context.platform.files[method](preparedExport.file);
  if (result === 'completed' && method === 'saveFile') {
    await recordExport(context, preparedExport);
  }
  return result;
}

export function deleteTemporaryFiles({
  platform,
}: ServiceContext): Promise<void> {
  return platform.files.deleteTemporaryFiles();
}
