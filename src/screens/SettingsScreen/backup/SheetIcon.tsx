import clsx from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';

const FILL_CLASSES = {
  accent: 'bg-accentSoft',
  error: 'bg-errorSoft',
  warning: 'bg-warningSoft',
};

interface SheetIconProps {
  glyph: LucideIcon;
  tone?: keyof typeof FILL_CLASSES;
}

export function SheetIcon({glyph, tone = 'accent'}: SheetIconProps) {
  return (
    <View
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        FILL_CLASSES[tone],
      )}>
      <Icon glyph={glyph} color={tone} />
    </View>
  );
}
