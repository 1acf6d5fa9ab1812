import {type UseQueryResult, useQuery} from '@tanstack/react-query';

import {listDestinationMaps} from '@/database/destinationRepository';
import type {ImportSource} from '@/features/import/importSource';
import type {ParseOptions} from '@/features/import/parsing';
import {readImportSource} from '@/features/import/readImportSource';
import type {DestinationMap} from '@/models/destinationMap';
import {useServices} from '@/services/ServicesContext';

import {useDatabase} from './DatabaseProvider';
import {queryKeys} from './queryKeys';

export function useImportSource(
  documentPath: string,
  options: ParseOptions,
): UseQueryResult<ImportSource> {
  const services = useServices();
  return useQuery({
    queryKey: [...queryKeys.importFile(documentPath), options],
    queryFn: () => readImportSource(services, documentPath, options),
    staleTime: Infinity,
    // The result can take tens of megabytes.
    gcTime: 0,
  });
}

export function useDestinationMaps(): UseQueryResult<DestinationMap[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: queryKeys.importDestinations,
    queryFn: () => listDestinationMaps(database),
    // The next preview must not suggest a destination from stale rows.
    gcTime: 0,
  });
}
