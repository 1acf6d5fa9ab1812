import {normalizeSingleLineText, removeInvisibleCharacters} from './text';

export interface Tag {
  /** The case-insensitive key. */
  name: string;
  displayName: string;
  useCount: number;
}

export interface TagInput {
  completedTags: string[];
  /** The text after the last separator. */
  pendingText: string;
}

/** ASCII, CJK and Arabic commas and semicolons, and line breaks. */
const TAG_SEPARATOR = /[,;，；、､\u060c\u061b\r\n]/;

/** Returns the key under which spellings that differ only in case or width are equal. */
export function getTagName(displayName: string): string {
  return (
    removeInvisibleCharacters(displayName)
      .normalize('NFKC')
      // The round trip through upper case equates ß with ss, ς with σ and ı with i.
      .toLowerCase()
      .toUpperCase()
      .toLowerCase()
      // The lower case of Turkish İ is i with a combining dot.
      .replace(/i\u0307/g, 'i')
      .normalize('NFC')
      .trim()
  );
}

export function splitTagInput(text: string): TagInput {
  const segments = text.split(TAG_SEPARATOR);
  const pendingText = (segments.pop() ?? '').trimStart();
  const completedTags = segments
    .map(normalizeSingleLineText)
    .filter(tag => tag !== '');
  return {completedTags, pendingText};
}

/** Returns every tag in `text`, including the one after the last separator. */
export function parseTags(text: string): string[] {
  return splitTagInput(`${text},`).completedTags;
}

/** The case-insensitive union, without blank tags. The first spelling and the order stay. */
export function mergeTags(
  existingTags: readonly string[],
  addedTags: readonly string[],
): string[] {
  const displayNames = new Map<string, string>();
  for (const tag of [...existingTags, ...addedTags]) {
    const displayName = normalizeSingleLineText(tag);
    const name = getTagName(displayName);
    if (name !== '' && !displayNames.has(name)) {
      displayNames.set(name, displayName);
    }
  }
  return [...displayNames.values()];
}

/** Returns the tags of `markers`, most used first. */
export function countTags(
  markers: readonly {tags: readonly string[]}[],
): Tag[] {
  const tags = new Map<string, Tag>();
  for (const displayName of markers.flatMap(marker => marker.tags)) {
    const name = getTagName(displayName);
    const tag = tags.get(name) ?? {name, displayName, useCount: 0};
    tag.useCount += 1;
    tags.set(name, tag);
  }
  return [...tags.values()].sort(
    (a, b) => b.useCount - a.useCount || (a.name < b.name ? -1 : 1),
  );
}
