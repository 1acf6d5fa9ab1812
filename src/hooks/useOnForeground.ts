import {useEffect, useEffectEvent} from 'react';

import {useServices} from '@/services/ServicesContext';

/** Calls `listener` each time the app becomes active again. */
export function useOnForeground(listener: () => void): void {
  const {appLifecycle} = useServices();
  const notifyListener = useEffectEvent(listener);

  useEffect(
    () =>
      appLifecycle.subscribe(state => {
        if (state === 'active') {
          notifyListener();
        }
      }),
    [appLifecycle],
  );
}
