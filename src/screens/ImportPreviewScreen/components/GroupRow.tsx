import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Copy from 'lucide-react-native/icons/copy';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {IconTile} from '@/components/IconTile';

import type {PreviewGroup} from '../previewGroups';

const APPEARANCES = {
  duplicates: {
    glyph: Copy,
    tone: 'textSecondary',
    caption: 'You already have these',
  },
  skipped: {
    glyph: MapPinOff,
    tone: 'warning',
    caption: 'Can’t be made into markers',
  },
  adjusted: {
    glyph: PencilLine,
    tone: 'accent',
    caption: 'Added with small changes',
  },
  added: {
    glyph: Check,
    tone: 'success',
    caption: 'Importing never replaces anything',
  },
} as const;

interface GroupRowProps {
  group: PreviewGroup;
  isExpanded: boolean;
  onToggle: () => void;
}

export function GroupRow({group, isExpanded, onToggle}: GroupRowProps) {
  const {glyph, tone, caption} = APPEARANCES[group.name];

  return (
    <Pressable
      role="button"
      aria-label={group.title}
      aria-expanded={isExpanded}
      accessibilityHint={caption}
      onPress={() => onToggle()}
      className="min-h-16 flex-row items-center gap-3 border-t border-divider px-5 py-2.5 active:bg-fill">
      <IconTile glyph={glyph} size={36} tone={tone} />
      <View className="flex-1">
        <AppText variant="bodyStrong">{group.title}</AppText>
        <AppText variant="caption" color="textTertiary">
          {caption}
        </AppText>
      </View>
      <Icon
        glyph={isExpanded ? ChevronUp : ChevronDown}
        size={20}
        color="controlBorder"
      />
    </Pressable>
  );
}
