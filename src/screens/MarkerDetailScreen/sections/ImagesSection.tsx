import {FlatList, View} from 'react-native';

import {MapPreview} from '@/components/MapPreview';
import {useFullImageSource, useThumbnailSource} from '@/hooks/images';
import {useIsOnline} from '@/hooks/useIsOnline';
import type {MarkerWithImages} from '@/models/marker';
import type {MarkerImage} from '@/models/markerImage';

import {ImageButton} from '../components/ImageButton';

interface ImagesSectionProps {
  marker: MarkerWithImages;
}

export function ImagesSection({marker}: ImagesSectionProps) {
  const isOnline = useIsOnline();
  const {images} = marker;
  const [firstImage] = images;

  if (firstImage === undefined) {
    return (
      <MapPreview marker={marker} isOnline={isOnline} className="mx-5 h-40" />
    );
  }
  if (images.length === 1) {
    return <SingleImage image={firstImage} />;
  }
  return (
    <FlatList
      horizontal
      data={images}
      keyExtractor={image => image.id}
      renderItem={({item: image, index}) => (
        <StripImage
          image={image}
          label={`Photo ${index + 1} of ${images.length}`}
        />
      )}
      initialNumToRender={4}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="gap-2 px-5"
    />
  );
}

function SingleImage({image}: {image: MarkerImage}) {
  const source = useFullImageSource(image.relativePath);
  return (
    <View className="px-5">
      <ImageButton
        image={image}
        source={source}
        label="Photo"
        className="h-[200px]"
      />
    </View>
  );
}

function StripImage({image, label}: {image: MarkerImage; label: string}) {
  const source = useThumbnailSource(image.relativePath);
  return (
    <ImageButton
      image={image}
      source={source}
      label={label}
      className="h-[200px] w-[200px]"
    />
  );
}
