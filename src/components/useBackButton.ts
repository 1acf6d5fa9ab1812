import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

import {IsCoveredContext} from './IsCoveredContext';

/** While the calling component is mounted and visible, Android Back calls `onPress` instead of navigating. */
export function useBackButton(onPress: () => void): void {
  const navigation = useContext(NavigationContext);
  const isCovered = useContext(IsCoveredContext);

  const handleBackPress = useEffectEvent(() => {
    const isBelowAnotherScreen = navigation?.isFocused() === false;
    if (isBelowAnotherScreen || isCovered) {
      return false;
    }
    onPress();
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);
}
