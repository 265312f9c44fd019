import type {Bytes, CryptoAdapter} from '@/platform/crypto';

const PBKDF2_ITERATION_COUNT = 200_000;
const SALT_LENGTH_BYTES = 16;
const IV_LENGTH_BYTES = 12;
const TAG_LENGTH_BYTES = 16;

/** Base64 values. `ciphertext` ends with the GCM authentication tag. */
export interface EncryptedText {
  salt: string;
  iv: string;
  ciphertext: string;
}

async function deriveAesKey(
  {subtle, encodeUtf8}: CryptoAdapter,
  password: string,
  salt: Bytes,
): Promise<object> {
  const baseKey = await subtle.importKey(
    'raw',
    encodeUtf8(password),
    {name: 'PBKDF2'},
    false,
    ['deriveKey'],
  );
  return subtle.deriveKey(
    {name: 'PBKDF2', hash: 'SHA-256', salt, iterations: PBKDF2_ITERATION_COUNT},
    baseKey,
    {name: 'AES-GCM', length: 256},
    false,
    ['encrypt', 'decrypt'],
  );
}

export async function encryptText(
  cryptoAdapter: CryptoAdapter,
  text: string,
  password: string,
): Promise<EncryptedText> {
  const salt = cryptoAdapter.generateRandomBytes(SALT_LENGTH_BYTES);
  const iv = cryptoAdapter.generateRandomBytes(IV_LENGTH_BYTES);
  const ciphertext = await cryptoAdapter.subtle.encrypt(
    {name: 'AES-GCM', iv},
    await deriveAesKey(cryptoAdapter, password, salt),
    cryptoAdapter.encodeUtf8(text),
  );
  return {
    salt: cryptoAdapter.encodeBase64(salt),
    iv: cryptoAdapter.encodeBase64(iv),
    ciphertext: cryptoAdapter.encodeBase64(new Uint8Array(ciphertext)),
  };
}

/** Rejects for a wrong password or altered data. The error's class depends on the adapter. */
export async function decryptText(
  cryptoAdapter: CryptoAdapter,
  encryptedText: EncryptedText,
  password: string,
): Promise<string> {
  const salt = cryptoAdapter.decodeBase64(encryptedText.salt);
  const iv = cryptoAdapter.decodeBase64(encryptedText.iv);
  const ciphertext = cryptoAdapter.decodeBase64(encryptedText.ciphertext);
  // Lengths from an untrusted file must not reach native code unchecked.
  if (
    salt.length !== SALT_LENGTH_BYTES ||
    iv.length !== IV_LENGTH_BYTES ||
    ciphertext.length < TAG_LENGTH_BYTES
  ) {
    throw new Error(
      `Invalid byte lengths: salt=${salt.length}, iv=${iv.length}, ciphertext=${ciphertext.length}`,
    );
  }
  const plaintext = await cryptoAdapter.subtle.decrypt(
    {name: 'AES-GCM', iv},
    await deriveAesKey(cryptoAdapter, password, salt),
    ciphertext,
  );
  return cryptoAdapter.decodeUtf8(new Uint8Array(plaintext));
}
