import type {Coordinate} from './coordinate';
import {getDistanceMeters} from './distance';
import type {Marker} from './marker';
import type {MarkerSort} from './preferences';

/** Numeric, so that "Stop 2" precedes "Stop 10". */
const TITLE_COLLATOR = new Intl.Collator(undefined, {numeric: true});

/** Sorting by distance needs an `origin`, and falls back to newest without one. */
export function getEffectiveSort(
  sort: MarkerSort,
  origin: Coordinate | null,
): MarkerSort {
  return sort === 'distance' && origin === null ? 'newest' : sort;
}

/** Markers that compare equal keep their order. */
export function sortMarkers(
  markers: readonly Marker[],
  sort: MarkerSort,
  origin: Coordinate | null,
): Marker[] {
  if (sort === 'name') {
    return [...markers].sort((a, b) =>
      TITLE_COLLATOR.compare(a.title, b.title),
    );
  }
  if (sort === 'distance' && origin !== null) {
    return [...markers].sort(
      (a, b) => getDistanceMeters(origin, a) - getDistanceMeters(origin, b),
    );
  }
  return [...markers].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
}
