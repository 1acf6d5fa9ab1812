import {type UseMutationResult, useMutation} from '@tanstack/react-query';

import {
  type CoordinateInput,
  parseCoordinateInput,
} from '@/models/coordinateInput';
import {useServices} from '@/services/ServicesContext';

/** Each call of `mutate` reads a position from the clipboard. */
export function usePositionPaste(): UseMutationResult<
  CoordinateInput,
  Error,
  void
> {
  const {clipboard} = useServices();
  return useMutation({
    mutationFn: async () => parseCoordinateInput(await clipboard.readText()),
  });
}
