import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';

interface SelectionCheckProps {
  isSelected: boolean;
}

/** Decorative: the row around it is the checkbox. */
export function SelectionCheck({isSelected}: SelectionCheckProps) {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-full border-[1.5px]',
        isSelected
          ? 'border-accent bg-accent'
          : 'border-controlBorder bg-transparent',
      )}>
      {isSelected && <Icon glyph={Check} size={16} color="onAccent" />}
    </View>
  );
}
