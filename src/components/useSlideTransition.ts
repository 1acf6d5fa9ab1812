import type {ComponentProps} from 'react';
import type Animated from 'react-native-reanimated';
import {
  FadeIn,
  FadeOut,
  ReduceMotion,
  SlideInDown,
  SlideOutDown,
  useReducedMotion,
} from 'react-native-reanimated';

export const TRANSITION_DURATION_MS = 240;

type Transition = Pick<
  ComponentProps<typeof Animated.View>,
  'entering' | 'exiting'
>;

export const FADE_TRANSITION: Transition = {
  entering: FadeIn.duration(TRANSITION_DURATION_MS).reduceMotion(
    ReduceMotion.Never,
  ),
  exiting: FadeOut.duration(TRANSITION_DURATION_MS).reduceMotion(
    ReduceMotion.Never,
  ),
};

const SLIDE_TRANSITION: Transition = {
  entering: SlideInDown.duration(TRANSITION_DURATION_MS),
  exiting: SlideOutDown.duration(TRANSITION_DURATION_MS),
};

/** Props for an `Animated.View` that slides up from the bottom, or fades under Reduce Motion. */
export function useSlideTransition(): Transition {
  return useReducedMotion() ? FADE_TRANSITION : SLIDE_TRANSITION;
}
