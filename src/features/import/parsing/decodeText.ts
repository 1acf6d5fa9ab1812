import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {ensureString} from 'ensure-string';

// ensure-string needs a global TextDecoder with UTF-16 and Windows-1252,
// which React Native does not guarantee.
Object.assign(globalThis, {TextDecoder});

/** Decodes UTF-8, UTF-16 with a byte order mark, or Windows-1252. */
export function decodeText(bytes: Uint8Array): string {
  return ensureString(bytes);
}
