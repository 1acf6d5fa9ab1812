import {useEffect, useReducer} from 'react';

import {useServices} from '@/services/ServicesContext';

import {useOnForeground} from './useOnForeground';

const REFRESH_INTERVAL_MS = 60_000;

/** Re-renders the caller often enough to keep a relative time correct. */
export function useCurrentDate(): Date {
  const {clock} = useServices();
  const [, requestRender] = useReducer((count: number) => count + 1, 0);

  useOnForeground(requestRender);
  useEffect(() => {
    const timer = setInterval(requestRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return clock.getCurrentDate();
}
