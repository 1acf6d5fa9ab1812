import {NavigationContext} from '@react-navigation/native';
import clsx from 'clsx';
import {useSetAtom} from 'jotai';
import {
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {View} from 'react-native';

import {toastAtom} from '@/atoms/toast';

import {OverlayContext} from './OverlayContext';

interface ScreenProps {
  children: ReactNode;
  /** Sheets and other modal views. They cover the whole screen. */
  overlay?: ReactNode;
  className?: string;
}

export function Screen({
  children,
  overlay,
  className = 'bg-background',
}: ScreenProps) {
  const [overlayCount, setOverlayCount] = useState(0);
  const navigation = useContext(NavigationContext);
  const isInOverlay = useContext(OverlayContext) !== null;
  const setToast = useSetAtom(toastAtom);
  const hasOverlay = overlayCount > 0;

  const registerOverlay = useCallback(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, []);

  // A toast from before the overlay would cover its content.
  useEffect(() => {
    if (hasOverlay) {
      setToast(null);
    }
  }, [hasOverlay, setToast]);

  // The iOS back swipe would remove the screen with its overlay's input or running task.
  useEffect(() => {
    if (hasOverlay && !isInOverlay) {
      navigation?.setOptions({gestureEnabled: false});
      return () => navigation?.setOptions({gestureEnabled: true});
    }
  }, [hasOverlay, isInOverlay, navigation]);

  return (
    <View className={clsx('flex-1 overflow-hidden', className)}>
      <View
        // A flattened view would reparent its children whenever aria-hidden changes, which reloads an Android map.
        collapsable={false}
        aria-hidden={hasOverlay}
        className="flex-1">
        {children}
      </View>
      <OverlayContext value={registerOverlay}>{overlay}</OverlayContext>
    </View>
  );
}
