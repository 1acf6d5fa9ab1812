/**
 * iOS reports `inactive` under Face ID and in the app switcher. Android never
 * does, and reports `background` also under pickers and permission dialogs.
 */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycleService {
  /** Calls `listener` on each change, and returns the unsubscribe function. */
  subscribe: (listener: (state: AppLifecycleState) => void) => () => void;
}
