import clsx from 'clsx';
import {type ReactNode, useCallback, useState} from 'react';
import {View} from 'react-native';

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

  const registerOverlay = useCallback(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, []);

  return (
    <View className={clsx('flex-1 overflow-hidden', className)}>
      <View aria-hidden={overlayCount > 0} className="flex-1">
        {children}
      </View>
      <OverlayContext value={registerOverlay}>{overlay}</OverlayContext>
    </View>
  );
}
