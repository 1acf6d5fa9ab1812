import {useRef} from 'react';

/** Ignores calls while `task` is pending. A second tap can arrive before the render that disables its button. */
export function useSingleFlight(
  task: () => Promise<void>,
): () => Promise<void> {
  const isPendingRef = useRef(false);

  return async () => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    try {
      await task();
    } finally {
      isPendingRef.current = false;
    }
  };
}
