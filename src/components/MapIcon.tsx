import MapGlyph from 'lucide-react-native/icons/map';
import {View} from 'react-native';

import {MapTile} from './MapTile';

interface MapIconProps {
  color: string;
  size: number;
}

/** The tile of a map whose markers are not loaded. */
export function MapIcon({color, size}: MapIconProps) {
  return (
    <View aria-hidden className="items-center justify-center">
      <MapTile color={color} coordinates={undefined} size={size} />
      <View className="absolute">
        <MapGlyph size={size / 2} color={color} />
      </View>
    </View>
  );
}
