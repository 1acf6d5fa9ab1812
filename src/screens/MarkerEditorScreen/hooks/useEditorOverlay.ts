import {useState} from 'react';
import {Keyboard} from 'react-native';

export type OverlayName =
  | 'position'
  | 'icon'
  | 'imageSource'
  | 'cameraDenied'
  | 'cameraUnavailable'
  | 'allImages'
  | 'imageOrder';

interface EditorOverlayState {
  overlayName: OverlayName | null;
  openOverlay: (name: OverlayName) => void;
  closeOverlay: () => void;
}

export function useEditorOverlay(): EditorOverlayState {
  const [overlayName, setOverlayName] = useState<OverlayName | null>(null);

  function openOverlay(name: OverlayName) {
    Keyboard.dismiss();
    setOverlayName(name);
  }

  return {overlayName, openOverlay, closeOverlay: () => setOverlayName(null)};
}
