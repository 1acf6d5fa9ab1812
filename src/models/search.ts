import type {MapBookSummary} from './mapBook';
import type {Marker} from './marker';
import {getTagName} from './tag';
import {removeInvisibleCharacters} from './text';

export interface MarkerFilter {
  searchText: string;
  /** `Tag.name` keys. A marker must have all of them. */
  tagNames: string[];
}

export const MAX_SEARCH_RESULTS = 50;

export interface MarkerSearchResult extends Marker {
  mapName: string;
}

export interface SearchResults {
  /** The text that these results match. */
  searchText: string;
  mapBooks: MapBookSummary[];
  /** At most MAX_SEARCH_RESULTS. */
  markers: MarkerSearchResult[];
  /** The number of matching markers, including those beyond `markers`. */
  markerCount: number;
}

/** Lower-case letters and punctuation that Unicode does not decompose. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ŧ: 't',
  ı: 'i',
  ς: 'σ',
  // Persian and Arabic keyboards type yeh and kaf as different code points.
  '\u06cc': '\u064a',
  '\u06a9': '\u0643',
  '‘': "'",
  '’': "'",
  '\u02bb': "'",
  '\u02bc': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '\u2010': '-',
  '\u2012': '-',
  '\u2013': '-',
  '\u2014': '-',
  '\u2212': '-',
};
const REPLACEABLE_CHARACTERS = new RegExp(
  `[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`,
  'g',
);

const LATIN_AND_GREEK_ACCENTS =
  /([a-z\u00df-\u02af\u0370-\u03ff])[\u0300-\u036f]+/g;
/** Stress marks, and the diaeresis of ё. The marks of й, ї, ў, ѓ and ќ stay. */
const CYRILLIC_ACCENTS = /([аеиоуыэюяєі])[\u0300\u0301]|(е)\u0308/g;
/** Hebrew and Arabic vowel points, which most text omits, and the tatweel. */
const OPTIONAL_VOWEL_POINTS =
  /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\u0640]/g;
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;

/** Markers are immutable, so each is normalized once and not on every keystroke. */
const searchableTextCache = new WeakMap<Marker, string>();

/**
 * Removes differences of case, accent, width and spacing. Marks that make a
 * different letter stay: kana voicing marks, Thai tones and Indic vowel signs.
 */
export function normalizeSearchText(text: string): string {
  const foldedText = NON_ASCII_CHARACTER.test(text)
    ? foldUnicodeText(text)
    : text.toLowerCase();
  return foldedText.replace(IRREGULAR_WHITESPACE, ' ').trim();
}

export function matchesSearchText(text: string, searchText: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(searchText));
}

export function filterMarkers(
  markers: readonly Marker[],
  filter: MarkerFilter,
): Marker[] {
  const searchText = normalizeSearchText(filter.searchText);
  return markers.filter(
    marker =>
      filter.tagNames.every(tagName => hasTag(marker, tagName)) &&
      (searchText === '' || getSearchableText(marker).includes(searchText)),
  );
}

function foldUnicodeText(text: string): string {
  return (
    removeInvisibleCharacters(text)
      .normalize('NFKD')
      .toLowerCase()
      .replace(LATIN_AND_GREEK_ACCENTS, '$1')
      .replace(CYRILLIC_ACCENTS, '$1$2')
      .replace(OPTIONAL_VOWEL_POINTS, '')
      .replace(
        REPLACEABLE_CHARACTERS,
        character => CHARACTER_REPLACEMENTS[character] ?? character,
      )
      // In decomposed text, ハ would be a prefix of バ, and 하 of 한.
      .normalize('NFC')
  );
}

function hasTag(marker: Marker, tagName: string): boolean {
  return marker.tags.some(tag => getTagName(tag) === tagName);
}

function getSearchableText(marker: Marker): string {
  let searchableText = searchableTextCache.get(marker);
  if (searchableText === undefined) {
    // Normalized text has no line break, so a match cannot span two fields.
    searchableText = [marker.title, ...marker.tags, marker.note]
      .map(normalizeSearchText)
      .join('\n');
    searchableTextCache.set(marker, searchableText);
  }
  return searchableText;
}
