import {type UseQueryResult, useQuery} from '@tanstack/react-query';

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

import {useDatabase} from './DatabaseProvider';
import {type NotebookMutation, useNotebookMutation} from './notebook';
import {queryKeys} from './queryKeys';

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

export function useCreateMapBook(): NotebookMutation<MapBookFields, MapBook> {
  return useNotebookMutation(createMapBook, () => [queryKeys.aggregates]);
}

export function useUpdateMapBook(): NotebookMutation<{
  mapId: string;
  fields: MapBookFields;
}> {
  return useNotebookMutation(
    (notebook, {mapId, fields}) => updateMapBook(notebook, mapId, fields),
    ({mapId}) => [queryKeys.aggregates, queryKeys.mapBook(mapId)],
  );
}

export function useDeleteMapBook(): NotebookMutation<string> {
  return useNotebookMutation(deleteMapBook);
}
