export type Bytes = Uint8Array<ArrayBuffer>;

interface AesGcmParameters {
  name: 'AES-GCM';
  iv: Bytes;
}

/** The part of Web Crypto's `SubtleCrypto` that exports use. Keys are opaque. */
interface SubtleCryptoSubset {
  importKey(
    format: 'raw',
    keyData: Bytes,
    algorithm: {name: 'PBKDF2'},
    isExtractable: false,
    usages: ['deriveKey'],
  ): Promise<object>;
  deriveKey(
    algorithm: {
      name: 'PBKDF2';
      hash: 'SHA-256';
      salt: Bytes;
      iterations: number;
    },
    baseKey: object,
    derivedAlgorithm: {name: 'AES-GCM'; length: 256},
    isExtractable: false,
    usages: ('encrypt' | 'decrypt')[],
  ): Promise<object>;
  encrypt(
    algorithm: AesGcmParameters,
    key: object,
    plaintext: Bytes,
  ): Promise<ArrayBuffer>;
  decrypt(
    algorithm: AesGcmParameters,
    key: object,
    ciphertext: Bytes,
  ): Promise<ArrayBuffer>;
}

export interface CryptoAdapter {
  subtle: SubtleCryptoSubset;
  generateRandomBytes(byteCount: number): Bytes;
  encodeUtf8(text: string): Bytes;
  decodeUtf8(bytes: Bytes): string;
  encodeBase64(bytes: Bytes): string;
  decodeBase64(text: string): Bytes;
}
