import {z} from 'zod';

import {checkMaxLength} from './fieldRules';
import {MAX_PHONE_LENGTH} from './limits';
import {normalizeNumericText} from './text';

const PHONE_CHARACTERS = /^[\d +()-]+$/;

/** An optional phone number. Blank input becomes null. */
export const phoneSchema = z
  .string()
  .overwrite(normalizeNumericText)
  .refine(
    phone => phone === '' || (PHONE_CHARACTERS.test(phone) && /\d/.test(phone)),
    'Use only digits, spaces and + - ( ).',
  )
  .check(checkMaxLength('Phone numbers', MAX_PHONE_LENGTH))
  .transform(phone => (phone === '' ? null : phone));

export function getPhoneUrl(phone: string): string {
  const isInternational = /^\D*\+/.test(phone);
  if (!isInternational) {
    return `tel:${phone.replace(/\D/g, '')}`;
  }
  // In "+44 (0)20 7946 0000", the trunk prefix (0) is for national calls only.
  return `tel:+${phone.replace('(0)', '').replace(/\D/g, '')}`;
}
