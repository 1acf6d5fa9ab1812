import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useThemeColors} from '@/theme/useThemeColors';

import {useFloatingActionsHeight} from './useFloatingActionsHeight';

const HEIGHT_ABOVE_BUTTONS = 24;

/** Fades a list out behind floating buttons, so that no text shows between them. */
export function BottomFade() {
  const {background} = useThemeColors();
  const height = useFloatingActionsHeight() + HEIGHT_ABOVE_BUTTONS;
  const gradientId = useId();

  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-x-0 bottom-0">
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.35} stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
