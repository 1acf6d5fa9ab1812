import {z} from 'zod';

import {normalizeNumericText} from './text';

export interface Coordinate {
  latitude: number;
  longitude: number;
}

/** A center and the full span around it, in degrees. */
export interface Region extends Coordinate {
  latitudeDelta: number;
  longitudeDelta: number;
}

const DECIMAL_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;
/** Comma, Arabic decimal separator and ideographic full stop. */
const DECIMAL_SEPARATOR = /[,\u066b\u3002]/;

const latitudeSchema = createDegreesSchema('Latitude', 90);
const longitudeSchema = createDegreesSchema('Longitude', 180);

export const coordinateSchema = z.object({
  latitude: latitudeSchema,
  longitude: longitudeSchema,
});

export const coordinateFormSchema = z.object({
  latitude: z.string().transform(parseDegrees).pipe(latitudeSchema),
  longitude: z.string().transform(parseDegrees).pipe(longitudeSchema),
});

export type CoordinateFormValues = z.input<typeof coordinateFormSchema>;

/** For example "35.68124, 139.76713". */
export function formatCoordinate({latitude, longitude}: Coordinate): string {
  return `${formatFixed(latitude, 5)}, ${formatFixed(longitude, 5)}`;
}

/** The form that URLs take, for example "35.68124,139.76713". */
export function formatCoordinateParameter({
  latitude,
  longitude,
}: Coordinate): string {
  return `${formatDegrees(latitude)},${formatDegrees(longitude)}`;
}

/** A decimal with at most 7 fraction digits (about 1 cm) and no exponent. */
export function formatDegrees(value: number): string {
  const fixedText = value.toFixed(7);
  const shortestText = String(Number(fixedText));
  return shortestText.includes('e') ? fixedText : shortestText;
}

function formatFixed(value: number, fractionDigitCount: number): string {
  // Rounding first avoids "-0.00000" for a small negative value.
  return Number(value.toFixed(fractionDigitCount)).toFixed(fractionDigitCount);
}

/** Returns NaN unless `text` is a decimal. Number() alone accepts '', '1e1' and '0x10'. */
function parseDegrees(text: string): number {
  const decimalText = normalizeNumericText(text)
    .replace(DECIMAL_SEPARATOR, '.')
    .replace(/^([+-]) /, '$1')
    .replace(/ ?°$/, '');
  return DECIMAL_NUMBER.test(decimalText) ? Number(decimalText) : NaN;
}

function createDegreesSchema(label: string, maxDegrees: number): z.ZodNumber {
  const message = `${label} must be between −${maxDegrees} and ${maxDegrees}.`;
  return z.number(message).min(-maxDegrees, message).max(maxDegrees, message);
}
