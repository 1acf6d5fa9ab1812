import type {SymbolLayerSpecification} from 'maplibre-gl';

import {interpolateByZoom, matchClass} from './expressions';
import type {MapPalette} from './mapPalette';

type LabelLayer = Omit<SymbolLayerSpecification, 'type' | 'paint'> & {
  color: keyof MapPalette;
  haloColor?: keyof MapPalette;
};

/** Where two labels collide, the later layer's label is shown. */
const LABEL_LAYERS: LabelLayer[] = [
  {
    id: 'streetLabel',
    color: 'roadLabel',
    source: 'streets',
    'source-layer': 'road_label',
    minzoom: 13.5,
    filter: matchClass('street'),
    layout: {
      'symbol-placement': 'line',
      'text-size': interpolateByZoom(13, 9.5, 18, 13),
    },
  },
  {
    id: 'majorRoadLabel',
    color: 'roadLabel',
    source: 'streets',
    'source-layer': 'road_label',
    minzoom: 12,
    filter: matchClass('motorway', 'trunk', 'primary', 'secondary', 'tertiary'),
    layout: {
      'symbol-placement': 'line',
      'text-size': interpolateByZoom(12, 9.5, 18, 14),
      'text-padding': 10,
    },
  },
  {
    id: 'parkLabel',
    color: 'parkLabel',
    source: 'streets',
    'source-layer': 'poi_label',
    minzoom: 12.5,
    filter: ['==', ['get', 'maki'], 'park'],
    layout: {'text-size': 11},
  },
  {
    id: 'districtLabel',
    color: 'districtLabel',
    source: 'streets',
    'source-layer': 'place_label',
    minzoom: 10.5,
    maxzoom: 15,
    filter: [
      'in',
      ['get', 'type'],
      ['literal', ['neighbourhood', 'town', 'village']],
    ],
    layout: {
      'text-font': ['PretendardStd-SemiBold'],
      'text-size': interpolateByZoom(11, 9.5, 15, 12),
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.08,
      'text-padding': 20,
      'symbol-sort-key': ['get', 'localrank'],
    },
  },
  {
    id: 'lakeLabel',
    color: 'waterLabel',
    haloColor: 'water',
    source: 'outline',
    minzoom: 9,
    filter: matchClass('lakeLabel'),
    layout: {'text-size': 13, 'text-letter-spacing': 0.06},
  },
  {
    id: 'cityLabel',
    color: 'cityLabel',
    source: 'outline',
    minzoom: 4,
    maxzoom: 10.5,
    filter: matchClass('cityLabel'),
    layout: {
      'text-font': ['PretendardStd-SemiBold'],
      'text-size': interpolateByZoom(4, 12, 10, 18),
    },
  },
  {
    id: 'countryLabel',
    color: 'districtLabel',
    source: 'world',
    'source-layer': 'country_label',
    maxzoom: 8,
    // Each zoom level admits countries of a quarter of the area, in square degrees.
    filter: ['>', ['get', 'area'], ['/', 200, ['^', 4, ['zoom']]]],
    layout: {
      'text-size': interpolateByZoom(0, 10, 6, 15),
      'text-padding': 8,
      'symbol-sort-key': ['-', ['get', 'area']],
    },
  },
];

export function createLabelLayers(
  palette: MapPalette,
): SymbolLayerSpecification[] {
  return LABEL_LAYERS.map(({color, haloColor = 'land', layout, ...layer}) => ({
    ...layer,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['PretendardStd-Medium'],
      'text-max-width': 7,
      ...layout,
    },
    paint: {
      'text-color': palette[color],
      'text-halo-color': palette[haloColor],
      'text-halo-width': 1.2,
    },
  }));
}
