import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';

import {
  getPreferences,
  updatePreferencesRow,
} from '@/database/preferencesRepository';
import type {Preferences} from '@/models/preferences';

import {useDatabase} from './DatabaseProvider';
import {queryKeys} from './queryKeys';
import {useInvalidateQueries} from './useInvalidateQueries';

export function usePreferences(): UseQueryResult<Preferences> {
  const database = useDatabase();
  return useQuery({
    queryKey: queryKeys.preferences,
    queryFn: () => getPreferences(database),
  });
}

export function useUpdatePreferences(): UseMutationResult<
  void,
  Error,
  Partial<Preferences>
> {
  const database = useDatabase();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: changes =>
      database.runTransaction(transaction =>
        updatePreferencesRow(transaction, changes),
      ),
    onSuccess: () => invalidateQueries([queryKeys.preferences]),
  });
}
