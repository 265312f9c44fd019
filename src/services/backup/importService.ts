import {assertExportFileSize} from '@/models/backupLimits';
import type {PickedFile} from '@/platform/files';
import type {ServiceContext} from '@/services/serviceContext';

import {readExportFile, type ExportFileInput} from './exportFile';
import {previewRestore, type RestorePreview} from './restoreService';

/** Resolves to null when the user cancels. */
export async function pickImportFile({
  platform,
}: ServiceContext): Promise<PickedFile | null> {
  const file = await platform.files.pickFile();
  if (file) {
    assertExportFileSize(file.sizeBytes);
  }
  return file;
}

export async function previewImport(
  context: ServiceContext,
  input: ExportFileInput,
): Promise<RestorePreview> {
  const source = await readExportFile(context.platform.crypto, input);
  return previewRestore(context, source, input.onProgress);
}
