import clsx from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {Icon} from './Icon';

const FILL_CLASSES = {
  accent: 'bg-accentSoft',
  error: 'bg-errorSoft',
  success: 'bg-successSoft',
  warning: 'bg-warningSoft',
  white: 'bg-toast',
};

interface IconDiscProps {
  glyph: LucideIcon;
  tone?: keyof typeof FILL_CLASSES;
}

export function IconDisc({glyph, tone = 'accent'}: IconDiscProps) {
  return (
    <View
      className={clsx(
        'h-[72px] w-[72px] items-center justify-center rounded-full',
        FILL_CLASSES[tone],
      )}>
      <Icon glyph={glyph} size={32} color={tone} />
    </View>
  );
}
