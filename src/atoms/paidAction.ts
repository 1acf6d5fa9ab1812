import {atom} from 'jotai';

/** The action that led to the paywall, which resumes it after a purchase. */
export const pendingPaidActionAtom = atom<{run: () => void} | null>(null);
