import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {once} from 'es-toolkit';
import {nanoid} from 'nanoid';
import Share from 'react-native-share';

import type {FilesAdapter, OutgoingFile, PickedFile} from '@/platform/files';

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
  await writeFile(`${TEMPORARY_DIRECTORY}/${name}`, text, 'utf8');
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
  // Deferred, so that the caller can refuse an oversized file before it is copied.
  const getLocalPath = once(() => copyToTemporaryDirectory(uri));
  return {
    name: name ?? LOCAL_COPY_NAME,
    sizeBytes: size ?? (await stat(await getLocalPath())).size,
    readText: async () => readFile(await getLocalPath(), 'utf8'),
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
