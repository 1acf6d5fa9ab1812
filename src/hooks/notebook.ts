import {
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';

import {getNotebookCounts} from '@/database/notebookRepository';
import type {Notebook} from '@/features/notebook/notebook';
import type {NotebookCounts} from '@/models/notebookContents';

import {useDatabase, useNotebook} from './DatabaseProvider';
import {queryKeys} from './queryKeys';
import {useInvalidateQueries} from './useInvalidateQueries';

/** Includes the preferences, because deleting a map can clear `lastMapId`. */
const NOTEBOOK_QUERY_KEYS = [queryKeys.notebook, queryKeys.preferences];

export type NotebookMutation<Variables, Result = void> = UseMutationResult<
  Result,
  Error,
  Variables
>;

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
  return () => invalidateQueries(NOTEBOOK_QUERY_KEYS);
}

/** Runs `write`, and then refreshes the affected queries: by default, all of the notebook's. */
export function useNotebookMutation<Variables, Result>(
  write: (notebook: Notebook, variables: Variables) => Promise<Result>,
  getAffectedKeys: (variables: Variables, result: Result) => QueryKey[] = () =>
    NOTEBOOK_QUERY_KEYS,
): NotebookMutation<Variables, Result> {
  const notebook = useNotebook();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: variables => write(notebook, variables),
    onSuccess: (result, variables) =>
      invalidateQueries(getAffectedKeys(variables, result)),
  });
}
