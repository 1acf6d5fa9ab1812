import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import type {MarkerIconId} from '@/models/markerIcons';
import type {MapCanvasMarker} from '@/services/MapCanvas';
import {useThemeColors} from '@/theme/useThemeColors';

import {Icon} from './Icon';
import {MARKER_GLYPHS} from './markerGlyphs';

// The native map rasterizes a marker and clips it to its bounds, so each shape
// leaves room for its outline and draws no shadow outside it.
const DISC_SHAPE = {
  width: 44,
  height: 44,
  glyphSize: 16,
  path: 'M7 22a15 15 0 1 0 30 0a15 15 0 1 0 -30 0Z',
};
const SELECTED_SHAPE = {
  width: 50,
  height: 58,
  glyphSize: 22,
  path: 'M25 55L17.5 45.7A22 22 0 1 1 32.5 45.7Z',
};

interface MarkerPinProps {
  iconId: MarkerIconId;
  color: string;
  isSelected: boolean;
}

/** A marker as the map shows it. */
export function MarkerPin({iconId, color, isSelected}: MarkerPinProps) {
  const {black, white} = useThemeColors();
  const {width, height, glyphSize, path} = isSelected
    ? SELECTED_SHAPE
    : DISC_SHAPE;

  return (
    <View collapsable={false} style={{width, height}}>
      <Svg width={width} height={height}>
        <Path
          d={path}
          fill="none"
          stroke={black}
          strokeOpacity={0.12}
          strokeWidth={4.5}
          strokeLinejoin="round"
        />
        <Path
          d={path}
          fill={color}
          stroke={white}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View
        style={{width, height: width}}
        className="absolute items-center justify-center">
        <Icon glyph={MARKER_GLYPHS[iconId]} size={glyphSize} color="white" />
      </View>
    </View>
  );
}

/** The `renderMarker` prop of every map. */
export function renderMarkerPin(
  marker: MapCanvasMarker,
  isSelected: boolean,
): ReactElement {
  return (
    <MarkerPin
      iconId={marker.iconId}
      color={marker.iconColour}
      isSelected={isSelected}
    />
  );
}
