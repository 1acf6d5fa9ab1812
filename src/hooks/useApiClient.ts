import {useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';

import {type ApiClient, createApiClient} from '@/api/createApiClient';
import {
  discardRejectedToken,
  readSessionToken,
} from '@/features/account/session';
import {useServices} from '@/services/ServicesContext';

import {useNotebook} from './DatabaseProvider';
import {queryKeys} from './queryKeys';

export function useApiClient(): ApiClient {
  const {configuration, secureStorage} = useServices();
  const notebook = useNotebook();
  const queryClient = useQueryClient();

  return useMemo(
    () =>
      createApiClient({
        baseUrl: configuration.apiBaseUrl,
        getToken: () => readSessionToken({notebook, secureStorage}),
        async onUnauthorized(token) {
          await discardRejectedToken(secureStorage, token);
          await queryClient.invalidateQueries({queryKey: queryKeys.session});
        },
      }),
    [configuration.apiBaseUrl, notebook, secureStorage, queryClient],
  );
}
