import type {AppLifecycleService} from '@/services/AppLifecycleService';

import {
  getSettings,
  subscribeToSettings,
  updateSettings,
} from '../settingsStore';

/** Returns at once: only the clocks advance by `durationMs`. */
export function runInBackground(durationMs: number): void {
  updateSettings({lifecycleState: 'background'});
  updateSettings({
    clockOffsetMs: getSettings().clockOffsetMs + durationMs,
    lifecycleState: 'active',
  });
}

export function createFakeAppLifecycleService(): AppLifecycleService {
  return {
    subscribe(listener) {
      let previousState = getSettings().lifecycleState;
      return subscribeToSettings(() => {
        const {lifecycleState} = getSettings();
        if (lifecycleState !== previousState) {
          previousState = lifecycleState;
          listener(lifecycleState);
        }
      });
    },
  };
}
