import type {Coordinate} from './coordinate';
import {formatNumber} from './formatting';
import type {DistanceUnits} from './preferences';

const EARTH_MEAN_RADIUS_METERS = 6_371_008.8;

/** A distance below `shortUnitLimit` short units is shown in the short unit. */
const UNIT_SYSTEMS = {
  km: {
    metersPerUnit: 1000,
    shortUnit: 'm',
    metersPerShortUnit: 1,
    shortUnitLimit: 1000,
  },
  mi: {
    metersPerUnit: 1609.344,
    shortUnit: 'ft',
    metersPerShortUnit: 0.3048,
    shortUnitLimit: 528,
  },
};

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(a: Coordinate, b: Coordinate): number {
  const haversine =
    Math.sin(convertToRadians(b.latitude - a.latitude) / 2) ** 2 +
    Math.cos(convertToRadians(a.latitude)) *
      Math.cos(convertToRadians(b.latitude)) *
      Math.sin(convertToRadians(b.longitude - a.longitude) / 2) ** 2;
  // Rounding can push the value above 1 for antipodal points.
  return (
    2 * EARTH_MEAN_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1)))
  );
}

/** For example "650 m", "7.4 km" and "1,250 km", or "330 ft" and "4.6 mi". */
export function formatDistance(meters: number, units: DistanceUnits): string {
  const {metersPerUnit, shortUnit, metersPerShortUnit, shortUnitLimit} =
    UNIT_SYSTEMS[units];
  const shortDistance = Math.round(meters / metersPerShortUnit / 10) * 10;
  if (shortDistance < shortUnitLimit) {
    return `${shortDistance} ${shortUnit}`;
  }
  const distance = meters / metersPerUnit;
  const fractionDigitCount = distance < 100 ? 1 : 0;
  return `${formatNumber(Number(distance.toFixed(fractionDigitCount)))} ${units}`;
}

/** For example "18 min" or "2 hr 5 min". The minimum is "1 min". */
export function formatDuration(seconds: number): string {
  const totalMinuteCount = Math.max(Math.round(seconds / 60), 1);
  const hourCount = Math.floor(totalMinuteCount / 60);
  const minuteCount = totalMinuteCount % 60;
  if (hourCount === 0) {
    return `${minuteCount} min`;
  }
  return minuteCount === 0
    ? `${hourCount} hr`
    : `${hourCount} hr ${minuteCount} min`;
}

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
