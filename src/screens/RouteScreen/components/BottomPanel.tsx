import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FLOATING_SHADOW} from '@/theme/shadows';

interface BottomPanelProps {
  /** The height includes the bottom safe area. */
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

export function BottomPanel({onHeightChange, children}: BottomPanelProps) {
  const insets = useSafeAreaInsets();

  return (
    <View
      role="region"
      aria-label="Route details"
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[FLOATING_SHADOW, {paddingBottom: insets.bottom}]}
      className="-mx-px max-h-[50%] rounded-t-sheet border border-b-0 border-floatingBorder bg-surface">
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="px-5 pb-3 pt-5">
        {children}
      </ScrollView>
    </View>
  );
}
