import type {ZipEntry} from '@/services/ZipService';

import type {ImportedMap, ImportedMarker} from './parsing';

const MAX_IMAGE_ENTRY_BYTES = 50_000_000;
/** A `..` segment, or the metadata that macOS adds to an archive. */
const IGNORED_PATH = /(^|[/\\])\.\.([/\\]|$)|^__MACOSX\//;

export type FindEntry = (path: string) => ZipEntry | undefined;

export function filterFileEntries(entries: readonly ZipEntry[]): ZipEntry[] {
  return entries.filter(
    ({path, isDirectory}) => !isDirectory && !IGNORED_PATH.test(path),
  );
}

/** KML that was written on Windows or macOS can differ from its entries in case, separator or Unicode form. */
export function createEntryFinder(entries: readonly ZipEntry[]): FindEntry {
  const entriesByPath = new Map(entries.map(entry => [entry.path, entry]));
  const entriesByKey = new Map(
    entries.map(entry => [getPathKey(entry.path), entry]),
  );
  return path => entriesByPath.get(path) ?? entriesByKey.get(getPathKey(path));
}

/** Keeps the images that have a usable entry, and reports the others as adjustments. */
export function resolveImages(
  map: ImportedMap,
  findEntry: FindEntry,
): ImportedMap {
  return {
    ...map,
    markers: map.markers.map(marker => resolveMarkerImages(marker, findEntry)),
  };
}

function resolveMarkerImages(
  marker: ImportedMarker,
  findEntry: FindEntry,
): ImportedMarker {
  if (marker.imagePaths.length === 0) {
    return marker;
  }
  const imagePaths = marker.imagePaths
    .flatMap(path => findEntry(path) ?? [])
    .filter(entry => entry.sizeBytes <= MAX_IMAGE_ENTRY_BYTES)
    .map(entry => entry.path);
  const adjustments = [...marker.adjustments];
  if (imagePaths.length < marker.imagePaths.length) {
    adjustments.push({
      kind: 'imagesDropped',
      count: marker.imagePaths.length - imagePaths.length,
    });
  }
  return {...marker, imagePaths, adjustments};
}

function getPathKey(path: string): string {
  return path
    .replaceAll('\\', '/')
    .replace(/^\.\//, '')
    .normalize('NFC')
    .toLowerCase();
}
