import {z} from 'zod';

import {checkMaxLength, hexColorSchema} from './fieldRules';
import {MAX_MAP_NAME_LENGTH, MAX_MAP_PURPOSE_LENGTH} from './limits';
import {normalizeMultilineText, normalizeSingleLineText} from './text';

export const mapBookFormSchema = z.object({
  name: z
    .string()
    .overwrite(normalizeSingleLineText)
    .min(1, 'Enter a name.')
    .check(checkMaxLength('Names', MAX_MAP_NAME_LENGTH)),
  purpose: z
    .string()
    .overwrite(normalizeMultilineText)
    .check(checkMaxLength('The purpose', MAX_MAP_PURPOSE_LENGTH))
    .transform(purpose => (purpose === '' ? null : purpose)),
  colour: hexColorSchema,
});

export type MapBookFormValues = z.input<typeof mapBookFormSchema>;
export type MapBookFields = z.output<typeof mapBookFormSchema>;
