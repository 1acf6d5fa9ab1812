import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';

/**
 * Returns the first fresh record of `query`, or null until there is one. Later
 * results are ignored, so that a refetch never unmounts a form with its input.
 */
export function useInitialData<Data>({
  data,
  isFetching,
  isSuccess,
}: UseQueryResult<Data | null>): Data | null {
  const [initialData, setInitialData] = useState<Data | null>(null);

  if (initialData === null && isSuccess && !isFetching && data !== null) {
    setInitialData(data);
  }
  return initialData;
}
