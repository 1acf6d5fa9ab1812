import {useMemo} from 'react';
import {Polyline} from 'react-native-maps';

import type {Coordinate} from '@/models/coordinate';
import {ROUTE_CASING_WIDTH, ROUTE_LINE_WIDTH} from '@/services/MapCanvas';
import {useThemeColors} from '@/theme/useThemeColors';

interface GoogleMapRouteProps {
  coordinates: readonly Coordinate[];
}

export function GoogleMapRoute({coordinates}: GoogleMapRouteProps) {
  const colors = useThemeColors();
  const mutableCoordinates = useMemo(() => [...coordinates], [coordinates]);
  const strokes = [
    {color: colors.surface, width: ROUTE_CASING_WIDTH},
    {color: colors.accent, width: ROUTE_LINE_WIDTH},
  ];

  return strokes.map(({color, width}, zIndex) => (
    <Polyline
      key={zIndex}
      coordinates={mutableCoordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      zIndex={zIndex}
    />
  ));
}
