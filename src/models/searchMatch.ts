import type {Marker} from './marker';
import {normalizeSearchText} from './search';

/** Indexes for `slice`. */
export interface TextRange {
  start: number;
  end: number;
}

export interface MarkerMatch extends TextRange {
  field: 'title' | 'tag' | 'note';
  /** One line. An ellipsis marks each end at which a note's line was cut. */
  text: string;
}

/** A character with its marks, Hangul vowels and finals, and joined emoji. Hermes has no Intl.Segmenter. */
const GRAPHEMES =
  /[\s\S](?:\p{M}|[\u1160-\u11ff\uff9e\uff9f]|[\u{1f3fb}-\u{1f3ff}]|\u200d\S)*/gu;

// Lengths count graphemes.
/** Short enough that the match is visible in one line of a narrow screen. */
const LEADING_CONTEXT_LENGTH = 16;
const TRAILING_CONTEXT_LENGTH = 120;
const BLOCK_LENGTH = 100;

/** Returns the first match in the title, else in a tag, else in the note. */
export function findMarkerMatch(
  {title, tags, note}: Pick<Marker, 'title' | 'tags' | 'note'>,
  searchText: string,
): MarkerMatch | null {
  const titleRange = findMatchRange(title, searchText);
  if (titleRange !== null) {
    return {field: 'title', text: title, ...titleRange};
  }
  for (const tag of tags) {
    const tagRange = findMatchRange(tag, searchText);
    if (tagRange !== null) {
      return {field: 'tag', text: tag, ...tagRange};
    }
  }
  const noteRange = findMatchRange(note, searchText);
  return noteRange === null ? null : createNoteExcerpt(note, noteRange);
}

/**
 * Returns the range of the first match in `text`. Normalization changes
 * lengths, so this searches for the shortest slice that still matches.
 */
export function findMatchRange(
  text: string,
  searchText: string,
): TextRange | null {
  const normalizedSearchText = normalizeSearchText(searchText);
  const normalizedIndex =
    normalizeSearchText(text).indexOf(normalizedSearchText);
  if (normalizedSearchText === '' || normalizedIndex === -1) {
    return null;
  }
  const graphemes = splitGraphemes(text);
  const getSlice = (start: number, end: number) =>
    graphemes.slice(start, end).join('');
  const hasMatch = (start: number, end: number) =>
    normalizeSearchText(getSlice(start, end)).includes(normalizedSearchText);

  const offset = countSkippableGraphemes(graphemes, normalizedIndex);
  const end =
    offset +
    findMinLength(graphemes.length - offset, length =>
      hasMatch(offset, offset + length),
    );
  const start = end - findMinLength(end, length => hasMatch(end - length, end));
  return {start: getSlice(0, start).length, end: getSlice(0, end).length};
}

/** Counts whole blocks before `normalizedIndex`, so that a long note is not normalized repeatedly. */
function countSkippableGraphemes(
  graphemes: string[],
  normalizedIndex: number,
): number {
  let normalizedLength = 0;
  let offset = 0;
  for (; offset < graphemes.length; offset += BLOCK_LENGTH) {
    const block = graphemes.slice(offset, offset + BLOCK_LENGTH).join('');
    // Normalization trims the space that may separate this block from the next.
    normalizedLength += normalizeSearchText(block).length + 1;
    if (normalizedLength > normalizedIndex) {
      break;
    }
  }
  return offset;
}

/** An exponential search. `isSufficient` must hold for `maxLength`, and not for 0. */
function findMinLength(
  maxLength: number,
  isSufficient: (length: number) => boolean,
): number {
  let low = 0;
  let high = 1;
  while (high < maxLength && !isSufficient(high)) {
    low = high;
    high = Math.min(high * 2, maxLength);
  }
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (isSufficient(middle)) {
      high = middle;
    } else {
      low = middle;
    }
  }
  return high;
}

function createNoteExcerpt(note: string, {start, end}: TextRange): MarkerMatch {
  const before = truncateStart(note.slice(0, start).split('\n').pop() ?? '');
  const match = note.slice(start, end).replace(/\s+/g, ' ');
  const after = truncateEnd(note.slice(end).split('\n', 1)[0] ?? '');
  return {
    field: 'note',
    text: `${before}${match}${after}`,
    start: before.length,
    end: before.length + match.length,
  };
}

function truncateStart(text: string): string {
  const graphemes = splitGraphemes(text.trimStart());
  const context = graphemes.slice(-LEADING_CONTEXT_LENGTH).join('');
  // The excerpt starts at a word boundary if the context has one.
  return graphemes.length > LEADING_CONTEXT_LENGTH
    ? `…${context.replace(/^\S*\s+/, '')}`
    : context;
}

function truncateEnd(text: string): string {
  const graphemes = splitGraphemes(text);
  return graphemes.length > TRAILING_CONTEXT_LENGTH
    ? `${graphemes.slice(0, TRAILING_CONTEXT_LENGTH).join('')}…`
    : text;
}

function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEMES) ?? [];
}
