import type {LucideIcon} from 'lucide-react-native';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import type {LabeledAction} from '@/components/LabeledAction';

interface FormatRowProps extends LabeledAction {
  glyph: LucideIcon;
  caption: string;
}

export function FormatRow({glyph, label, caption, onPress}: FormatRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={caption}
      onPress={() => onPress()}
      className="flex-row items-center gap-3.5 rounded-xl bg-fill px-4 py-3.5 active:bg-divider">
      <Icon glyph={glyph} size={24} color="accent" />
      <View className="flex-1">
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </Pressable>
  );
}
