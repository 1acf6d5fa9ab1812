import {QueryClientProvider} from '@tanstack/react-query';
import {renderHook} from '@testing-library/react-native';
import type {PropsWithChildren} from 'react';

import {DatabaseProvider} from '@/hooks/DatabaseProvider';
import {createQueryClient} from '@/hooks/createQueryClient';
import type {Services} from '@/services/Services';
import {ServicesContext} from '@/services/ServicesContext';

/** Returns a `wrapper` with the providers that the data hooks need. */
export function createDataProviders(services: Services) {
  const queryClient = createQueryClient();
  return function DataProviders({children}: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <DatabaseProvider>{children}</DatabaseProvider>
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}

export function renderDataHook<Result>(
  services: Services,
  useHook: () => Result,
) {
  return renderHook(useHook, {wrapper: createDataProviders(services)});
}
