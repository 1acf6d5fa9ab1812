import type {DestinationMap} from '@/models/destinationMap';
import {MAX_MAP_BOOKS} from '@/models/limits';
import type {MapBookFields} from '@/models/mapBookForm';

import {
  type ImportTarget,
  isOverLimit,
  listMarkersOfParts,
  splitTarget,
} from './importTarget';
import {
  type ImportedMap,
  type ImportedMarker,
  partitionDuplicates,
} from './parsing';

export type Destination =
  | {kind: 'newMaps'}
  /** Each map of the file joins the existing map of its name, or else becomes a new map. */
  | {kind: 'matchingMaps'}
  | {kind: 'existingMap'; mapId: string};

export interface ImportOptions {
  destination: Destination;
  includesDuplicates: boolean;
  allowsSplit: boolean;
}

export type LimitViolation =
  | {limitName: 'markers'; target: ImportTarget; splitTargetCount: number}
  | {limitName: 'mapBooks'; newMapCount: number; availableMapCount: number};

export interface ImportPlan {
  targets: ImportTarget[];
  /** Also listed when `includesDuplicates` adds them to the targets. */
  duplicates: ImportedMarker[];
  /** The plan can be committed only if this is null. */
  violation: LimitViolation | null;
}

/** A name alone is no reason to merge: an existing map must already hold a marker of the file. */
export function suggestDestination(
  maps: readonly ImportedMap[],
  existingMaps: readonly DestinationMap[],
): Destination {
  const earlierImport = existingMaps.find(existingMap =>
    maps.some(map => isEarlierImport(existingMap, map)),
  );
  if (earlierImport === undefined) {
    return {kind: 'newMaps'};
  }
  return maps.length === 1
    ? {kind: 'existingMap', mapId: earlierImport.id}
    : {kind: 'matchingMaps'};
}

export function findSelectedMap(
  destination: Destination,
  existingMaps: readonly DestinationMap[],
): DestinationMap | undefined {
  return destination.kind === 'existingMap'
    ? existingMaps.find(({id}) => id === destination.mapId)
    : undefined;
}

export function createImportPlan(
  maps: readonly ImportedMap[],
  existingMaps: readonly DestinationMap[],
  {destination, includesDuplicates, allowsSplit}: ImportOptions,
): ImportPlan {
  const targets: ImportTarget[] = [];
  const duplicateLists: ImportedMarker[][] = [];
  for (const {fields, existingMap, markers} of assignMarkers(
    maps,
    existingMaps,
    destination,
  )) {
    const {newMarkers, duplicates} = existingMap
      ? partitionDuplicates(
          markers,
          listMarkersOfParts(existingMap, existingMaps),
        )
      : {newMarkers: markers, duplicates: []};
    const addedMarkers = includesDuplicates ? markers : newMarkers;
    duplicateLists.push(duplicates);
    if (addedMarkers.length > 0) {
      targets.push({
        name: fields.name,
        purpose: fields.purpose,
        colour: fields.colour,
        mapId: existingMap?.id ?? null,
        existingMarkerCount: existingMap?.markers.length ?? 0,
        markers: addedMarkers,
      });
    }
  }
  const splitTargets = targets.flatMap(splitTarget);
  const plannedTargets = allowsSplit ? splitTargets : targets;
  return {
    targets: plannedTargets,
    duplicates: duplicateLists.flat(),
    violation: findViolation(plannedTargets, splitTargets, existingMaps.length),
  };
}

interface Assignment {
  fields: MapBookFields;
  existingMap: DestinationMap | undefined;
  markers: ImportedMarker[];
}

function assignMarkers(
  maps: readonly ImportedMap[],
  existingMaps: readonly DestinationMap[],
  destination: Destination,
): Assignment[] {
  const selectedMap = findSelectedMap(destination, existingMaps);
  if (selectedMap !== undefined) {
    return [
      {
        fields: selectedMap,
        existingMap: selectedMap,
        markers: maps.flatMap(map => map.markers),
      },
    ];
  }
  // Names are not unique, so each existing map takes at most one map of the file.
  let candidateMaps = destination.kind === 'matchingMaps' ? existingMaps : [];
  return maps.map(map => {
    const existingMap =
      candidateMaps.find(candidate => isEarlierImport(candidate, map)) ??
      candidateMaps.find(({name}) => name === map.name);
    candidateMaps = candidateMaps.filter(
      candidate => candidate !== existingMap,
    );
    return {fields: existingMap ?? map, existingMap, markers: map.markers};
  });
}

function isEarlierImport(
  existingMap: DestinationMap,
  {name, markers}: ImportedMap,
): boolean {
  return (
    name === existingMap.name &&
    partitionDuplicates(markers, existingMap.markers).duplicates.length > 0
  );
}

/** Checks the map count first, so that the user is not offered a split that cannot fit. */
function findViolation(
  targets: readonly ImportTarget[],
  splitTargets: readonly ImportTarget[],
  existingMapCount: number,
): LimitViolation | null {
  const newMapCount = splitTargets.filter(({mapId}) => mapId === null).length;
  const availableMapCount = MAX_MAP_BOOKS - existingMapCount;
  if (newMapCount > availableMapCount) {
    return {limitName: 'mapBooks', newMapCount, availableMapCount};
  }
  const target = targets.find(isOverLimit);
  return target
    ? {limitName: 'markers', target, splitTargetCount: splitTargets.length}
    : null;
}
