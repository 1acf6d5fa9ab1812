import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {TopBar} from './TopBar';

interface PanelLayoutProps {
  footer?: ReactNode;
  /** Adds a top bar with a close button. */
  onClose?: () => void;
  children: ReactNode;
}

/** Keeps a full-screen `StatusPanel` and its footer inside the safe area. */
export function PanelLayout({footer, onClose, children}: PanelLayoutProps) {
  const insets = useSafeAreaInsets();

  return (
    <View style={{paddingBottom: insets.bottom}} className="flex-1">
      {onClose ? (
        <TopBar dismissKind="close" onDismiss={onClose} />
      ) : (
        <View style={{height: insets.top}} />
      )}
      {children}
      <View className="px-5 pb-5">{footer}</View>
    </View>
  );
}
