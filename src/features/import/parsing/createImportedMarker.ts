import {type Coordinate, formatCoordinate} from '@/models/coordinate';
import {
  MAX_IMAGES_PER_MARKER,
  MAX_NOTE_LENGTH,
  MAX_TAGS_PER_MARKER,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/models/limits';
import {phoneSchema} from '@/models/phone';
import {mergeTags, parseTags} from '@/models/tag';
import {
  countCodePoints,
  normalizeMultilineText,
  normalizeSingleLineText,
  truncateText,
} from '@/models/text';
import {websiteSchema} from '@/models/website';

import {resolveArchivePath} from './archivePath';
import {findIconId} from './icons';
import type {Adjustment, ImportedMarker} from './importResult';
import type {SourceItem} from './sourceFile';

/** Collects what did not fit while one marker's fields are converted. */
interface Overflow {
  adjustments: Adjustment[];
  noteLines: string[];
}

const CONTACT_FIELDS = {
  phone: {label: 'Phone', schema: phoneSchema},
  website: {label: 'Website', schema: websiteSchema},
};
const REMOTE_URL = /^https?:\/\//i;

/** Returns a marker that `markerFormSchema` accepts. Rejected values go into its note. */
export function createImportedMarker(
  item: SourceItem,
  coordinate: Coordinate,
  defaultColor: string,
  fileName: string,
): ImportedMarker {
  const overflow: Overflow = {adjustments: [], noteLines: []};
  const title = convertTitle(item, coordinate, overflow);
  const phone = convertContact('phone', item.phone, overflow);
  const website = convertContact('website', item.website, overflow);
  const tags = convertTags(item.tags ?? [], overflow);
  const images = convertImages(item.imageReferences ?? [], fileName, overflow);
  const noteText = [item.note ?? '', ...images.urls].join('\n');
  return {
    title,
    note: convertNote(noteText, overflow),
    phone,
    website,
    latitude: coordinate.latitude,
    longitude: coordinate.longitude,
    iconId: findIconId(item.iconName ?? ''),
    iconColour: item.color ?? defaultColor,
    tags,
    imagePaths: images.paths,
    adjustments: overflow.adjustments,
  };
}

function convertTitle(
  item: SourceItem,
  coordinate: Coordinate,
  overflow: Overflow,
): string {
  const fullTitle = normalizeSingleLineText(item.title);
  if (fullTitle === '') {
    overflow.adjustments.push({kind: 'titleGenerated'});
    const address = normalizeSingleLineText(item.address ?? '');
    return (
      truncateText(address, MAX_TITLE_LENGTH) || formatCoordinate(coordinate)
    );
  }
  const title = truncateText(fullTitle, MAX_TITLE_LENGTH);
  if (title !== fullTitle) {
    overflow.adjustments.push({kind: 'truncated', field: 'title'});
    overflow.noteLines.push(`Title: ${fullTitle}`);
  }
  return title;
}

function convertContact(
  field: keyof typeof CONTACT_FIELDS,
  text: string | undefined,
  overflow: Overflow,
): string | null {
  if (!text) {
    return null;
  }
  const {label, schema} = CONTACT_FIELDS[field];
  const result = schema.safeParse(text);
  if (result.success) {
    return result.data;
  }
  overflow.adjustments.push({kind: 'movedToNote', field});
  overflow.noteLines.push(normalizeSingleLineText(`${label}: ${text}`));
  return null;
}

function convertTags(tagTexts: string[], overflow: Overflow): string[] {
  const fullTags = tagTexts.flatMap(parseTags);
  const truncatedTags = fullTags.map(tag => truncateText(tag, MAX_TAG_LENGTH));
  if (truncatedTags.some((tag, index) => tag !== fullTags[index])) {
    overflow.adjustments.push({kind: 'truncated', field: 'tags'});
  }
  const tags = mergeTags([], truncatedTags);
  const excessTags = tags.splice(MAX_TAGS_PER_MARKER);
  if (excessTags.length > 0) {
    overflow.adjustments.push({kind: 'movedToNote', field: 'tags'});
    overflow.noteLines.push(`Tags: ${excessTags.join(', ')}`);
  }
  return tags;
}

function convertImages(
  references: string[],
  fileName: string,
  overflow: Overflow,
): {paths: string[]; urls: string[]} {
  const urls = references.filter(reference => REMOTE_URL.test(reference));
  const paths = references
    .flatMap(reference => resolveArchivePath(reference, fileName) ?? [])
    .slice(0, MAX_IMAGES_PER_MARKER);
  const droppedCount = references.length - urls.length - paths.length;
  if (urls.length > 0) {
    overflow.adjustments.push({kind: 'movedToNote', field: 'images'});
  }
  if (droppedCount > 0) {
    overflow.adjustments.push({kind: 'imagesDropped', count: droppedCount});
  }
  return {paths, urls};
}

/** Truncates `text` first, so that a full note still holds `overflow.noteLines`. */
function convertNote(text: string, overflow: Overflow): string {
  const fullBody = normalizeMultilineText(text);
  const fullSuffix = overflow.noteLines.map(line => `\n${line}`).join('');
  const suffix = truncateText(fullSuffix, MAX_NOTE_LENGTH / 2);
  const body = truncateText(
    fullBody,
    MAX_NOTE_LENGTH - countCodePoints(suffix),
  );
  if (body !== fullBody || suffix !== fullSuffix) {
    overflow.adjustments.push({kind: 'truncated', field: 'note'});
  }
  return (body + suffix).trimStart();
}
