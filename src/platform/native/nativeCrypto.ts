import {Buffer, randomBytes, subtle} from 'react-native-quick-crypto';

import type {CryptoAdapter} from '@/platform/crypto';

export const nativeCrypto: CryptoAdapter = {
  subtle,
  generateRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
  encodeUtf8: text => new Uint8Array(Buffer.from(text, 'utf8')),
  decodeUtf8: bytes => Buffer.from(bytes).toString('utf8'),
  encodeBase64: bytes => Buffer.from(bytes).toString('base64'),
  decodeBase64: text => new Uint8Array(Buffer.from(text, 'base64')),
};
