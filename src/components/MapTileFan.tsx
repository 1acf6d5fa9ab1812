import {View} from 'react-native';

import type {MarkerIconId} from '@/models/markerIcons';
import {PALETTE_HEX} from '@/models/palette';
import {FLOATING_SHADOW} from '@/theme/shadows';

import {MapTile} from './MapTile';
import {MarkerPin} from './MarkerPin';

/** An illustration of three overlapping maps. */
export function MapTileFan() {
  return (
    <View aria-hidden className="h-36 w-[272px] items-center">
      <View className="absolute left-0 top-7 -rotate-12">
        <PinnedTile iconId="coffee" color={PALETTE_HEX.orange} size={88} />
      </View>
      <View className="absolute right-0 top-7 rotate-12">
        <PinnedTile iconId="mountain" color={PALETTE_HEX.green} size={88} />
      </View>
      <PinnedTile iconId="star" color={PALETTE_HEX.blue} size={104} />
    </View>
  );
}

interface PinnedTileProps {
  iconId: MarkerIconId;
  color: string;
  size: number;
}

function PinnedTile({iconId, color, size}: PinnedTileProps) {
  return (
    <View
      style={FLOATING_SHADOW}
      className="items-center justify-center rounded-xl border border-floatingBorder bg-surface p-[3px]">
      <MapTile color={color} coordinates={undefined} size={size} />
      <View className="absolute">
        <MarkerPin iconId={iconId} color={color} isSelected />
      </View>
    </View>
  );
}
