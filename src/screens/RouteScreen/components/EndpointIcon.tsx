import {View} from 'react-native';

import {MarkerDisc} from '@/components/MarkerDisc';
import type {Marker} from '@/models/marker';

interface EndpointIconProps {
  /** Null for the device's location. */
  marker: Marker | null;
  size: number;
}

export function EndpointIcon({marker, size}: EndpointIconProps) {
  if (marker) {
    return (
      <MarkerDisc
        iconId={marker.iconId}
        color={marker.iconColour}
        size={size}
      />
    );
  }
  return (
    <View
      style={{width: size, height: size}}
      className="items-center justify-center rounded-full bg-accentSoft">
      <View className="h-4 w-4 rounded-full border-2 border-white bg-accent" />
    </View>
  );
}
