import {View} from 'react-native';

import type {MarkerIconId} from '@/models/markerIcons';

import {Icon} from './Icon';
import {MARKER_GLYPHS} from './markerGlyphs';

interface MarkerDiscProps {
  iconId: MarkerIconId;
  color: string;
  size: number;
}

/** A marker's disc as lists and headers show it. */
export function MarkerDisc({iconId, color, size}: MarkerDiscProps) {
  return (
    <View
      style={{width: size, height: size, backgroundColor: color}}
      className="items-center justify-center rounded-full">
      <Icon
        glyph={MARKER_GLYPHS[iconId]}
        size={Math.round(size * 0.55)}
        color="white"
      />
    </View>
  );
}
