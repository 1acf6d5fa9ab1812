import type {ImportedMap} from '@/features/import/parsing';

const MAX_SAMPLE_COUNT = 3;
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

/** Returns the first few distinct `texts` that a wrong encoding would change. */
export function selectNonAsciiTexts(texts: readonly string[]): string[] {
  const nonAsciiTexts = texts.filter(text => NON_ASCII_CHARACTER.test(text));
  return [...new Set(nonAsciiTexts)].slice(0, MAX_SAMPLE_COUNT);
}

/** Prefers titles, then tags, then single words of notes. */
export function selectMarkerSamples(maps: readonly ImportedMap[]): string[] {
  const markers = maps.flatMap(map => map.markers);
  const notes = selectNonAsciiTexts(markers.map(marker => marker.note));
  return selectNonAsciiTexts([
    ...markers.map(marker => marker.title),
    ...markers.flatMap(marker => marker.tags),
    ...notes.flatMap(note => note.split(/[ \n]/)),
  ]);
}
