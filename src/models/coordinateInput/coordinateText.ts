import {decode as decodePlusCode} from 'pluscodes';

import {type Coordinate, coordinateSchema} from '../coordinate';
import {type Axis, normalizeAngleText, parseAngle} from './angle';

const MAX_TEXT_LENGTH = 120;
const FULL_PLUS_CODE = /^[2-9CFGHJMPQRVWX]{8}\+[2-9CFGHJMPQRVWX]{2,7}$/i;
const POSITION_LABEL = /^(gps ?)?(coordinates|coords|location|position)? ?: ?/i;
const QUOTED_TEXT = /^"(.+)"$/;
const ENCLOSING_PUNCTUATION = /^[([@] ?| ?[)\]]?[.,;]?$/g;
/** The empty alternative allows `48.8N2.3E`. */
const PAIR_SEPARATORS = / ?[,;/、] ?| |(?<=[NS])(?=\d)/gi;
/** A decimal fraction, a degree sign, a hemisphere or a label. "N1" is a road or a postcode. */
const ANGLE_NOTATION = /^[+-]? ?\d*[.,]\d+$|°|[NSEW]$|^[NSEW] ?\d+\D|^l/i;
const PRECISE_DECIMAL = /^[+-]?\d+\.\d{3,}$/;

/**
 * Parses a pair of angles or a full Plus Code. Plain numbers, as in "24 7", are
 * neither. `firstAxis` orders a pair that has no hemispheres or labels.
 */
export function parseCoordinateText(
  text: string,
  firstAxis: Axis = 'latitude',
): Coordinate | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const bareText = normalizeAngleText(text)
    .replace(POSITION_LABEL, '')
    .replace(QUOTED_TEXT, '$1')
    .replace(ENCLOSING_PUNCTUATION, '');
  return FULL_PLUS_CODE.test(bareText)
    ? validateCoordinate(decodePlusCode(bareText.toUpperCase()))
    : parseAnglePair(bareText, firstAxis);
}

/** Returns null unless `value` has a latitude and a longitude within range. */
export function validateCoordinate(value: unknown): Coordinate | null {
  return coordinateSchema.safeParse(value).data ?? null;
}

/** Commas and spaces also occur inside an angle, so exactly one split must be valid. */
function parseAnglePair(text: string, firstAxis: Axis): Coordinate | null {
  const [coordinate = null, ...alternatives] = [
    ...text.matchAll(PAIR_SEPARATORS),
  ].flatMap(
    separator =>
      combineAngles(
        text.slice(0, separator.index),
        text.slice(separator.index + separator[0].length),
        firstAxis,
      ) ?? [],
  );
  return alternatives.length === 0 ? coordinate : null;
}

function combineAngles(
  firstText: string,
  secondText: string,
  firstAxis: Axis,
): Coordinate | null {
  const first = parseAngle(firstText);
  const second = parseAngle(secondText);
  if (
    first === null ||
    second === null ||
    !hasAngleNotation([firstText, secondText])
  ) {
    return null;
  }
  const isUnlabeled = first.axis === null && second.axis === null;
  const hasBothAxes =
    first.axis !== null && second.axis !== null && first.axis !== second.axis;
  if (!isUnlabeled && !hasBothAxes) {
    return null;
  }
  return validateCoordinate(
    (first.axis ?? firstAxis) === 'latitude'
      ? {latitude: first.degrees, longitude: second.degrees}
      : {latitude: second.degrees, longitude: first.degrees},
  );
}

function hasAngleNotation(angleTexts: string[]): boolean {
  if (angleTexts.every(text => ANGLE_NOTATION.test(text))) {
    return true;
  }
  // For example "51.4779, 0".
  return (
    angleTexts.some(text => PRECISE_DECIMAL.test(text)) &&
    angleTexts.some(text => /^[+-]?\d+$/.test(text))
  );
}
