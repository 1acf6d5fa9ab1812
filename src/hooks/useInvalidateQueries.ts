import {type QueryKey, useQueryClient} from '@tanstack/react-query';

/**
 * The returned function does not wait for the refetch, so the `onSuccess` of a
 * `mutate` call can leave a screen before that screen's data changes.
 */
export function useInvalidateQueries(): (keys: QueryKey[]) => void {
  const queryClient = useQueryClient();
  return keys => {
    for (const queryKey of keys) {
      // A form that mounts later must not take its initial values from stale data.
      queryClient.removeQueries({
        queryKey,
        predicate: query => query.getObserversCount() === 0,
      });
      queryClient.invalidateQueries({queryKey});
    }
  };
}
