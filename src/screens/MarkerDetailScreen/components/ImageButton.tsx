import {useNavigation} from '@react-navigation/native';
import {Pressable} from 'react-native';

import {type ImageSource, ImageTile} from '@/components/ImageTile';
import type {MarkerImage} from '@/models/markerImage';

interface ImageButtonProps {
  image: MarkerImage;
  source: ImageSource;
  label: string;
  /** The image's size. */
  className: string;
}

/** Opens `image` in the viewer. */
export function ImageButton({
  image,
  source,
  label,
  className,
}: ImageButtonProps) {
  const navigation = useNavigation();

  return (
    <Pressable
      role="button"
      aria-label={
        source.status === 'unavailable' ? `${label}, unavailable` : label
      }
      onPress={() =>
        navigation.navigate('ImageViewer', {
          markerId: image.markerId,
          imageId: image.id,
        })
      }
      className="active:opacity-80">
      <ImageTile source={source} className={className} />
    </Pressable>
  );
}
