import clsx from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {Icon} from './Icon';

const MAX_GLYPH_SIZE = 32;

const FILL_CLASSES = {
  accent: 'bg-accentSoft',
  error: 'bg-errorSoft',
  success: 'bg-successSoft',
  textSecondary: 'bg-fill',
  warning: 'bg-warningSoft',
  white: 'bg-toast',
};

export interface IconTileProps {
  glyph: LucideIcon;
  /** The width and height of the fill. */
  size?: number;
  tone?: keyof typeof FILL_CLASSES;
  /** The tile's radius. */
  className?: string;
}

/** An icon on a tint of its color. */
export function IconTile({
  glyph,
  size = 40,
  tone = 'accent',
  className = 'rounded-lg',
}: IconTileProps) {
  return (
    <View
      style={{width: size, height: size}}
      className={clsx(
        'items-center justify-center',
        FILL_CLASSES[tone],
        className,
      )}>
      <Icon
        glyph={glyph}
        size={Math.min(size / 2, MAX_GLYPH_SIZE)}
        color={tone}
      />
    </View>
  );
}
