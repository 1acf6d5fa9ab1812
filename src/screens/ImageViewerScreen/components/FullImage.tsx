import ImageOff from 'lucide-react-native/icons/image-off';
import {Image, View, useWindowDimensions} from 'react-native';
import {fitContainer} from 'react-native-zoom-toolkit';
import {match} from 'ts-pattern';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {Spinner} from '@/components/Spinner';
import {useFullImageSource} from '@/hooks/images';
import type {MarkerImage} from '@/models/markerImage';

interface FullImageProps {
  image: MarkerImage;
}

export function FullImage({image}: FullImageProps) {
  const source = useFullImageSource(image.relativePath);
  const size = fitContainer(image.width / image.height, useWindowDimensions());

  return (
    <View style={size} className="items-center justify-center gap-2">
      {match(source)
        .with({status: 'loading'}, () => <Spinner color="white" />)
        .with({status: 'ready'}, ({uri}) => (
          <Image accessibilityIgnoresInvertColors source={{uri}} style={size} />
        ))
        .with({status: 'unavailable'}, () => (
          <>
            <Icon glyph={ImageOff} size={32} color="white" />
            <AppText color="white">Photo unavailable</AppText>
          </>
        ))
        .exhaustive()}
    </View>
  );
}
