import type {LineLayerSpecification, StyleSpecification} from 'maplibre-gl';

import type {Coordinate} from '@/models/coordinate';
import {ROUTE_CASING_WIDTH, ROUTE_LINE_WIDTH} from '@/services/MapCanvas';
import type {ThemeColors} from '@/theme/colors';

function createLineLayer(
  id: string,
  color: string,
  width: number,
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: 'route',
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {'line-color': color, 'line-width': width},
  };
}

export function addRouteLayers(
  style: StyleSpecification,
  routeCoordinates: readonly Coordinate[],
  colors: ThemeColors,
): StyleSpecification {
  const coordinates = routeCoordinates.map(({latitude, longitude}) => [
    longitude,
    latitude,
  ]);
  return {
    ...style,
    sources: {
      ...style.sources,
      route: {type: 'geojson', data: {type: 'LineString', coordinates}},
    },
    layers: [
      ...style.layers,
      createLineLayer('routeCasing', colors.surface, ROUTE_CASING_WIDTH),
      createLineLayer('routeLine', colors.accent, ROUTE_LINE_WIDTH),
    ],
  };
}
