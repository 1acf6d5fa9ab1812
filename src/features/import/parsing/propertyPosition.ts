import {
  parseCoordinateInput,
  parseCoordinateText,
} from '@/models/coordinateInput';

import {type FieldName, isLongitudeFirst} from './fieldNames';
import {parseWkt, readCoordinate} from './geometry';
import {type Property, findProperty} from './property';
import type {SourcePosition} from './sourceFile';

export interface PropertyPosition {
  position: SourcePosition;
  /** The properties that hold the position and nothing else. */
  sources: Property[];
}

/** Fields in which one value can hold a whole position, in order of precedence. */
export const POSITION_TEXT_FIELDS: FieldName[] = [
  'position',
  'mapLink',
  'website',
];

/** Finds a position in a latitude and a longitude, in WKT, in coordinate text or in a map link. */
export function findPropertyPosition(properties: Property[]): PropertyPosition {
  const latitude = findProperty(properties, 'latitude');
  const longitude = findProperty(properties, 'longitude');
  if (latitude !== undefined && longitude !== undefined) {
    const coordinate = readCoordinate(latitude.value, longitude.value);
    return {position: [coordinate], sources: [latitude, longitude]};
  }
  const candidates = POSITION_TEXT_FIELDS.flatMap(field =>
    properties.filter(property => property.field === field),
  ).map(property => ({
    position: parsePositionProperty(property),
    // A web link also leads to reviews and opening hours.
    sources: /^https?:/i.test(property.value) ? [] : [property],
  }));
  const bestCandidate =
    candidates.find(({position}) => typeof position !== 'string') ??
    candidates.find(({position}) => position !== 'noPosition');
  return bestCandidate ?? {position: 'noPosition', sources: []};
}

function parsePositionProperty({label, value}: Property): SourcePosition {
  const coordinate = isLongitudeFirst(label)
    ? parseCoordinateText(value, 'longitude')
    : null;
  return coordinate === null ? parsePositionText(value) : [coordinate];
}

export function parsePositionText(text: string): SourcePosition {
  const wktPosition = parseWkt(text);
  if (wktPosition !== null) {
    return wktPosition;
  }
  const input = parseCoordinateInput(text);
  if (input.kind === 'position') {
    return [input.coordinate];
  }
  return input.kind === 'notPosition' ? 'noPosition' : input.kind;
}
