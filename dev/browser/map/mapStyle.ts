import type {FillLayerSpecification, StyleSpecification} from 'maplibre-gl';

import {CHICAGO_OUTLINE, STREET_BOUNDS} from './chicagoOutline';
import {matchClass} from './expressions';
import {createLabelLayers} from './labelLayers';
import type {MapPalette} from './mapPalette';
import {createBridgeLayers, createRoadLayers} from './roadLayers';

function getTileUrls(sourceName: string): string[] {
  return [`${location.origin}/tiles/${sourceName}/{z}/{x}/{y}`];
}

const SOURCES: StyleSpecification['sources'] = {
  world: {type: 'vector', tiles: getTileUrls('world'), maxzoom: 8},
  grid: {type: 'vector', tiles: getTileUrls('grid')},
  streets: {
    type: 'vector',
    tiles: getTileUrls('streets'),
    bounds: STREET_BOUNDS,
    minzoom: 8,
    maxzoom: 13,
  },
  outline: {type: 'geojson', data: CHICAGO_OUTLINE, buffer: 512},
};

function createLanduseLayer(
  color: string,
  classNames: string[],
): FillLayerSpecification {
  return {
    id: classNames.join(),
    type: 'fill',
    source: 'streets',
    'source-layer': 'landuse',
    filter: matchClass(...classNames),
    paint: {'fill-color': color},
  };
}

/** Without a `glyphs` URL, MapLibre draws labels with the page's fonts. */
export function createMapStyle(palette: MapPalette): StyleSpecification {
  return {
    version: 8,
    sources: SOURCES,
    transition: {duration: 0},
    layers: [
      {
        id: 'ocean',
        type: 'background',
        paint: {'background-color': palette.water},
      },
      {
        id: 'land',
        type: 'fill',
        source: 'world',
        'source-layer': 'land',
        paint: {'fill-color': palette.land},
      },
      {
        id: 'grid',
        type: 'line',
        source: 'grid',
        'source-layer': 'grid',
        paint: {'line-color': palette.grid},
      },
      {
        id: 'border',
        type: 'line',
        source: 'world',
        'source-layer': 'border',
        paint: {'line-color': palette.border, 'line-width': 0.6},
      },
      {
        id: 'streetArea',
        type: 'fill',
        source: 'outline',
        minzoom: 8,
        filter: matchClass('streetArea'),
        paint: {'fill-color': palette.land},
      },
      createLanduseLayer(palette.campus, ['school', 'hospital']),
      createLanduseLayer(palette.park, [
        'park',
        'grass',
        'wood',
        'pitch',
        'cemetery',
      ]),
      createLanduseLayer(palette.sand, ['sand']),
      ...createRoadLayers(palette),
      // A blurred outline in the land color fades the streets out at their boundary.
      {
        id: 'streetAreaEdge',
        type: 'line',
        source: 'outline',
        minzoom: 8,
        filter: matchClass('streetArea'),
        paint: {
          'line-color': palette.land,
          'line-width': [
            'interpolate',
            ['exponential', 2],
            ['zoom'],
            8,
            28,
            11,
            224,
          ],
          'line-blur': [
            'interpolate',
            ['exponential', 2],
            ['zoom'],
            8,
            12,
            11,
            96,
          ],
        },
      },
      {
        id: 'lake',
        type: 'fill',
        source: 'outline',
        filter: matchClass('lake'),
        paint: {'fill-color': palette.water},
      },
      {
        id: 'water',
        type: 'fill',
        source: 'streets',
        'source-layer': 'water',
        paint: {'fill-color': palette.water},
      },
      ...createBridgeLayers(palette),
      ...createLabelLayers(palette),
    ],
  };
}
