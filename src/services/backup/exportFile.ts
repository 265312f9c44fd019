import {z} from 'zod';

import {BackupError} from '@/models/backupError';
import {assertExportFileSize} from '@/models/backupLimits';
import type {ProgressListener} from '@/models/backupProgress';
import {normalizeRecoveryKey} from '@/models/recoveryKey';
import type {CryptoAdapter} from '@/platform/crypto';
import type {PickedFile} from '@/platform/files';

import {decryptText, encryptText} from './exportCipher';
import {parseBackupPayload} from './payloadParser';
import {beginStage} from './progressReporting';
import type {RestoreSource} from './restoreService';

const FORMAT_VERSION = 1;
const FORMAT_NAME = `entrance-export-v${FORMAT_VERSION}`;
const FORMAT_NAME_PATTERN = /^entrance-export-v(\d+)$/;
const BYTE_ORDER_MARK = /^\ufeff/;

const formatSchema = z.object({format: z.string()});
const exportFileSchema = z.object({
  format: z.literal(FORMAT_NAME),
  // For display only, so an invalid value must not block the import.
  createdAt: z.iso.datetime({offset: true}).nullable().catch(null),
  salt: z.string(),
  iv: z.string(),
  ciphertext: z.string(),
});

type ExportFile = z.infer<typeof exportFileSchema>;

export interface ExportFileInput {
  file: PickedFile;
  /** As typed: in any case and with any separators. */
  recoveryKey: string;
  onProgress?: ProgressListener;
}

export async function serializeExportFile(
  cryptoAdapter: CryptoAdapter,
  {payload, createdAt}: RestoreSource,
  recoveryKey: string,
): Promise<string> {
  const exportFile: ExportFile = {
    format: FORMAT_NAME,
    createdAt,
    ...(await encryptText(cryptoAdapter, JSON.stringify(payload), recoveryKey)),
  };
  return JSON.stringify(exportFile);
}

function parseExportFile(text: string): ExportFile {
  const value: unknown = JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
  const {format} = formatSchema.parse(value);
  const formatVersion = Number(FORMAT_NAME_PATTERN.exec(format)?.[1]);
  if (formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      'newerVersion',
      `Unsupported format version: expected <= ${FORMAT_VERSION}, received ${formatVersion}`,
    );
  }
  return exportFileSchema.parse(value);
}

/** Refuses a file with a `BackupError`: `fileTooLarge`, `newerVersion` or `decryptionFailed`. */
export async function readExportFile(
  cryptoAdapter: CryptoAdapter,
  {file, recoveryKey, onProgress}: ExportFileInput,
): Promise<RestoreSource> {
  assertExportFileSize(file.sizeBytes);
  await beginStage('decrypting', onProgress);
  // Outside the try block, because a failed read says nothing about the key.
  const text = await file.readText();
  try {
    const exportFile = parseExportFile(text);
    const payloadJson = await decryptText(
      cryptoAdapter,
      exportFile,
      normalizeRecoveryKey(recoveryKey),
    );
    return {
      payload: await parseBackupPayload(JSON.parse(payloadJson), onProgress),
      createdAt: exportFile.createdAt,
    };
  } catch (error) {
    if (error instanceof BackupError && error.reason === 'newerVersion') {
      throw error;
    }
    // The cause is dropped, because a JSON syntax error quotes the file's content.
    throw new BackupError(
      'decryptionFailed',
      'recoveryKey is wrong or file is not a valid export',
    );
  }
}
