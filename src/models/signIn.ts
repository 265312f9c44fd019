import {z} from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const CODE_RESEND_DELAY_SECONDS = 60;

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';
// Only the shape: the server decides which addresses can receive mail.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+\.[^\s@]+$/;
const WHOLE_CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}(?!\\d)`);

export const signInFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
    .regex(EMAIL_PATTERN, INVALID_EMAIL_MESSAGE),
});

/**
 * Reads the digits from typed or pasted text, such as "123 456" or the whole
 * email. A code that is pasted after some typed digits replaces them.
 */
export function extractSignInCode(text: string): string {
  return (
    text.match(WHOLE_CODE_PATTERN)?.[0] ??
    text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
  );
}
