import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

interface BottomBarProps {
  children: ReactNode;
}

/** The fixed actions of a screen, including the bottom safe area. */
export function BottomBar({children}: BottomBarProps) {
  const insets = useSafeAreaInsets();

  return (
    <View
      style={{paddingBottom: insets.bottom}}
      className="border-t border-divider bg-surface">
      <View className="gap-2 px-5 py-3">{children}</View>
    </View>
  );
}
