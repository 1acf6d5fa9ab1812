import {z} from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;

export const INVALID_EMAIL_MESSAGE =
  'Enter an email address like name@example.org.';

/** Catches typing mistakes. The server applies the full address syntax. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(EMAIL_PATTERN, INVALID_EMAIL_MESSAGE),
});

/** Keeps the digits of a typed or pasted code, such as "123 456". */
export function normalizeSignInCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\D/g, '')
    .slice(0, SIGN_IN_CODE_LENGTH);
}
