import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';

import {countMapBookImages} from '@/database/imageRepository';
import {findMapBook, listMapBooks} from '@/database/mapBookRepository';
import {listMarkerCoordinates} from '@/database/markerRepository';
import {
  createMapBook,
  deleteMapBook,
  updateMapBook,
} from '@/features/notebook/mapBooks';
import type {Coordinate} from '@/models/coordinate';
import type {MapBook, MapBookSummary} from '@/models/mapBook';
import type {MapBookFields} from '@/models/mapBookForm';

import {useDatabase, useNotebook} from './DatabaseProvider';
import {type NotebookMutation, useNotebookMutation} from './notebook';
import {queryKeys} from './queryKeys';
import {useInvalidateQueries} from './useInvalidateQueries';

/** Every map, most recently updated first. */
export function useMapBooks(): UseQueryResult<MapBookSummary[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: queryKeys.mapBooks,
    queryFn: () => listMapBooks(database),
  });
}

export function useMapBook(
  mapId: string,
): UseQueryResult<MapBookSummary | null> {
  const database = useDatabase();
  return useQuery({
    queryKey: queryKeys.mapBook(mapId),
    queryFn: () => findMapBook(database, mapId),
  });
}

export function useMapBookImageCount(mapId: string): UseQueryResult<number> {
  const database = useDatabase();
  return useQuery({
    queryKey: queryKeys.imageCount(mapId),
    queryFn: () => countMapBookImages(database, mapId),
  });
}

export function useMarkerCoordinates(
  mapId: string,
): UseQueryResult<Coordinate[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: queryKeys.markerCoordinates(mapId),
    queryFn: () => listMarkerCoordinates(database, mapId),
  });
}

export function useCreateMapBook(): UseMutationResult<
  MapBook,
  Error,
  MapBookFields
> {
  const notebook = useNotebook();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: fields => createMapBook(notebook, fields),
    onSuccess: () => invalidateQueries([queryKeys.aggregates]),
  });
}

export function useUpdateMapBook(): UseMutationResult<
  void,
  Error,
  {mapId: string; fields: MapBookFields}
> {
  const notebook = useNotebook();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: ({mapId, fields}) => updateMapBook(notebook, mapId, fields),
    onSuccess: (_result, {mapId}) =>
      invalidateQueries([queryKeys.aggregates, queryKeys.mapBook(mapId)]),
  });
}

export function useDeleteMapBook(): NotebookMutation<string> {
  return useNotebookMutation(deleteMapBook);
}
