import {useEffect, useReducer} from 'react';

import {useServices} from '@/services/ServicesContext';

const REFRESH_INTERVAL_MS = 250;

/** Counts down to `deadlineMs` on the monotonic clock, and stops at 0. */
export function useSecondsRemaining(deadlineMs: number): number {
  const {clock} = useServices();
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  const secondsRemaining = Math.max(
    Math.ceil((deadlineMs - clock.getMonotonicTimeMs()) / 1000),
    0,
  );
  const isRunning = secondsRemaining > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(requestRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return secondsRemaining;
}
