import type {Coordinate} from '@/models/coordinate';
import {formatDistance, getDistanceMeters} from '@/models/distance';

import {usePreferences} from './preferences';
import {useKnownLocation} from './useKnownLocation';

/** The returned function gives the straight-line distance to `target`, or null while the location is unknown. */
export function useDistanceFormatter(): (target: Coordinate) => string | null {
  const origin = useKnownLocation();
  const units = usePreferences().data?.units;

  return target =>
    origin === null || units === undefined
      ? null
      : formatDistance(getDistanceMeters(origin, target), units);
}
