import clsx from 'clsx';
import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {formatCount} from '@/models/formatting';
import {MIN_PASSCODE_LENGTH} from '@/models/lock';

const REJECTION_DURATION_MS = 400;
const SHAKE_AMPLITUDE = 14;
const SHAKE_CYCLE_COUNT = 3;

interface PasscodeDotsProps {
  digitCount: number;
  isInvalid: boolean;
  /** Each increment shakes the dots, or fades them under Reduce Motion. */
  rejectionCount: number;
}

export function PasscodeDots({
  digitCount,
  isInvalid,
  rejectionCount,
}: PasscodeDotsProps) {
  const isMotionReduced = useReducedMotion();
  const intensity = useSharedValue(0);

  useEffect(() => {
    if (rejectionCount > 0) {
      intensity.set(
        withSequence(
          ReduceMotion.Never,
          withTiming(1, {duration: 0}),
          withTiming(0, {duration: REJECTION_DURATION_MS}),
        ),
      );
    }
  }, [rejectionCount, intensity]);

  const rejectionStyle = useAnimatedStyle(() => {
    if (isMotionReduced) {
      return {opacity: 1 - intensity.get()};
    }
    const angle = intensity.get() * SHAKE_CYCLE_COUNT * 2 * Math.PI;
    const translateX = Math.sin(angle) * intensity.get() * SHAKE_AMPLITUDE;
    return {transform: [{translateX}]};
  });
  const emptyDotClass = isInvalid ? 'border-error' : 'border-controlBorder';

  return (
    <Animated.View style={rejectionStyle}>
      <View
        accessible
        role="img"
        aria-label={`${formatCount(digitCount, 'digit')} entered`}
        className="flex-row gap-[18px]">
        {Array.from(
          {length: Math.max(digitCount, MIN_PASSCODE_LENGTH)},
          (_, index) => (
            <View
              key={index}
              className={clsx(
                'h-3.5 w-3.5 rounded-full border-2',
                index < digitCount ? 'border-accent bg-accent' : emptyDotClass,
              )}
            />
          ),
        )}
      </View>
    </Animated.View>
  );
}
