import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import type {ColorToken} from '@/theme/colors';
import {useThemeColors} from '@/theme/useThemeColors';

interface IconProps {
  glyph: LucideIcon;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({
  glyph: Glyph,
  size = 22,
  color = 'textPrimary',
}: IconProps) {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
