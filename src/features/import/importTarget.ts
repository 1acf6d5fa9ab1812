import type {DestinationMap} from '@/models/destinationMap';
import {MAX_MAP_NAME_LENGTH, MAX_MARKERS_PER_MAP} from '@/models/limits';
import type {TitledCoordinate} from '@/models/mapAppLinks';
import type {MapBookFields} from '@/models/mapBookForm';
import {truncateText} from '@/models/text';

import type {ImportedMarker} from './parsing';

const PART_SUFFIX = / \(\d+\)$/;

/** A map that receives markers. */
export interface ImportTarget extends MapBookFields {
  /** Null for a map that the import creates. */
  mapId: string | null;
  existingMarkerCount: number;
  markers: ImportedMarker[];
}

export function isOverLimit({
  existingMarkerCount,
  markers,
}: ImportTarget): boolean {
  return existingMarkerCount + markers.length > MAX_MARKERS_PER_MAP;
}

/** Fills the map of `target`, and continues in new maps named "Name (2)", "Name (3)" and so on. */
export function splitTarget(target: ImportTarget): ImportTarget[] {
  const {name, markers, existingMarkerCount} = target;
  const capacity = MAX_MARKERS_PER_MAP - existingMarkerCount;
  const parts = [{...target, markers: markers.slice(0, capacity)}];
  for (
    let index = capacity;
    index < markers.length;
    index += MAX_MARKERS_PER_MAP
  ) {
    parts.push({
      ...target,
      name: appendSuffix(name, ` (${parts.length + 1})`),
      mapId: null,
      existingMarkerCount: 0,
      markers: markers.slice(index, index + MAX_MARKERS_PER_MAP),
    });
  }
  return parts.filter(part => part.markers.length > 0);
}

/** Returns the markers of `map` and of the maps that an earlier split made from it. */
export function listMarkersOfParts(
  map: DestinationMap,
  existingMaps: readonly DestinationMap[],
): TitledCoordinate[] {
  const laterParts = existingMaps.filter(({name}) => {
    const suffix = PART_SUFFIX.exec(name)?.[0];
    return suffix !== undefined && name === appendSuffix(map.name, suffix);
  });
  return [map, ...laterParts].flatMap(part => part.markers);
}

function appendSuffix(name: string, suffix: string): string {
  return truncateText(name, MAX_MAP_NAME_LENGTH - suffix.length) + suffix;
}
