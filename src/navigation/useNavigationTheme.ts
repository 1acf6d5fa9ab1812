import {DarkTheme, DefaultTheme, type Theme} from '@react-navigation/native';
import {useColorScheme} from 'react-native';

import {DARK_COLORS, LIGHT_COLORS} from '@/theme/colors';

const LIGHT_THEME: Theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: LIGHT_COLORS.background},
};

const DARK_THEME: Theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: DARK_COLORS.background},
};

/** The navigator paints this background during transitions. */
export function useNavigationTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
