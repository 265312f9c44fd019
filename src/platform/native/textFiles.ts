import {appendFile, read, stat, writeFile} from '@dr.pogodin/react-native-fs';
import {range} from 'es-toolkit';

import {nativeCrypto} from './nativeCrypto';

// react-native-fs passes content as base64. A 64 MB file in one call would exhaust
// Android's Java heap, and its 'utf8' encoding converts each byte in JavaScript.
const CHUNK_SIZE_BYTES = 1024 * 1024;

export async function writeTextFile(path: string, text: string): Promise<void> {
  const bytes = nativeCrypto.encodeUtf8(text);
  await writeFile(path, '', 'base64');
  for (const offset of range(0, bytes.length, CHUNK_SIZE_BYTES)) {
    const chunk = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
    await appendFile(path, nativeCrypto.encodeBase64(chunk), 'base64');
  }
}

export async function readTextFile(path: string): Promise<string> {
  const bytes = new Uint8Array((await stat(path)).size);
  for (const offset of range(0, bytes.length, CHUNK_SIZE_BYTES)) {
    const chunk = await read(path, CHUNK_SIZE_BYTES, offset, 'base64');
    bytes.set(nativeCrypto.decodeBase64(chunk), offset);
  }
  return nativeCrypto.decodeUtf8(bytes);
}
