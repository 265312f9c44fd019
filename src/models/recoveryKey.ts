import {chunk} from 'es-toolkit';

export const RECOVERY_KEY_LENGTH = 24;
const GROUP_LENGTH = 4;
const CROCKFORD_BASE32_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Maps each byte to one character. 32 divides 256, so the result is uniform. */
export function createRecoveryKey(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, byte =>
    CROCKFORD_BASE32_ALPHABET.charAt(byte % CROCKFORD_BASE32_ALPHABET.length),
  ).join('');
}

/** Returns the form that is the PBKDF2 password: upper case, without separators. */
export function normalizeRecoveryKey(typedKey: string): string {
  return typedKey
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
}

export function splitRecoveryKey(recoveryKey: string): string[] {
  return chunk([...recoveryKey], GROUP_LENGTH).map(group => group.join(''));
}
