import type {Camera, Point} from 'react-native-maps';
import type {EdgeInsets} from 'react-native-safe-area-context';

import type {Region} from '@/models/coordinate';

const REGION_MARGIN_POINTS = 32;
/** The width of the world at zoom 0. Each zoom level doubles it. */
const WORLD_SIZE_POINTS = 256;
const MAX_MERCATOR_LATITUDE = 85.0511;
const MAX_FIT_ZOOM = 18;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The size of the canvas and its covered edges, in points. */
export interface Viewport {
  width: number;
  height: number;
  padding: EdgeInsets;
}

/**
 * The native fit methods throw before layout and on an empty list, and zoom to
 * the maximum on one point. A center and a zoom level have none of those cases,
 * and need no special handling at the antimeridian.
 */
export function getCameraForRegion(
  region: Region,
  {width, height, padding}: Viewport,
): Camera {
  const northY = projectLatitude(region.latitude + region.latitudeDelta / 2);
  const southY = projectLatitude(region.latitude - region.latitudeDelta / 2);
  const zoom = Math.min(
    getZoomToFit(
      region.longitudeDelta / 360,
      width - padding.left - padding.right,
    ),
    getZoomToFit(northY - southY, height - padding.top - padding.bottom),
  );
  return {
    // The SDK draws the center in the middle of the padded area.
    center: {
      latitude: unprojectLatitude((northY + southY) / 2),
      longitude: region.longitude,
    },
    zoom: clampValue(zoom, 0, MAX_FIT_ZOOM),
    heading: 0,
    pitch: 0,
  };
}

export function isPointInViewport(
  {x, y}: Point,
  {width, height, padding}: Viewport,
): boolean {
  return (
    x >= padding.left &&
    x <= width - padding.right &&
    y >= padding.top &&
    y <= height - padding.bottom
  );
}

function getZoomToFit(worldFraction: number, lengthPoints: number): number {
  const availablePoints = Math.max(lengthPoints - 2 * REGION_MARGIN_POINTS, 1);
  return Math.log2(availablePoints / (WORLD_SIZE_POINTS * worldFraction));
}

/** Web Mercator: the distance north of the equator, as a fraction of the world. */
function projectLatitude(latitude: number): number {
  const radians =
    clampValue(latitude, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE) *
    RADIANS_PER_DEGREE;
  return Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh(y * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
