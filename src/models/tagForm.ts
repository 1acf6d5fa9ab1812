import {z} from 'zod';

import {checkMaxLength} from './fieldRules';
import {MAX_TAG_LENGTH} from './limits';
import {parseTags} from './tag';

/** The display name of exactly one tag. */
export const tagSchema = z
  .string()
  .refine(
    text => parseTags(text).length <= 1,
    'Enter one tag, without commas or semicolons.',
  )
  .overwrite(text => parseTags(text)[0] ?? '')
  .min(1, 'Enter a tag.')
  .check(checkMaxLength('Tags', MAX_TAG_LENGTH));

export const tagFormSchema = z.object({displayName: tagSchema});

export type TagFormValues = z.input<typeof tagFormSchema>;
