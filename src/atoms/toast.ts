import {atom} from 'jotai';

export interface Toast {
  message: string;
  /** `onPress` can run after the screen that showed the toast has unmounted. */
  action?: {label: string; onPress: () => void};
}

export const toastAtom = atom<Toast | null>(null);
