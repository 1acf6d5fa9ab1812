import {ActivityIndicator} from 'react-native';

import type {ColorToken} from '@/theme/colors';
import {useThemeColors} from '@/theme/useThemeColors';

interface SpinnerProps {
  color?: ColorToken;
  label?: string;
}

export function Spinner({color = 'accent', label = 'Loading'}: SpinnerProps) {
  const colors = useThemeColors();
  return <ActivityIndicator aria-label={label} color={colors[color]} />;
}
