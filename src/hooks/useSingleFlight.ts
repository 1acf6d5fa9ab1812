import {useRef} from 'react';

/** Ignores calls while `task` is pending. A second tap can arrive before the render that disables its button. */
export function useSingleFlight<Args extends unknown[]>(
  task: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  const isPendingRef = useRef(false);

  return async (...args) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    try {
      await task(...args);
    } finally {
      isPendingRef.current = false;
    }
  };
}
