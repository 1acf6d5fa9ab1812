import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

import type {RouteProps} from '@/routes/routes';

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
  const navigation = useNavigation<RouteProps<'MarkerEditor'>['navigation']>();
  const [overlayName, setOverlayName] = useState<OverlayName | null>(null);

  // The iOS back swipe would close the whole editor from under the overlay.
  useEffect(() => {
    navigation.setOptions({gestureEnabled: overlayName === null});
  }, [navigation, overlayName]);

  function openOverlay(name: OverlayName) {
    Keyboard.dismiss();
    setOverlayName(name);
  }

  return {overlayName, openOverlay, closeOverlay: () => setOverlayName(null)};
}
