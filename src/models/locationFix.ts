import dayjs from 'dayjs';

import {formatDistance} from './distance';
import type {DistanceUnits} from './preferences';

/** A coarse-only permission, for example, gives a larger error. */
const MAX_PRECISE_ACCURACY_METERS = 100;
/** formatDistance rounds a smaller value to "0 m". */
const MIN_DISPLAYED_ACCURACY_METERS = 5;

export const APPROXIMATE_FIX_MESSAGE =
  'Your location is only approximate. Check the pin’s position.';

export function isApproximateFix(accuracyMeters: number): boolean {
  return accuracyMeters > MAX_PRECISE_ACCURACY_METERS;
}

/** For example "Accurate to about 10 m". */
export function formatAccuracy(
  accuracyMeters: number,
  units: DistanceUnits,
): string {
  const meters = Math.max(accuracyMeters, MIN_DISPLAYED_ACCURACY_METERS);
  return `Accurate to about ${formatDistance(meters, units)}`;
}

/** For example "My location, 1 May 14:05", in local time. */
export function suggestMarkerTitle(currentDate: Date): string {
  return `My location, ${dayjs(currentDate).format('D MMM HH:mm')}`;
}
