import {type UseQueryResult, useQuery} from '@tanstack/react-query';

import {getNotebookCounts} from '@/database/notebookRepository';
import type {NotebookCounts} from '@/models/notebookContents';

import {useDatabase} from './DatabaseProvider';
import {queryKeys} from './queryKeys';
import {useInvalidateQueries} from './useInvalidateQueries';

export function useNotebookCounts(): UseQueryResult<NotebookCounts> {
  const database = useDatabase();
  return useQuery({
    queryKey: queryKeys.notebookCounts,
    queryFn: () => getNotebookCounts(database),
  });
}

/** Returns the function to call after a write that can affect any map. */
export function useRefreshNotebook(): () => void {
  const invalidateQueries = useInvalidateQueries();
  // Deleting a map can clear `lastMapId`.
  return () => invalidateQueries([queryKeys.notebook, queryKeys.preferences]);
}
