import {QueryClient} from '@tanstack/react-query';

import {queryKeys} from './queryKeys';

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    // The default networkMode would pause local reads and writes while offline.
    defaultOptions: {
      queries: {networkMode: 'always', retry: false},
      mutations: {networkMode: 'always'},
    },
  });
  // Rows change only through mutations, which invalidate the affected queries.
  queryClient.setQueryDefaults(queryKeys.database, {staleTime: Infinity});
  return queryClient;
}
