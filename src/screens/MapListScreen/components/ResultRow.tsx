import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Icon} from '@/components/Icon';

interface ResultRowProps {
  illustration: ReactNode;
  accessibilityLabel: string;
  accessibilityHint?: string;
  onPress: () => void;
  children: ReactNode;
}

export function ResultRow({
  illustration,
  accessibilityLabel,
  accessibilityHint,
  onPress,
  children,
}: ResultRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      className="px-5 active:bg-fill">
      <View className="min-h-16 flex-row items-center gap-3 border-b border-divider py-2.5">
        {illustration}
        <View className="flex-1">{children}</View>
        <Icon glyph={ChevronRight} size={18} color="textTertiary" />
      </View>
    </Pressable>
  );
}
