export interface ConnectivityService {
  /** True unless the phone is known to have no connection. */
  isOnline: () => boolean;
  /** Calls `listener` on each change, and returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}
