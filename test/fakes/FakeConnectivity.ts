import type {ConnectivityService} from '@/services/ConnectivityService';

export interface FakeConnectivity extends ConnectivityService {
  /** Call it inside `act` while the app is rendered. */
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<() => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener());
    },
  };
}
