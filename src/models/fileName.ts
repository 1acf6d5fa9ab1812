import {normalizeSingleLineText, removeInvisibleCharacters} from './text';

/** Reserved on Windows or FAT storage, or special in a file URL. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|%#]/g;
/** At four UTF-8 bytes each, this leaves room for an extension within 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;
const FALLBACK_BASE_NAME = 'Untitled';

/** Converts any text to one visible path segment. `extension` includes its dot. */
export function createSafeFileName(text: string, extension: string): string {
  const safeText = normalizeSingleLineText(
    removeInvisibleCharacters(text).replace(RESERVED_CHARACTERS, ' '),
  ).replace(/^[. ]+/, '');
  const baseName = [...safeText]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/[. ]+$/, '');
  return (baseName || FALLBACK_BASE_NAME) + extension;
}
