import {
  type UseQueryResult,
  keepPreviousData,
  useQuery,
} from '@tanstack/react-query';
import pLimit from 'p-limit';
import {useState} from 'react';

import {searchNotebook} from '@/features/notebook/search';
import type {SearchResults} from '@/models/search';

import {useDatabase} from './DatabaseProvider';
import {queryKeys} from './queryKeys';

/**
 * Each `searchText` is a query of its own, so a late result cannot replace a
 * newer one. The previous results stay as placeholder data meanwhile.
 */
export function useNotebookSearch(
  searchText: string,
): UseQueryResult<SearchResults> {
  const database = useDatabase();
  const [enqueueSearch] = useState(() => pLimit(1));
  return useQuery({
    queryKey: queryKeys.search(searchText),
    queryFn: ({signal}) =>
      enqueueSearch(() => {
        // Fast typing must not queue a table scan for each superseded keystroke.
        if (signal.aborted) {
          throw new Error('The search was cancelled before it started');
        }
        return searchNotebook(database, searchText);
      }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
