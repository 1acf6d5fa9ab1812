import X from 'lucide-react-native/icons/x';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {Spinner} from '@/components/Spinner';
import {Thumbnail} from '@/modals/Thumbnail';
import type {StoredImage} from '@/models/markerImage';

interface ImageGridTileProps {
  /** Null while the import is pending. */
  image: StoredImage | null;
  index: number;
  onRemove: (relativePath: string) => void;
}

export function ImageGridTile({image, index, onRemove}: ImageGridTileProps) {
  if (image === null) {
    return (
      <View className="aspect-square w-full items-center justify-center rounded-lg bg-fill">
        <Spinner label="Adding photo" />
      </View>
    );
  }
  return (
    <View>
      <Thumbnail
        relativePath={image.relativePath}
        isCompact
        className="aspect-square w-full"
      />
      {index === 0 && (
        <View className="absolute bottom-1.5 left-1.5 rounded-md bg-imageScrim px-1.5 py-0.5">
          <AppText variant="badge" color="white" maxFontSizeMultiplier={1.3}>
            Cover
          </AppText>
        </View>
      )}
      <Pressable
        role="button"
        aria-label={`Remove photo ${index + 1}`}
        onPress={() => onRemove(image.relativePath)}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1.5 active:opacity-60">
        <View className="h-6 w-6 items-center justify-center rounded-full bg-imageScrim">
          <Icon glyph={X} size={14} color="white" />
        </View>
      </Pressable>
    </View>
  );
}
