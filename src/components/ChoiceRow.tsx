import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {AppText} from './AppText';
import {Icon} from './Icon';

interface ChoiceRowProps {
  illustration: ReactNode;
  label: string;
  caption: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** One option of a radio group in a sheet. */
export function ChoiceRow({
  illustration,
  label,
  caption,
  isSelected,
  onSelect,
}: ChoiceRowProps) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={caption}
      onPress={() => onSelect()}
      className={clsx(
        'min-h-16 flex-row items-center gap-3 rounded-xl border px-3.5 py-2 active:opacity-70',
        isSelected
          ? 'border-accent bg-accentSoft'
          : 'border-divider bg-surface',
      )}>
      {illustration}
      <View className="flex-1">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {label}
        </AppText>
        <AppText variant="caption" color="textTertiary">
          {caption}
        </AppText>
      </View>
      {isSelected && <Icon glyph={Check} size={20} color="accent" />}
    </Pressable>
  );
}
