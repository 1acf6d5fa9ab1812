import {type UseQueryResult, useQuery} from '@tanstack/react-query';

import {findMarkerDraft} from '@/database/markerDraftRepository';
import {
  clearMarkerDraft,
  saveMarkerDraft,
} from '@/features/notebook/markerDraft';
import type {MarkerDraft} from '@/models/markerDraft';

import {useDatabase} from './DatabaseProvider';
import {type NotebookMutation, useNotebookMutation} from './notebook';
import {queryKeys} from './queryKeys';

export function useMarkerDraft(): UseQueryResult<MarkerDraft | null> {
  const database = useDatabase();
  return useQuery({
    queryKey: queryKeys.markerDraft,
    queryFn: () => findMarkerDraft(database),
  });
}

export function useSaveMarkerDraft(): NotebookMutation<MarkerDraft> {
  return useNotebookMutation(saveMarkerDraft, () => [queryKeys.markerDraft]);
}

export function useClearMarkerDraft(): NotebookMutation<void> {
  return useNotebookMutation(clearMarkerDraft, () => [queryKeys.markerDraft]);
}
