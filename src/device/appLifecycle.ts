import {AppState} from 'react-native';

import type {AppLifecycleService} from '@/services/AppLifecycleService';

export function createAppLifecycleService(): AppLifecycleService {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state => {
        if (
          state === 'active' ||
          state === 'inactive' ||
          state === 'background'
        ) {
          listener(state);
        }
      });
      return () => subscription.remove();
    },
  };
}
