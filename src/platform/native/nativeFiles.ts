import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {nanoid} from 'nanoid';
import Share from 'react-native-share';

import {isExportFileTooLarge} from '@/models/backupLimits';
import type {FilesAdapter, OutgoingFile, PickedFile} from '@/platform/files';

import {readTextFile, writeTextFile} from './textFiles';

// react-native-share's Android FileProvider exposes only the cache directory.
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/transfers`;

// ASCII, because the picker percent-encodes `localUri` and react-native-fs does not decode it.
const LOCAL_COPY_NAME = 'import';

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** Returns the file's URI. */
async function writeTemporaryFile({name, text}: OutgoingFile): Promise<string> {
  await mkdir(TEMPORARY_DIRECTORY);
  await writeTextFile(`${TEMPORARY_DIRECTORY}/${name}`, text);
  return `file://${TEMPORARY_DIRECTORY}/${encodeURIComponent(name)}`;
}

/** Returns the copy's path. */
async function copyToTemporaryDirectory(uri: string): Promise<string> {
  const [localCopy] = await keepLocalCopy({
    files: [{uri, fileName: LOCAL_COPY_NAME}],
    destination: 'cachesDirectory',
  });
  if (localCopy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${localCopy.copyError}`);
  }
  // The picker chooses a random directory, which `deleteTemporaryFiles` would miss.
  const path = `${TEMPORARY_DIRECTORY}/${nanoid()}`;
  await mkdir(TEMPORARY_DIRECTORY);
  await moveFile(localCopy.localUri, path);
  return path;
}

async function createPickedFile({
  name,
  size,
  uri,
}: DocumentPickerResponse): Promise<PickedFile> {
  // iOS can delete a picked file after a minute, while the user is still typing
  // the key, so it is copied now. An oversized file is never read and needs no copy.
  const path = isExportFileTooLarge(size ?? 0)
    ? uri
    : await copyToTemporaryDirectory(uri);
  return {
    name: name ?? LOCAL_COPY_NAME,
    sizeBytes: size ?? (await stat(path)).size,
    readText: () => readTextFile(path),
  };
}

export const nativeFiles: FilesAdapter = {
  async saveFile(file) {
    const responses = await saveDocuments({
      sourceUris: [await writeTemporaryFile(file)],
      fileName: file.name,
      mimeType: file.mimeType,
      copy: true,
    }).catch(ignoreCancellation);
    if (responses?.[0].error) {
      throw new Error(`saveDocuments failed: ${responses[0].error}`);
    }
    return responses ? 'completed' : 'canceled';
  },

  async shareFile(file) {
    const {success} = await Share.open({
      url: await writeTemporaryFile(file),
      type: file.mimeType,
      failOnCancel: false,
    });
    return success ? 'completed' : 'canceled';
  },

  async pickFile() {
    // No type filter: some Android providers ignore it or misreport the type.
    const responses = await pick().catch(ignoreCancellation);
    return responses && createPickedFile(responses[0]);
  },

  async deleteTemporaryFiles() {
    if (await exists(TEMPORARY_DIRECTORY)) {
      await unlink(TEMPORARY_DIRECTORY);
    }
  },
};
