import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';

import {KeyboardAvoidingArea} from '@/components/KeyboardAvoidingArea';
import {Screen} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';
import {useOverlay} from '@/components/useOverlay';
import {useSlideTransition} from '@/components/useSlideTransition';

interface FullScreenDialogProps {
  title: string;
  /** Called for the bar's button and Android Back. */
  onDismiss: () => void;
  /** At the trailing edge of the bar. */
  barButton?: ReactNode;
  /** A sheet that covers this dialog. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** Open while mounted. Render it in a `Screen`'s `overlay`. */
export function FullScreenDialog({
  title,
  onDismiss,
  barButton,
  overlay,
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
      <Screen overlay={overlay}>
        <KeyboardAvoidingArea>
          <TopBar dismissKind="back" title={title} onDismiss={onDismiss}>
            {barButton}
          </TopBar>
          {children}
        </KeyboardAvoidingArea>
      </Screen>
    </Animated.View>
  );
}
