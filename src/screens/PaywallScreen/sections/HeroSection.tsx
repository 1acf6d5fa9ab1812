import {View, useWindowDimensions} from 'react-native';

import {AppText} from '@/components/AppText';
import {MapTileFan} from '@/components/MapTileFan';

/** On a shorter screen, the illustration would push the price out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 740;

export function HeroSection() {
  const {height} = useWindowDimensions();

  return (
    <View className="items-center px-5 pb-5">
      {height >= MIN_HEIGHT_FOR_ILLUSTRATION && <MapTileFan />}
      <AppText
        role="heading"
        variant="title"
        color="white"
        className="text-center">
        Take your maps anywhere
      </AppText>
    </View>
  );
}
