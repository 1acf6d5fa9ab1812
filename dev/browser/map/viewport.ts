import type {LngLat, Map as MapLibreMap} from 'maplibre-gl';
import type {EdgeInsets} from 'react-native-safe-area-context';

import type {Coordinate, Region} from '@/models/coordinate';

/** A Region has no margin, so its outermost markers would be cut in half. */
const FIT_MARGIN_PIXELS = 32;
const MAX_MERCATOR_LATITUDE = 85;

export const CAMERA_DURATION_MS = 350;

export function convertToLngLat({
  latitude,
  longitude,
}: Coordinate): [number, number] {
  return [longitude, clampLatitude(latitude)];
}

export function convertToCoordinate(lngLat: LngLat): Coordinate {
  const {lat, lng} = lngLat.wrap();
  return {latitude: lat, longitude: lng};
}

function clampLatitude(latitude: number): number {
  return Math.max(
    -MAX_MERCATOR_LATITUDE,
    Math.min(MAX_MERCATOR_LATITUDE, latitude),
  );
}

/** The canvas less its padding, in pixels. */
function getViewport(map: MapLibreMap): DOMRect {
  const {top = 0, right = 0, bottom = 0, left = 0} = map.getPadding();
  const {width, height} = map.getCanvas().style;
  return new DOMRect(
    left,
    top,
    parseFloat(width) - left - right,
    parseFloat(height) - top - bottom,
  );
}

export function fitRegion(
  map: MapLibreMap,
  region: Region,
  durationMs: number,
): void {
  const {latitude, longitude, latitudeDelta, longitudeDelta} = region;
  const {width, height} = getViewport(map);
  map.fitBounds(
    [
      longitude - longitudeDelta / 2,
      clampLatitude(latitude - latitudeDelta / 2),
      longitude + longitudeDelta / 2,
      clampLatitude(latitude + latitudeDelta / 2),
    ],
    {
      padding: Math.min(FIT_MARGIN_PIXELS, width / 8, height / 8),
      duration: durationMs,
      linear: true,
    },
  );
}

export function isInViewport(
  map: MapLibreMap,
  coordinate: Coordinate,
): boolean {
  const [longitude, latitude] = convertToLngLat(coordinate);
  const worldCopyIndex = Math.round((map.getCenter().lng - longitude) / 360);
  const {x, y} = map.project([longitude + 360 * worldCopyIndex, latitude]);
  const {top, right, bottom, left} = getViewport(map);
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** Changes the padding without moving the map on screen, as the native map does. */
export function updatePadding(map: MapLibreMap, padding: EdgeInsets): void {
  const {top = 0, right = 0, bottom = 0, left = 0} = map.getPadding();
  const {x, y} = map.project(map.getCenter());
  const center = map.unproject([
    x + (padding.left - left - (padding.right - right)) / 2,
    y + (padding.top - top - (padding.bottom - bottom)) / 2,
  ]);
  map.jumpTo({center, padding});
}
