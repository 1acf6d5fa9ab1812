import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

interface KeyboardAvoidingAreaProps {
  children: ReactNode;
}

/** Fills the screen above the keyboard. The children pad for the bottom safe area, which the keyboard covers. */
export function KeyboardAvoidingArea({children}: KeyboardAvoidingAreaProps) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.area}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({area: {flex: 1}});
