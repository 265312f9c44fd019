import {Buffer} from 'buffer';

import type {CryptoAdapter} from '@/platform/crypto';

/** Real cryptography, through the Web Crypto API of Node or the browser. */
export const webCrypto: CryptoAdapter = {
  subtle: crypto.subtle,
  generateRandomBytes: byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
  encodeUtf8: text => new TextEncoder().encode(text),
  decodeUtf8: bytes => new TextDecoder().decode(bytes),
  encodeBase64: bytes => Buffer.from(bytes).toString('base64'),
  decodeBase64: text => new Uint8Array(Buffer.from(text, 'base64')),
};
