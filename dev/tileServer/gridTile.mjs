import {fromGeojsonVt} from '@maplibre/vt-pbf';

const TILE_EXTENT = 4096;
const CELLS_PER_EDGE = 16;
const LINE_GEOMETRY_TYPE = 2;

/** The same grid at every address, so that it has one density at all zoom levels. */
export function createGridTile() {
  const offsets = Array.from(
    {length: CELLS_PER_EDGE + 1},
    (_, index) => (index * TILE_EXTENT) / CELLS_PER_EDGE,
  );
  const edges = [0, TILE_EXTENT];
  const geometry = offsets.flatMap(offset => [
    edges.map(edge => [offset, edge]),
    edges.map(edge => [edge, offset]),
  ]);
  return fromGeojsonVt(
    {grid: {features: [{type: LINE_GEOMETRY_TYPE, geometry, tags: {}}]}},
    {version: 2, extent: TILE_EXTENT},
  );
}
