import type {StyleSpecification} from 'maplibre-gl';
import {useMemo} from 'react';
import {useColorScheme} from 'react-native';

import type {Coordinate} from '@/models/coordinate';
import type {MapType} from '@/models/preferences';
import {useThemeColors} from '@/theme/useThemeColors';

import {
  DARK_MAP_PALETTE,
  LIGHT_MAP_PALETTE,
  SATELLITE_MAP_PALETTE,
  TERRAIN_MAP_PALETTE,
} from './mapPalette';
import {createMapStyle} from './mapStyle';
import {addRouteLayers} from './routeLayers';

export function useMapStyle(
  mapType: MapType,
  routeCoordinates: readonly Coordinate[] | undefined,
): StyleSpecification {
  const colors = useThemeColors();
  const isDark = useColorScheme() === 'dark';
  const palette = {
    standard: isDark ? DARK_MAP_PALETTE : LIGHT_MAP_PALETTE,
    satellite: SATELLITE_MAP_PALETTE,
    terrain: TERRAIN_MAP_PALETTE,
  }[mapType];

  return useMemo(() => {
    const style = createMapStyle(palette);
    return routeCoordinates
      ? addRouteLayers(style, routeCoordinates, colors)
      : style;
  }, [palette, routeCoordinates, colors]);
}
