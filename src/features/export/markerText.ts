import {formatCoordinate} from '@/models/coordinate';
import {createWebMapUrl} from '@/models/mapAppLinks';
import type {Marker} from '@/models/marker';

export type SharedMarker = Pick<
  Marker,
  'title' | 'latitude' | 'longitude' | 'phone' | 'website'
>;

/**
 * Omits the note, which can be private: some apps send text without showing it.
 * The map link precedes the website, because chat apps preview the first link.
 */
export function formatMarkerText(marker: SharedMarker): string {
  return [
    marker.title,
    formatCoordinate(marker),
    createWebMapUrl(marker),
    marker.phone,
    marker.website,
  ]
    .filter(line => line !== null)
    .join('\n');
}
