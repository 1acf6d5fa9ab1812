import {useSetAtom} from 'jotai';
import {useContext, useEffect} from 'react';

import {toastAtom} from '@/atoms/toast';

import {OverlayContext} from './OverlayContext';
import {useBackButton} from './useBackButton';

/**
 * Makes the calling component modal while it is mounted: Android Back calls
 * `onDismiss`, and screen readers skip the content of the enclosing `Screen`.
 */
export function useOverlay(onDismiss: () => void): void {
  const registerOverlay = useContext(OverlayContext);
  const setToast = useSetAtom(toastAtom);
  if (registerOverlay === null) {
    throw new Error("useOverlay must be rendered in a Screen's overlay prop");
  }

  useBackButton(onDismiss);
  useEffect(() => registerOverlay(), [registerOverlay]);
  // An earlier toast would cover the overlay's content.
  useEffect(() => setToast(null), [setToast]);
}
