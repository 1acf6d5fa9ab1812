import {type UseMutationResult, useMutation} from '@tanstack/react-query';

import type {LocationResult} from '@/services/LocationService';
import {useServices} from '@/services/ServicesContext';

/** Each call of `mutate` asks for the permission if necessary, then for a fresh position. */
export function useLocationRequest(): UseMutationResult<
  LocationResult,
  Error,
  void
> {
  const {location} = useServices();
  return useMutation({mutationFn: () => location.getCurrentLocation()});
}
