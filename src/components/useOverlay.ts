import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

import {IsCoveredContext} from './IsCoveredContext';
import {OverlayContext} from './OverlayContext';

/**
 * Makes the calling component modal while it is mounted: Android Back calls
 * `onDismiss`, and screen readers skip the content of the enclosing `Screen`.
 */
export function useOverlay(onDismiss: () => void): void {
  const registerOverlay = useContext(OverlayContext);
  const navigation = useContext(NavigationContext);
  const isCovered = useContext(IsCoveredContext);
  if (registerOverlay === null) {
    throw new Error("useOverlay must be rendered in a Screen's overlay prop");
  }

  const handleBackPress = useEffectEvent(() => {
    const isBelowAnotherScreen = navigation?.isFocused() === false;
    if (isBelowAnotherScreen || isCovered) {
      return false;
    }
    onDismiss();
    return true;
  });

  useEffect(() => registerOverlay(), [registerOverlay]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);
}
