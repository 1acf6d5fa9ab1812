import type {GeoJSONSourceSpecification} from 'maplibre-gl';

const [WEST, SOUTH, EAST, NORTH] = [-87.8027, 41.7714, -87.5831, 41.9676];

export const STREET_BOUNDS: [number, number, number, number] = [
  WEST,
  SOUTH,
  EAST,
  NORTH,
];

const STREET_AREA = [
  [WEST, SOUTH],
  [EAST, SOUTH],
  [EAST, NORTH],
  [WEST, NORTH],
  [WEST, SOUTH],
];

// world-atlas has no lakes. This approximate shore continues the water of the
// street tiles, clockwise from their north-east corner.
// prettier-ignore
const LAKE_MICHIGAN = [
  [-87.59, 41.96], [-87.625, 41.96], [-87.63, NORTH], [-87.642, NORTH], [-87.648, 41.978],
  [-87.654, 41.99], [-87.657, 42.005], [-87.669, 42.035], [-87.671, 42.06], [-87.73, 42.115],
  [-87.8, 42.21], [-87.835, 42.3], [-87.8, 42.45], [-87.815, 42.62], [-87.76, 42.78],
  [-87.84, 42.89], [-87.895, 43.03], [-87.87, 43.08], [-87.91, 43.24], [-87.79, 43.52],
  [-87.7, 43.72], [-87.73, 43.9], [-87.65, 44.1], [-87.51, 44.2], [-87.53, 44.38],
  [-87.32, 44.79], [-87.06, 45.1], [-86.98, 45.29], [-87.22, 45.16], [-87.42, 44.89],
  [-87.72, 44.7], [-87.99, 44.54], [-87.84, 44.9], [-87.6, 45.1], [-87.3, 45.46],
  [-87.02, 45.8], [-86.62, 45.64], [-86.26, 45.94], [-85.7, 45.97], [-85.42, 46.1],
  [-84.78, 45.86], [-84.8, 45.74], [-85.1, 45.57], [-84.98, 45.38], [-85.37, 45.27],
  [-85.53, 44.77], [-85.6, 45.19], [-85.8, 44.97], [-86.07, 44.88], [-86.25, 44.68],
  [-86.28, 44.35], [-86.51, 44.05], [-86.43, 43.8], [-86.54, 43.63], [-86.33, 43.21],
  [-86.21, 42.88], [-86.23, 42.55], [-86.35, 42.27], [-86.5, 42.1], [-86.62, 41.9],
  [-86.82, 41.76], [-87.1, 41.65], [-87.3, 41.62], [-87.42, 41.66], [-87.52, 41.71],
  [-87.54, 41.755], [-87.566, 41.772], [-87.578, 41.79], [-87.579, 41.802], [EAST, 41.807],
  [-87.59, 41.83], [-87.59, 41.96],
];

export const CHICAGO_OUTLINE: GeoJSONSourceSpecification['data'] = {
  type: 'FeatureCollection',
  features: [
    {
      type: 'Feature',
      properties: {class: 'streetArea'},
      geometry: {type: 'Polygon', coordinates: [STREET_AREA]},
    },
    {
      type: 'Feature',
      properties: {class: 'lake'},
      geometry: {type: 'Polygon', coordinates: [LAKE_MICHIGAN]},
    },
    {
      type: 'Feature',
      properties: {class: 'lakeLabel', name: 'Lake Michigan'},
      geometry: {type: 'Point', coordinates: [-87.57, 41.93]},
    },
    {
      type: 'Feature',
      properties: {class: 'cityLabel', name: 'Chicago'},
      geometry: {type: 'Point', coordinates: [-87.65, 41.878]},
    },
  ],
};
