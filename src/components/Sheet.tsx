import type {ReactNode} from 'react';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {AppText} from './AppText';
import {KeyboardAvoidingArea} from './KeyboardAvoidingArea';
import {useOverlay} from './useOverlay';
import {FADE_TRANSITION, useSlideTransition} from './useSlideTransition';

const MIN_SWIPE_POINTS = 80;
const MIN_SWIPE_POINTS_PER_SECOND = 800;

interface SheetProps {
  title: string;
  /** Called for the scrim, a downward swipe and Android Back. */
  onDismiss: () => void;
  titleAccessory?: ReactNode;
  /** Stays visible while the content scrolls or the keyboard is open. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while mounted. Render it in a `Screen`'s `overlay`. */
export function Sheet({
  title,
  onDismiss,
  titleAccessory,
  footer,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const slideTransition = useSlideTransition();
  const dragOffset = useSharedValue(0);
  useOverlay(onDismiss);

  const dragGesture = usePanGesture({
    onUpdate: event => {
      dragOffset.set(Math.max(event.translationY, 0));
    },
    onDeactivate: event => {
      if (
        event.translationY > MIN_SWIPE_POINTS ||
        event.velocityY > MIN_SWIPE_POINTS_PER_SECOND
      ) {
        scheduleOnRN(onDismiss);
      }
      // onDismiss may keep the sheet open, for example to ask about unsaved input.
      dragOffset.set(withTiming(0));
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateY: dragOffset.get()}],
  }));

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      className="absolute inset-0">
      <KeyboardAvoidingArea>
        <Animated.View {...FADE_TRANSITION} style={StyleSheet.absoluteFill}>
          <Pressable
            role="button"
            aria-label="Close sheet"
            onPress={() => onDismiss()}
            className="flex-1 bg-scrim"
          />
        </Animated.View>
        <View
          style={{minHeight: insets.top + 12}}
          className="pointer-events-none grow"
        />
        <Animated.View style={[styles.shrinkable, dragStyle]}>
          {/* The slide fixes its end position when it starts, so the keyboard must move only its parent. */}
          <Animated.View {...slideTransition} style={styles.shrinkable}>
            <View
              style={{paddingBottom: insets.bottom}}
              className="max-h-[700px] shrink rounded-t-sheet bg-surface">
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="px-5 pb-3 pt-2">
                  <View className="mb-4 h-1 w-9 self-center rounded-full bg-divider" />
                  <View className="flex-row items-center gap-3">
                    {titleAccessory}
                    <AppText
                      role="heading"
                      variant="title"
                      numberOfLines={4}
                      className="flex-1">
                      {title}
                    </AppText>
                  </View>
                </View>
              </GestureDetector>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerClassName="gap-4 px-5 pb-3">
                {children}
              </ScrollView>
              {footer && <View className="gap-2 px-5 py-3">{footer}</View>}
            </View>
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingArea>
    </View>
  );
}

const styles = StyleSheet.create({shrinkable: {flexShrink: 1}});
