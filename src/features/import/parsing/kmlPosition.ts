import type {Element} from '@xmldom/xmldom';

import type {Coordinate} from '@/models/coordinate';

import {readGeometry} from './geometry';
import type {SourcePosition} from './sourceFile';
import {findChildren, getChildText} from './xml';

/** Longitude, latitude and an optional altitude. */
const COORDINATE_TUPLE =
  /^([^\s,]+)(?:\s*,\s*|\s+)([^\s,]+)(?:[\s,]+[^\s,]+)?,?$/;

/**
 * Reads points from the DOM, because togeojson drops an empty value and
 * splits at decimal commas, which both yield a valid but wrong position.
 * `geometry` is togeojson's result, which classifies a Placemark without points.
 */
export function readKmlPosition(
  placemark: Element,
  geometry: unknown,
): SourcePosition {
  const tuples = findPoints(placemark)
    .map(point => getChildText(point, 'coordinates'))
    .filter(tuple => tuple !== '');
  return tuples.length > 0 ? tuples.map(parseTuple) : readGeometry(geometry);
}

function findPoints(parent: Element): Element[] {
  return findChildren(parent, 'Point').concat(
    findChildren(parent, 'MultiGeometry').flatMap(findPoints),
  );
}

/** Both axes are NaN if `tuple` is malformed. */
function parseTuple(tuple: string): Coordinate {
  const [, longitude, latitude] = COORDINATE_TUPLE.exec(tuple) ?? [];
  return {latitude: Number(latitude), longitude: Number(longitude)};
}
