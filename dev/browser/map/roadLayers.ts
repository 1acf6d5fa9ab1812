import type {LineLayerSpecification} from 'maplibre-gl';

import {interpolateByZoom, matchClass} from './expressions';
import type {MapPalette} from './mapPalette';

/** `widths` alternates zoom levels and pixels. */
const ROAD_TYPES = {
  railway: {
    classNames: ['major_rail'],
    minZoom: 11,
    widths: [11, 0.4, 18, 2.5],
  },
  service: {
    classNames: ['service', 'pedestrian'],
    minZoom: 13,
    widths: [13, 0.4, 18, 8],
  },
  street: {
    classNames: ['street', 'street_limited', 'link'],
    minZoom: 11,
    widths: [11, 0.3, 13, 1.6, 18, 24],
  },
  collector: {
    classNames: ['secondary', 'tertiary'],
    minZoom: 9,
    widths: [9, 0.4, 13, 3, 18, 32],
  },
  arterial: {
    classNames: ['primary'],
    minZoom: 8,
    widths: [8, 0.4, 13, 4, 18, 38],
  },
  ramp: {classNames: ['motorway_link'], minZoom: 12, widths: [12, 0.8, 18, 16]},
  motorway: {
    classNames: ['motorway', 'trunk'],
    minZoom: 8,
    widths: [8, 0.8, 13, 3.6, 18, 36],
  },
};

type RoadType = keyof typeof ROAD_TYPES;

function createRoadLayer(
  roadType: RoadType,
  color: string,
): LineLayerSpecification {
  const {classNames, minZoom, widths} = ROAD_TYPES[roadType];
  return {
    id: roadType,
    type: 'line',
    source: 'streets',
    'source-layer': 'road',
    minzoom: minZoom,
    filter: [
      'all',
      ['==', ['geometry-type'], 'LineString'],
      matchClass(...classNames),
    ],
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {'line-color': color, 'line-width': interpolateByZoom(...widths)},
  };
}

function createCasingLayer(
  roadType: RoadType,
  color: string,
  minZoom: number,
): LineLayerSpecification {
  return {
    ...createRoadLayer(roadType, color),
    id: `${roadType}Casing`,
    minzoom: minZoom,
    paint: {
      'line-color': color,
      'line-width': 0.7,
      'line-gap-width': interpolateByZoom(...ROAD_TYPES[roadType].widths),
    },
  };
}

export function createRoadLayers(
  palette: MapPalette,
): LineLayerSpecification[] {
  return [
    createRoadLayer('railway', palette.railway),
    createCasingLayer('street', palette.roadCasing, 14),
    createCasingLayer('collector', palette.roadCasing, 12.5),
    createCasingLayer('arterial', palette.roadCasing, 11),
    createRoadLayer('service', palette.road),
    createRoadLayer('street', palette.road),
    createRoadLayer('collector', palette.majorRoad),
    createRoadLayer('arterial', palette.majorRoad),
    createCasingLayer('ramp', palette.motorwayCasing, 13),
    createCasingLayer('motorway', palette.motorwayCasing, 9),
    createRoadLayer('ramp', palette.motorway),
    createRoadLayer('motorway', palette.motorway),
  ];
}

function createBridgeLayer(
  roadType: RoadType,
  color: string,
): LineLayerSpecification {
  return {
    ...createRoadLayer(roadType, color),
    id: `${roadType}Bridge`,
    minzoom: 12,
    filter: [
      'all',
      ['==', ['get', 'structure'], 'bridge'],
      matchClass(...ROAD_TYPES[roadType].classNames),
    ],
  };
}

/** Water is drawn over the roads, and these layers over the water. */
export function createBridgeLayers(
  palette: MapPalette,
): LineLayerSpecification[] {
  return [
    createBridgeLayer('street', palette.road),
    createBridgeLayer('collector', palette.majorRoad),
    createBridgeLayer('arterial', palette.majorRoad),
    createBridgeLayer('motorway', palette.motorway),
  ];
}
