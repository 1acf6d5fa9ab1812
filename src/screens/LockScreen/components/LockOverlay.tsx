import {Fragment, type PropsWithChildren} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {FullWindowOverlay} from 'react-native-screens';

import {ThemedStatusBar} from '@/components/ThemedStatusBar';

// On iOS, pickers and the share sheet are presented above the root view.
const WindowOverlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** An opaque layer above everything that the app draws. */
export function LockOverlay({children}: PropsWithChildren) {
  return (
    <WindowOverlay>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <ThemedStatusBar />
        <View className="flex-1 bg-background">{children}</View>
      </GestureHandlerRootView>
    </WindowOverlay>
  );
}
