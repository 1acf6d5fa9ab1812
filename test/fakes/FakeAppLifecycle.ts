import type {
  AppLifecycleService,
  AppLifecycleState,
} from '@/services/AppLifecycleService';

export interface FakeAppLifecycle extends AppLifecycleService {
  /** Call it inside `act` while the app is rendered. */
  setState(state: AppLifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<(state: AppLifecycleState) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState: state => listeners.forEach(listener => listener(state)),
  };
}
