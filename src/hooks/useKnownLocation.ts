import {useQuery} from '@tanstack/react-query';

import type {Coordinate} from '@/models/coordinate';
import {useServices} from '@/services/ServicesContext';

import {queryKeys} from './queryKeys';
import {useOnForeground} from './useOnForeground';

const REFRESH_INTERVAL_MS = 60_000;

/**
 * The latest fix, or null without one. It never prompts and can be a minute
 * old; `useLocationRequest` gives a position that is fit to save.
 */
export function useKnownLocation(): Coordinate | null {
  const {location} = useServices();
  const {
    data: result,
    isSuccess,
    refetch,
  } = useQuery({
    queryKey: queryKeys.knownLocation,
    queryFn: async () =>
      (await location.getPermission()) === 'granted'
        ? location.getCurrentLocation()
        : null,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
    // Without an observer nothing refreshes the fix, so it must not be kept.
    gcTime: 0,
  });
  useOnForeground(() => refetch({cancelRefetch: false}));

  return isSuccess && result?.status === 'found' ? result.coordinate : null;
}
