import {useSetAtom} from 'jotai';
import {useCallback} from 'react';

import {type Toast, toastAtom} from '@/atoms/toast';

export function useShowToast(): (
  message: string,
  action?: Toast['action'],
) => void {
  const setToast = useSetAtom(toastAtom);
  return useCallback(
    (message, action) => setToast({message, action}),
    [setToast],
  );
}
