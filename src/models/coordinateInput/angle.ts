import type {Coordinate} from '../coordinate';
import {normalizeNumericText} from '../text';

export type Axis = keyof Coordinate;

interface Angle {
  degrees: number;
  /** Known only from a label or a hemisphere letter. */
  axis: Axis | null;
}

const MAX_ANGLE_LENGTH = 50;
const UNIT_SYMBOLS = ['°', "'", '"'];
const NUMBER = '(\\d+(?:[.,]\\d+)?|\\.\\d+)';
const SEXAGESIMAL_NUMBER = new RegExp(
  `^([+-]?) ?${NUMBER}(?:(?: ?[°:] ?| )${NUMBER}(?:(?: ?[':] ?| )${NUMBER})?)? ?([°'"]?)$`,
);
const AXIS_LABEL = /^(?:(latitude|lat)|longitude|long|lon|lng)\.? ?[:=]? ?/i;
const HEMISPHERE = /^[NSEW]|[NSEW]$/i;
const EXPONENTIAL_NUMBER = /^[+-]?\d+(?:[.,]\d+)?e[+-]?\d+$/i;

/** Converts digits and unit symbols to the forms that `parseAngle` reads. */
export function normalizeAngleText(text: string): string {
  // Symbols go first, because NFKC would turn º into the letter o.
  return normalizeNumericText(
    text
      .replace(/[º˚]/g, '°')
      .replace(/[′’‘´`]/g, "'")
      .replace(/[″”“]|''/g, '"'),
  );
}

/** Parses normalized text such as `-33.85`, `33°51'24.5"S`, `S 33 51.4` or `lat: 48,85`. */
export function parseAngle(text: string): Angle | null {
  const label = AXIS_LABEL.exec(text);
  const valueText = text.slice(label?.[0].length);
  const hemisphere = HEMISPHERE.exec(valueText)?.[0].toUpperCase();
  const degrees = parseSexagesimal(valueText.replace(HEMISPHERE, '').trim());
  if (degrees === null) {
    return null;
  }
  const labelAxis = label && (label[1] ? 'latitude' : 'longitude');
  if (hemisphere === undefined) {
    return {degrees, axis: labelAxis};
  }
  const axis = 'NS'.includes(hemisphere) ? 'latitude' : 'longitude';
  const sign = 'SW'.includes(hemisphere) ? -1 : 1;
  const isContradictory =
    (labelAxis ?? axis) !== axis || (degrees < 0 && sign > 0);
  return isContradictory ? null : {degrees: sign * Math.abs(degrees), axis};
}

/** Parses one value whose axis is known, such as a CSV cell. Returns NaN for other text. */
export function parseAxisDegrees(text: string, axis: Axis): number {
  if (text.length > MAX_ANGLE_LENGTH) {
    return NaN;
  }
  const angleText = normalizeAngleText(text);
  if (EXPONENTIAL_NUMBER.test(angleText)) {
    return parseDecimal(angleText);
  }
  const angle = parseAngle(angleText);
  return angle !== null && (angle.axis ?? axis) === axis ? angle.degrees : NaN;
}

function parseSexagesimal(text: string): number | null {
  const match = SEXAGESIMAL_NUMBER.exec(text);
  if (match === null) {
    return null;
  }
  const [, sign, degreesText, minutesText, secondsText, lastUnit] = match;
  const components = [degreesText, minutesText, secondsText].filter(
    component => component !== undefined,
  );
  const [degrees = 0, minutes = 0, seconds = 0] = components.map(parseDecimal);
  const isValid =
    components.slice(0, -1).every(component => /^\d+$/.test(component)) &&
    (lastUnit === '' || lastUnit === UNIT_SYMBOLS[components.length - 1]) &&
    minutes < 60 &&
    // Map apps round 59.96 seconds to 60.0.
    seconds <= 60;
  if (!isValid) {
    return null;
  }
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return sign === '-' ? -magnitude : magnitude;
}

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}
