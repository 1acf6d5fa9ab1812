import type {LucideIcon} from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Copy from 'lucide-react-native/icons/copy';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';

const KINDS = {
  link: {role: 'link', textColor: 'accent', trailingGlyph: ArrowUpRight},
  copy: {role: 'button', textColor: 'textPrimary', trailingGlyph: Copy},
} as const;

interface ContactRowProps {
  kind: keyof typeof KINDS;
  glyph: LucideIcon;
  /** Spoken before `text`. */
  actionLabel: string;
  text: string;
  onPress: () => void;
}

export function ContactRow({
  kind,
  glyph,
  actionLabel,
  text,
  onPress,
}: ContactRowProps) {
  const {role, textColor, trailingGlyph} = KINDS[kind];

  return (
    <Pressable
      role={role}
      aria-label={`${actionLabel} ${text}`}
      onPress={onPress}
      className="px-5 active:bg-fill">
      <View className="min-h-14 flex-row items-center gap-3 border-b border-divider py-3">
        <Icon glyph={glyph} size={20} color="textTertiary" />
        <AppText color={textColor} numberOfLines={3} className="flex-1">
          {text}
        </AppText>
        <Icon glyph={trailingGlyph} size={18} color="textTertiary" />
      </View>
    </Pressable>
  );
}
