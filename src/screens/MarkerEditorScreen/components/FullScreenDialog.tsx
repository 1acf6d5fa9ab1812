import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

import {KeyboardAvoidingArea} from '@/components/KeyboardAvoidingArea';
import {TopBar} from '@/components/TopBar';
import {useOverlay} from '@/components/useOverlay';
import {useSlideTransition} from '@/components/useSlideTransition';

interface FullScreenDialogProps {
  title: string;
  /** Called for the bar's button and Android Back. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Open while mounted. Render it in a `Screen`'s `overlay`. */
export function FullScreenDialog({
  title,
  onDismiss,
  children,
}: FullScreenDialogProps) {
  const slideTransition = useSlideTransition();
  useOverlay(onDismiss);

  return (
    <Animated.View
      {...slideTransition}
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}>
      <View className="flex-1 bg-background">
        <KeyboardAvoidingArea>
          <TopBar dismissKind="back" title={title} onDismiss={onDismiss} />
          {children}
        </KeyboardAvoidingArea>
      </View>
    </Animated.View>
  );
}
