import {useColorScheme} from 'react-native';

import {DARK_COLORS, LIGHT_COLORS, type ThemeColors} from './colors';

/** For props that take a color value. Elsewhere use a class, such as `bg-surface`. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
