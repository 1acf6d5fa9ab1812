import {useSetAtom} from 'jotai';
import {useEffect, useEffectEvent, useRef} from 'react';

import {isRelockPendingAtom, lockIdAtom} from '@/atoms/lock';
import {type ClockReading, isRelockDue} from '@/models/lock';
import type {AppLifecycleState} from '@/services/AppLifecycleService';
import {useServices} from '@/services/ServicesContext';

/**
 * Covers the app as soon as it enters the background, because the system draws
 * the first frame of a return before JavaScript receives `active`.
 */
export function useRelock(isLockEnabled: boolean): void {
  const {appLifecycle, clock} = useServices();
  const setLockId = useSetAtom(lockIdAtom);
  const setIsRelockPending = useSetAtom(isRelockPendingAtom);
  const backgroundTimeRef = useRef<ClockReading | null>(null);

  const handleStateChange = useEffectEvent((state: AppLifecycleState) => {
    const currentTime = {
      wallTimeMs: clock.getCurrentDate().getTime(),
      monotonicTimeMs: clock.getMonotonicTimeMs(),
    };
    if (state === 'background') {
      backgroundTimeRef.current ??= currentTime;
      setIsRelockPending(isLockEnabled);
    } else if (state === 'active' && backgroundTimeRef.current !== null) {
      if (
        isLockEnabled &&
        isRelockDue(backgroundTimeRef.current, currentTime)
      ) {
        setLockId(lockId => lockId + 1);
      }
      backgroundTimeRef.current = null;
      setIsRelockPending(false);
    }
  });

  useEffect(
    () => appLifecycle.subscribe(state => handleStateChange(state)),
    [appLifecycle],
  );
}
