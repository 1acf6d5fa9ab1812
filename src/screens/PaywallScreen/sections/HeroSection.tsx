import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {MapTileFan} from '@/components/MapTileFan';

interface HeroSectionProps {
  isCompact: boolean;
}

export function HeroSection({isCompact}: HeroSectionProps) {
  return (
    <View className="items-center px-5 pb-5">
      {!isCompact && <MapTileFan />}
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
