import {atom} from 'jotai';

/** Shared by all maps, so that the "Location is off" banner is dismissed once a launch. */
export const isLocationNoticeDismissedAtom = atom(false);
