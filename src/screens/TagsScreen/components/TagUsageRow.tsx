import Pencil from 'lucide-react-native/icons/pencil';
import TagIcon from 'lucide-react-native/icons/tag';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {IconDisc} from '@/components/IconDisc';
import {formatCount} from '@/models/formatting';
import type {Tag} from '@/models/tag';

interface TagUsageRowProps {
  tag: Tag;
  onPress: () => void;
}

export function TagUsageRow({tag, onPress}: TagUsageRowProps) {
  const useCountText = formatCount(tag.useCount, 'marker');

  return (
    <Pressable
      role="button"
      aria-label={`${tag.displayName}, ${useCountText}`}
      accessibilityHint="Rename or merge"
      onPress={() => onPress()}
      className="px-5 active:bg-fill">
      <View className="min-h-14 flex-row items-center gap-3 border-b border-divider py-2">
        <IconDisc glyph={TagIcon} size={36} />
        <View className="flex-1">
          <AppText variant="bodyStrong">{tag.displayName}</AppText>
          <AppText variant="caption" color="textTertiary">
            {useCountText}
          </AppText>
        </View>
        <Icon glyph={Pencil} size={18} color="textTertiary" />
      </View>
    </Pressable>
  );
}
