import {atom} from 'jotai';

export interface Toast {
  message: string;
}

export const toastAtom = atom<Toast | null>(null);
