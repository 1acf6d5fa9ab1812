import {useAtomValue} from 'jotai';

import {isLockedAtom} from '@/atoms/lock';

/** True while the lock hides the app, which includes any time in the background with the lock enabled. */
export function useIsLocked(): boolean {
  return useAtomValue(isLockedAtom);
}
