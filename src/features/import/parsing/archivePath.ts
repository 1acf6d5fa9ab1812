import {decodePercentEncoding} from '@/models/text';

/** A URL scheme, a Windows drive or the file system root. */
const ABSOLUTE_REFERENCE = /^([a-z][a-z\d+.-]*:|\/)/i;

/**
 * Resolves `reference` against the archive entry `entryPath`. Returns a path
 * from the archive root, or null if `reference` points outside the archive.
 */
export function resolveArchivePath(
  reference: string,
  entryPath: string,
): string | null {
  const path = decodePercentEncoding(reference.trim()).replaceAll('\\', '/');
  if (path === '' || path.includes('\0') || ABSOLUTE_REFERENCE.test(path)) {
    return null;
  }
  const directorySegments = entryPath.split('/').slice(0, -1);
  const segments: string[] = [];
  for (const segment of [...directorySegments, ...path.split('/')]) {
    if (segment === '..') {
      if (segments.pop() === undefined) {
        return null;
      }
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  return segments.join('/') || null;
}
