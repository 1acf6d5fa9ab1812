import {useRef} from 'react';
import {View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';

import type {MarkerImage} from '@/models/markerImage';

import {FullImage} from './FullImage';

const CLOSE_PULL_DISTANCE = 100;
const PAGING_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface ImagePagerProps {
  images: MarkerImage[];
  index: number;
  onShowImage: (imageId: string) => void;
  onClose: () => void;
}

export function ImagePager({
  images,
  index,
  onShowImage,
  onClose,
}: ImagePagerProps) {
  const galleryRef = useRef<GalleryRefType>(null);
  const isClosing = useSharedValue(false);

  function reportIndex(nextIndex: number) {
    const image = images[nextIndex];
    if (image) {
      onShowImage(image.id);
    }
  }

  // After the release, Gallery keeps calling this on each frame of its return animation.
  function closeAfterPull({translateY, released}: VerticalPullOptions) {
    'worklet';
    if (released && translateY > CLOSE_PULL_DISTANCE && !isClosing.get()) {
      isClosing.set(true);
      scheduleOnRN(onClose);
    }
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Photo"
      aria-valuetext={`${index + 1} of ${images.length}`}
      accessibilityActions={PAGING_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        galleryRef.current?.setIndex(
          nativeEvent.actionName === 'increment' ? index + 1 : index - 1,
        )
      }
      className="flex-1">
      <Gallery
        ref={galleryRef}
        data={images}
        keyExtractor={image => image.id}
        renderItem={image => <FullImage image={image} />}
        initialIndex={index}
        windowSize={3}
        gap={16}
        tapOnEdgeToItem={false}
        onIndexChange={reportIndex}
        onVerticalPull={closeAfterPull}
      />
    </View>
  );
}
