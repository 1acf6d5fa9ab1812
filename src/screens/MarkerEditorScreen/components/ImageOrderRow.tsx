import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {
  type AccessibilityActionEvent,
  AccessibilityInfo,
  Pressable,
  View,
} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';

import {AppText} from '@/components/AppText';
import {Badge} from '@/components/Badge';
import {Icon} from '@/components/Icon';
import {Thumbnail} from '@/modals/Thumbnail';
import type {StoredImage} from '@/models/markerImage';

const DRAG_DELAY_MS = 200;

interface ImageOrderRowProps {
  image: StoredImage;
  index: number;
  imageCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function ImageOrderRow({
  image,
  index,
  imageCount,
  onMove,
}: ImageOrderRowProps) {
  const startDrag = useReorderableDrag();
  const moves = [
    {name: 'moveUp', label: 'Move up', toIndex: index - 1},
    {name: 'moveDown', label: 'Move down', toIndex: index + 1},
  ].filter(({toIndex}) => toIndex >= 0 && toIndex < imageCount);

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    const move = moves.find(({name}) => name === nativeEvent.actionName);
    if (move) {
      onMove(index, move.toIndex);
      AccessibilityInfo.announceForAccessibility(
        `Moved to position ${move.toIndex + 1}`,
      );
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={`Photo ${index + 1} of ${imageCount}`}
      accessibilityActions={moves.map(({name, label}) => ({name, label}))}
      onAccessibilityAction={handleAccessibilityAction}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
      className="bg-background px-5 active:bg-fill">
      <View className="min-h-[72px] flex-row items-center gap-3 border-b border-divider">
        <Thumbnail
          relativePath={image.relativePath}
          isCompact
          className="h-14 w-14"
        />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <AppText variant="bodyStrong">Photo {index + 1}</AppText>
          {index === 0 && <Badge label="Cover" isAccented />}
        </View>
        <Icon glyph={GripVertical} color="textTertiary" />
      </View>
    </Pressable>
  );
}
