import {
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';

import {findMarker, listMarkers} from '@/database/markerRepository';
import {listTags} from '@/database/tagRepository';
import {createMarker, updateMarker} from '@/features/notebook/markers';
import type {Marker, MarkerWithImages} from '@/models/marker';
import type {MarkerFields} from '@/models/markerForm';
import type {Tag} from '@/models/tag';

import {useDatabase, useNotebook} from './DatabaseProvider';
import {queryKeys} from './queryKeys';
import {useInvalidateQueries} from './useInvalidateQueries';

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
export function useCreateMarker(): UseMutationResult<
  string,
  Error,
  {mapId: string; fields: MarkerFields}
> {
  const notebook = useNotebook();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: ({mapId, fields}) => createMarker(notebook, mapId, fields),
    onSuccess: (markerId, {mapId}) =>
      invalidateQueries(getAffectedQueryKeys(mapId, markerId)),
  });
}

/** The mutation resolves with the id of the marker's map. */
export function useUpdateMarker(): UseMutationResult<
  string,
  Error,
  {markerId: string; fields: MarkerFields}
> {
  const notebook = useNotebook();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: ({markerId, fields}) =>
      updateMarker(notebook, markerId, fields),
    onSuccess: (mapId, {markerId}) =>
      invalidateQueries(getAffectedQueryKeys(mapId, markerId)),
  });
}

function getAffectedQueryKeys(mapId: string, markerId: string): QueryKey[] {
  return [
    queryKeys.marker(markerId),
    queryKeys.mapBook(mapId),
    queryKeys.aggregates,
    queryKeys.markerDraft,
  ];
}
