import {z} from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const CODE_RESEND_DELAY_SECONDS = 60;

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';
// Only the shape: the server decides which addresses can receive mail.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+\.[^\s@]+$/;
const WHOLE_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

export const signInFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
    .regex(EMAIL_PATTERN, INVALID_EMAIL_MESSAGE),
});

/**
 * Reads the digits from the field's `text`, which held `previousCode`. A whole
 * code in pasted text, such as "123 456" or the email, replaces typed digits.
 */
export function extractSignInCode(text: string, previousCode: string): string {
  const addedText = text.startsWith(previousCode)
    ? text.slice(previousCode.length)
    : text;
  const codeText = addedText.match(WHOLE_CODE_PATTERN)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
