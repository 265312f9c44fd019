import {
  ab2str,
  binaryLikeToArrayBuffer,
  randomBytes,
  subtle,
} from 'react-native-quick-crypto';

import type {CryptoAdapter} from '@/platform/crypto';

// These conversions run in C++. The library's `Buffer` converts UTF-8 through a
// JavaScript array with one element for each byte, which blocks Hermes for seconds.
export const nativeCrypto: CryptoAdapter = {
  subtle,
  generateRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
  encodeUtf8: text => new Uint8Array(binaryLikeToArrayBuffer(text, 'utf8')),
  decodeUtf8: bytes => ab2str(binaryLikeToArrayBuffer(bytes), 'utf8'),
  encodeBase64: bytes => ab2str(binaryLikeToArrayBuffer(bytes), 'base64'),
  decodeBase64: text => new Uint8Array(binaryLikeToArrayBuffer(text, 'base64')),
};
