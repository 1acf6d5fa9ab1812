import {type ReactNode, createContext, useContext} from 'react';

export const SettingsOverlayContext = createContext<
  ((overlay: ReactNode) => void) | null
>(null);

interface SettingsOverlay {
  /** The element's props are fixed at this call, so it reads changing data through its own hooks. */
  showOverlay: (overlay: ReactNode) => void;
  closeOverlay: () => void;
}

/** Lets a row inside the scroll view open a sheet or dialog above the whole screen. */
export function useSettingsOverlay(): SettingsOverlay {
  const setOverlay = useContext(SettingsOverlayContext);
  if (setOverlay === null) {
    throw new Error('useSettingsOverlay requires a SettingsScreen');
  }
  return {showOverlay: setOverlay, closeOverlay: () => setOverlay(null)};
}
