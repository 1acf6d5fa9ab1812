import {atom} from 'jotai';

/** Identifies the current lock. The app launches locked, and each relock increments it. */
export const lockIdAtom = atom(1);

const unlockedLockIdAtom = atom(0);

/** Takes the lockId at which the check began, so that a check that outlasts a relock has no effect. */
export const unlockAtom = atom(null, (get, set, lockId: number) => {
  if (lockId === get(lockIdAtom)) {
    set(unlockedLockIdAtom, lockId);
  }
});

export const isUnlockRequiredAtom = atom(
  get => get(unlockedLockIdAtom) !== get(lockIdAtom),
);

/** True in the background while the lock is enabled: the next foreground decides whether to relock. */
export const isRelockPendingAtom = atom(false);

export const isLockedAtom = atom(
  get => get(isUnlockRequiredAtom) || get(isRelockPendingAtom),
);
