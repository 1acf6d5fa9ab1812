import {useContext, useEffect} from 'react';

import {OverlayContext} from './OverlayContext';
import {useBackButton} from './useBackButton';

/**
 * Makes the calling component modal while it is mounted: Android Back calls
 * `onDismiss`, and screen readers skip the content of the enclosing `Screen`.
 */
export function useOverlay(onDismiss: () => void): void {
  const registerOverlay = useContext(OverlayContext);
  if (registerOverlay === null) {
    throw new Error("useOverlay must be rendered in a Screen's overlay prop");
  }

  useBackButton(onDismiss);
  useEffect(() => registerOverlay(), [registerOverlay]);
}
