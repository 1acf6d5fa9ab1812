import {normalizeSearchText} from '@/models/search';

const CAMEL_CASE_BOUNDARIES = /([a-z])([A-Z])/g;
const WORDS = /[^\s_.,:;/()[\]#*°'"-]+/g;

/** Splits an identifier or a label into lower-case words without accents. */
export function splitWords(text: string): string[] {
  const spacedText = text.replace(CAMEL_CASE_BOUNDARIES, '$1 $2');
  return normalizeSearchText(spacedText).match(WORDS) ?? [];
}
