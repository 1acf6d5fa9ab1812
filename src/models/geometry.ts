import type {Coordinate, Region} from './coordinate';

export interface Point {
  x: number;
  y: number;
}

/** About 550 m of latitude: a few streets. */
const MIN_SPAN_DEGREES = 0.005;

/** A span of 360 degrees has equal west and east edges, which reads as no span. */
const WORLD_REGION: Region = {
  latitude: 20,
  longitude: 10,
  latitudeDelta: 110,
  longitudeDelta: 300,
};

/** The smallest region that holds `coordinates`, widened to at least street zoom. */
export function getRegionForCoordinates(
  coordinates: readonly Coordinate[],
): Region {
  if (coordinates.length === 0) {
    return WORLD_REGION;
  }
  const bounds = getBoundingRegion(coordinates);
  const latitudeDelta = Math.max(bounds.latitudeDelta, MIN_SPAN_DEGREES);
  const maxLatitude = 90 - latitudeDelta / 2;
  return {
    latitude: Math.min(Math.max(bounds.latitude, -maxLatitude), maxLatitude),
    longitude: bounds.longitude,
    latitudeDelta,
    longitudeDelta: Math.max(bounds.longitudeDelta, MIN_SPAN_DEGREES),
  };
}

/** Centers `coordinates` in the square from 0 to 1, north up, keeping their aspect ratio. */
export function projectToUnitSquare(
  coordinates: readonly Coordinate[],
): Point[] {
  if (coordinates.length === 0) {
    return [];
  }
  const bounds = getBoundingRegion(coordinates);
  const longitudeScale = Math.cos((bounds.latitude * Math.PI) / 180);
  const span = Math.max(
    bounds.latitudeDelta,
    bounds.longitudeDelta * longitudeScale,
  );
  const scale = span === 0 ? 0 : 1 / span;
  return coordinates.map(({latitude, longitude}) => ({
    x:
      0.5 +
      wrapLongitude(longitude - bounds.longitude) * longitudeScale * scale,
    y: 0.5 - (latitude - bounds.latitude) * scale,
  }));
}

/** `coordinates` must not be empty. */
function getBoundingRegion(coordinates: readonly Coordinate[]): Region {
  const latitudes = coordinates.map(({latitude}) => latitude);
  const south = Math.min(...latitudes);
  const north = Math.max(...latitudes);
  const {west, span} = getShortestLongitudeArc(
    coordinates.map(({longitude}) => longitude),
  );
  return {
    latitude: (south + north) / 2,
    longitude: wrapLongitude(west + span / 2),
    latitudeDelta: north - south,
    longitudeDelta: span,
  };
}

/** The shortest arc is the full circle less the widest gap between adjacent longitudes. */
function getShortestLongitudeArc(longitudes: number[]): {
  west: number;
  span: number;
} {
  const minLongitude = Math.min(...longitudes);
  let arc = {west: minLongitude, span: Math.max(...longitudes) - minLongitude};
  let previousLongitude = minLongitude;
  for (const longitude of [...longitudes].sort((a, b) => a - b)) {
    const span = 360 - (longitude - previousLongitude);
    if (span < arc.span) {
      arc = {west: longitude, span};
    }
    previousLongitude = longitude;
  }
  return arc;
}

function wrapLongitude(longitude: number): number {
  return Math.abs(longitude) > 180
    ? longitude - 360 * Math.sign(longitude)
    : longitude;
}
