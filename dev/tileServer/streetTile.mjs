import {VectorTile} from '@mapbox/vector-tile';
import {fromGeojsonVt} from '@maplibre/vt-pbf';
import {readFileSync, readdirSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {PbfReader} from 'pbf';

const require = createRequire(import.meta.url);

const SOURCE_DIRECTORY = path.join(
  path.dirname(require.resolve('@mapbox/mvt-fixtures/package.json')),
  'real-world/chicago',
);
const SOURCE_ZOOM = 13;
const TILE_EXTENT = 4096;
const POINT_GEOMETRY_TYPE = 1;
const LAYER_NAMES = [
  'landuse',
  'place_label',
  'poi_label',
  'road',
  'road_label',
  'water',
];

/** Reads the source tiles inside a tile, each with its column and row there. */
function readSourceTiles(x, y, tilesPerEdge) {
  return readdirSync(SOURCE_DIRECTORY).flatMap(fileName => {
    const [, sourceX, sourceY] = fileName.match(/\d+/g).map(Number);
    const column = sourceX - x * tilesPerEdge;
    const row = sourceY - y * tilesPerEdge;
    if ([column, row].some(index => index < 0 || index >= tilesPerEdge)) {
      return [];
    }
    const bytes = readFileSync(path.join(SOURCE_DIRECTORY, fileName));
    return {layers: new VectorTile(new PbfReader(bytes)).layers, column, row};
  });
}

function scaleFeatures({layers, column, row}, layerName, tilesPerEdge) {
  const layer = layers[layerName];
  return Array.from({length: layer?.length ?? 0}, (_, index) => {
    const feature = layer.feature(index);
    const rings = feature
      .loadGeometry()
      .map(ring =>
        ring.map(point => [
          Math.round((column * TILE_EXTENT + point.x) / tilesPerEdge),
          Math.round((row * TILE_EXTENT + point.y) / tilesPerEdge),
        ]),
      );
    return {
      type: feature.type,
      geometry: feature.type === POINT_GEOMETRY_TYPE ? rings.flat() : rings,
      tags: feature.properties,
    };
  });
}

/** The source has zoom 13 only, so a lower `zoom` merges the tiles that it covers. */
export function createStreetTile(zoom, x, y) {
  const tilesPerEdge = 2 ** (SOURCE_ZOOM - zoom);
  const sourceTiles = readSourceTiles(x, y, tilesPerEdge);
  const layers = LAYER_NAMES.map(layerName => [
    layerName,
    {
      features: sourceTiles.flatMap(sourceTile =>
        scaleFeatures(sourceTile, layerName, tilesPerEdge),
      ),
    },
  ]);
  return fromGeojsonVt(Object.fromEntries(layers), {
    version: 2,
    extent: TILE_EXTENT,
  });
}
