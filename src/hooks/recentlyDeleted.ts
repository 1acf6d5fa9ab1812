import {type UseQueryResult, useQuery} from '@tanstack/react-query';

import {
  type MarkerRestoration,
  loadRecentlyDeleted,
  purgeAllDeletedItems,
  purgeDeletedItems,
  restoreMapBook,
  restoreMarkers,
} from '@/features/notebook/recentlyDeleted';
import type {DeletedItem} from '@/models/deletedItem';

import {useNotebook} from './DatabaseProvider';
import {type NotebookMutation, useNotebookMutation} from './notebook';
import {queryKeys} from './queryKeys';

/** The latest deletion is first. */
export function useRecentlyDeleted(): UseQueryResult<DeletedItem[]> {
  const notebook = useNotebook();
  return useQuery({
    queryKey: queryKeys.recentlyDeleted,
    queryFn: () => loadRecentlyDeleted(notebook),
    // Items expire without a mutation, so no list outlives its screen.
    gcTime: 0,
  });
}

export function useRestoreMapBook(): NotebookMutation<string> {
  return useNotebookMutation(restoreMapBook);
}

export function useRestoreMarkers(): NotebookMutation<MarkerRestoration> {
  return useNotebookMutation(restoreMarkers);
}

export function usePurgeDeletedItem(): NotebookMutation<string> {
  return useNotebookMutation((notebook, itemId) =>
    purgeDeletedItems(notebook, [itemId]),
  );
}

export function usePurgeAllDeletedItems(): NotebookMutation<void> {
  return useNotebookMutation(purgeAllDeletedItems);
}
