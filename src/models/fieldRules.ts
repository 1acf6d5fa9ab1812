import {z} from 'zod';

import {formatNumber} from './formatting';
import {countCodePoints} from './text';

export const hexColorSchema = z
  .string()
  .regex(/^#[0-9a-f]{6}$/i, 'Choose a colour.');

export function formatMaxLengthMessage(
  label: string,
  maxLength: number,
): string {
  return `${label} can be up to ${formatNumber(maxLength)} characters.`;
}

/** A zod check that counts code points. `label` starts the user's message. */
export function checkMaxLength(
  label: string,
  maxLength: number,
): z.core.$ZodCheck<string> {
  return z.refine<string>(
    text => countCodePoints(text) <= maxLength,
    formatMaxLengthMessage(label, maxLength),
  );
}
