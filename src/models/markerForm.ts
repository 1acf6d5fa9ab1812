import {z} from 'zod';

import {coordinateSchema} from './coordinate';
import {
  checkMaxLength,
  formatMaxLengthMessage,
  hexColorSchema,
} from './fieldRules';
import {
  MAX_IMAGES_PER_MARKER,
  MAX_NOTE_LENGTH,
  MAX_TAGS_PER_MARKER,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits';
import {MARKER_ICON_IDS} from './markerIcons';
import type {StoredImage} from './markerImage';
import {phoneSchema} from './phone';
import {mergeTags, parseTags} from './tag';
import {
  countCodePoints,
  normalizeMultilineText,
  normalizeSingleLineText,
} from './text';
import {websiteSchema} from './website';

export const markerFormSchema = z
  .object({
    title: z
      .string()
      .overwrite(normalizeSingleLineText)
      .min(1, 'Enter a title.')
      .check(checkMaxLength('Titles', MAX_TITLE_LENGTH)),
    note: z
      .string()
      .overwrite(normalizeMultilineText)
      .check(checkMaxLength('Notes', MAX_NOTE_LENGTH)),
    phone: phoneSchema,
    website: websiteSchema,
    coordinate: coordinateSchema,
    iconId: z.enum(MARKER_ICON_IDS),
    iconColour: hexColorSchema,
    tags: z.array(z.string()),
    pendingTagText: z.string(),
    images: z
      .array(z.custom<StoredImage>())
      .max(
        MAX_IMAGES_PER_MARKER,
        `A marker can have up to ${MAX_IMAGES_PER_MARKER} photos.`,
      ),
  })
  .superRefine(({tags, pendingTagText}, context) => {
    const message = getTagsErrorMessage(collectTags(tags, pendingTagText));
    if (message !== null) {
      context.addIssue({code: 'custom', path: ['pendingTagText'], message});
    }
  })
  .transform(({coordinate, tags, pendingTagText, ...fields}) => ({
    ...fields,
    ...coordinate,
    tags: collectTags(tags, pendingTagText),
  }));

export type MarkerFormValues = z.input<typeof markerFormSchema>;
export type MarkerFields = z.output<typeof markerFormSchema>;

/** Returns the user's message for the first limit that `tags` exceeds, or null. */
export function getTagsErrorMessage(tags: readonly string[]): string | null {
  if (tags.some(tag => countCodePoints(tag) > MAX_TAG_LENGTH)) {
    return formatMaxLengthMessage('Tags', MAX_TAG_LENGTH);
  }
  if (tags.length > MAX_TAGS_PER_MARKER) {
    return `A marker can have up to ${MAX_TAGS_PER_MARKER} tags.`;
  }
  return null;
}

function collectTags(tags: string[], pendingTagText: string): string[] {
  return mergeTags(tags.flatMap(parseTags), parseTags(pendingTagText));
}
