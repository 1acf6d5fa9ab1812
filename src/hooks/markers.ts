import {
  type QueryKey,
  type UseQueryResult,
  useQuery,
} from '@tanstack/react-query';

import {findMarker, listMarkers} from '@/database/markerRepository';
import {listTags} from '@/database/tagRepository';
import {createMarker, updateMarker} from '@/features/notebook/markers';
import type {Marker, MarkerWithImages} from '@/models/marker';
import type {MarkerFields} from '@/models/markerForm';
import type {Tag} from '@/models/tag';

import {useDatabase} from './DatabaseProvider';
import {type NotebookMutation, useNotebookMutation} from './notebook';
import {queryKeys} from './queryKeys';

/** The markers of a map, newest first. */
export function useMarkers(mapId: string): UseQueryResult<Marker[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: queryKeys.markers(mapId),
    queryFn: () => listMarkers(database, mapId),
  });
}

export function useMarker(
  markerId: string,
): UseQueryResult<MarkerWithImages | null> {
  const database = useDatabase();
  return useQuery({
    queryKey: queryKeys.marker(markerId),
    queryFn: () => findMarker(database, markerId),
  });
}

/** The tags of all maps, most used first. */
export function useTags(): UseQueryResult<Tag[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: queryKeys.tags,
    queryFn: () => listTags(database),
  });
}

/** The mutation resolves with the new marker's id. */
export function useCreateMarker(): NotebookMutation<
  {mapId: string; fields: MarkerFields},
  string
> {
  return useNotebookMutation(
    (notebook, {mapId, fields}) => createMarker(notebook, mapId, fields),
    ({mapId}, markerId) => getAffectedQueryKeys(mapId, markerId),
  );
}

/** The mutation resolves with the id of the marker's map. */
export function useUpdateMarker(): NotebookMutation<
  {markerId: string; fields: MarkerFields},
  string
> {
  return useNotebookMutation(
    (notebook, {markerId, fields}) => updateMarker(notebook, markerId, fields),
    ({markerId}, mapId) => getAffectedQueryKeys(mapId, markerId),
  );
}

function getAffectedQueryKeys(mapId: string, markerId: string): QueryKey[] {
  return [
    queryKeys.marker(markerId),
    queryKeys.mapBook(mapId),
    queryKeys.aggregates,
    queryKeys.markerDraft,
  ];
}
