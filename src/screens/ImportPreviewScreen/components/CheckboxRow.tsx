import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({label, isChecked, onChange}: CheckboxRowProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="mx-5 mb-2 min-h-12 flex-row items-center gap-3 rounded-xl bg-fill px-3.5 py-2 active:bg-divider">
      <View
        className={clsx(
          'h-[22px] w-[22px] items-center justify-center rounded-md border',
          isChecked
            ? 'border-accent bg-accent'
            : 'border-controlBorder bg-surface',
        )}>
        {isChecked && <Icon glyph={Check} size={16} color="onAccent" />}
      </View>
      <AppText className="flex-1">{label}</AppText>
    </Pressable>
  );
}
