import {useSetAtom} from 'jotai';
import {useCallback} from 'react';

import {toastAtom} from '@/atoms/toast';

export function useShowToast(): (message: string) => void {
  const setToast = useSetAtom(toastAtom);
  return useCallback(message => setToast({message}), [setToast]);
}
