import type {Coordinate} from '@/models/coordinate';
import {parseAxisDegrees} from '@/models/coordinateInput';

import {isJsonObject, readArray, readObject, readText} from './json';
import type {SourcePosition} from './sourceFile';

const WKT_START =
  /^(SRID=\d+;)?((MULTI)?(POINT|LINESTRING|POLYGON)|GEOMETRYCOLLECTION)[ ZM]{0,5}\(/i;
/** Captures the coordinate list of a POINT or a MULTIPOINT. */
const WKT_POINTS = /POINT[ ZM]{0,5}\(([\d\s.,()e+-]*)/gi;
/** Spreadsheet number formats write -3.7 as "(3.7)" or "3.7-". */
const ACCOUNTING_NEGATIVE = /^\(([\d.,]+)\)$|^([\d.,]+)-$/;

/** Returns the points of an unvalidated GeoJSON geometry. */
export function readGeometry(geometry: unknown): SourcePosition {
  if (!isJsonObject(geometry) || geometry.type === undefined) {
    return 'noPosition';
  }
  const coordinates = collectPoints(geometry);
  return coordinates.length > 0 ? coordinates : 'notPoint';
}

/** Returns the points of well-known text, or null if `text` is not WKT. */
export function parseWkt(text: string): SourcePosition | null {
  if (!WKT_START.test(text)) {
    return null;
  }
  const coordinates = [...text.matchAll(WKT_POINTS)]
    .flatMap(([, list = '']) => list.split(/[,()]/))
    .map(point => point.trim())
    .filter(point => point !== '')
    .map(point => readPoint(point.split(/\s+/)));
  return coordinates.length > 0 ? coordinates : 'notPoint';
}

/** An axis that is not a number or an angle becomes NaN. */
export function readCoordinate(
  latitude: unknown,
  longitude: unknown,
): Coordinate {
  return {
    latitude: readDegrees(latitude, 'latitude'),
    longitude: readDegrees(longitude, 'longitude'),
  };
}

function collectPoints(geometry: unknown): Coordinate[] {
  const {type, coordinates, geometries} = readObject(geometry);
  switch (type) {
    case 'Point':
      return [readPoint(coordinates)];
    case 'MultiPoint':
      return readArray(coordinates).map(readPoint);
    case 'GeometryCollection':
      return readArray(geometries).flatMap(collectPoints);
    default:
      return [];
  }
}

function readPoint(point: unknown): Coordinate {
  const [longitude, latitude] = readArray(point);
  return readCoordinate(latitude, longitude);
}

function readDegrees(value: unknown, axis: keyof Coordinate): number {
  return typeof value === 'number'
    ? value
    : parseAxisDegrees(
        readText(value).replace(ACCOUNTING_NEGATIVE, '-$1$2'),
        axis,
      );
}
