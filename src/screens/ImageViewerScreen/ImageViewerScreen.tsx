import {useState} from 'react';
import {View} from 'react-native';

import {LightStatusBar} from '@/components/LightStatusBar';
import {Screen} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';
import {useMarker} from '@/hooks/markers';
import type {RouteProps} from '@/routes/routes';

import {ImagePager} from './components/ImagePager';
import {ShareImageButton} from './components/ShareImageButton';

export function ImageViewerScreen({
  navigation,
  route,
}: RouteProps<'ImageViewer'>) {
  const {data: marker} = useMarker(route.params.markerId);
  const [imageId, setImageId] = useState(route.params.imageId);
  const images = marker?.images ?? [];
  const index = images.findIndex(({id}) => id === imageId);
  const image = images[index];

  return (
    <Screen className="bg-black">
      <LightStatusBar />
      {image && (
        <ImagePager
          images={images}
          index={index}
          onShowImage={setImageId}
          onClose={navigation.goBack}
        />
      )}
      <View className="absolute inset-x-0 top-0 bg-imageScrim">
        <TopBar
          dismissKind="close"
          color="white"
          title={image ? `${index + 1} of ${images.length}` : undefined}
          onDismiss={navigation.goBack}>
          {marker && image && (
            <ShareImageButton image={image} markerTitle={marker.title} />
          )}
        </TopBar>
      </View>
    </Screen>
  );
}
