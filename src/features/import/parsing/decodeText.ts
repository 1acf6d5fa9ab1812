import {TextDecoder} from '@exodus/bytes/encoding.js';
import {ensureString} from 'ensure-string';

// ensure-string takes its decoder from the global scope, where React Native
// guarantees neither UTF-16 nor the Windows code pages.
Object.assign(globalThis, {TextDecoder});

/** Without `encoding`, decodes UTF-8, UTF-16 with a byte order mark, or Windows-1252. */
export function decodeText(bytes: Uint8Array, encoding?: string): string {
  return ensureString(bytes, {encoding});
}
