import {
  type UseMutationResult,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import type {LocationResult} from '@/services/LocationService';
import {useServices} from '@/services/ServicesContext';

import {queryKeys} from './queryKeys';

/** Each call of `mutate` asks for the permission if necessary, then for a fresh position. */
export function useLocationRequest(): UseMutationResult<
  LocationResult,
  Error,
  void
> {
  const {location} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => location.getCurrentLocation(),
    onSuccess: result =>
      queryClient.setQueryData(queryKeys.knownLocation, result),
  });
}
