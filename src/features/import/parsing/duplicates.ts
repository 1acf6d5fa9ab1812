import {formatCoordinate, formatDegrees} from '@/models/coordinate';
import type {TitledCoordinate} from '@/models/mapAppLinks';
import {normalizeSearchText} from '@/models/search';

/**
 * Separates the markers that repeat one of `existingMarkers`: the same title,
 * ignoring case and accents, at the same position to five decimals (about 1 m).
 */
export function partitionDuplicates<T extends TitledCoordinate>(
  markers: readonly T[],
  existingMarkers: readonly TitledCoordinate[],
): {newMarkers: T[]; duplicates: T[]} {
  const existingKeys = new Set(existingMarkers.map(getDuplicateKey));
  const newMarkers: T[] = [];
  const duplicates: T[] = [];
  for (const marker of markers) {
    const isDuplicate = existingKeys.has(getDuplicateKey(marker));
    (isDuplicate ? duplicates : newMarkers).push(marker);
  }
  return {newMarkers, duplicates};
}

function getDuplicateKey(marker: TitledCoordinate): string {
  // Exports round with formatDegrees. Doing so first gives a marker and its exported copy one key.
  const position = formatCoordinate({
    latitude: Number(formatDegrees(marker.latitude)),
    longitude: Number(formatDegrees(marker.longitude)),
  });
  return `${position} ${normalizeSearchText(marker.title)}`;
}
