import {GeoJSONVT} from '@maplibre/geojson-vt';
import {fromGeojsonVt} from '@maplibre/vt-pbf';
import {createRequire} from 'node:module';
import topojson from 'topojson-client';

const require = createRequire(import.meta.url);

let tileIndex;

/** world-atlas is spherical: a line jumps by 360 degrees at the antimeridian. */
function unwrapLongitudes(positions) {
  let previousLongitude = positions[0][0];
  return positions.map(([longitude, latitude]) => {
    previousLongitude =
      longitude + 360 * Math.round((previousLongitude - longitude) / 360);
    return [previousLongitude, latitude];
  });
}

/** A ring around the South Pole is open once unwrapped, so it is closed through the pole. */
function flattenRing(ring) {
  const positions = unwrapLongitudes(ring);
  const [firstLongitude] = positions[0];
  const [lastLongitude] = positions.at(-1);
  return Math.abs(lastLongitude - firstLongitude) < 180
    ? positions
    : [...positions, [lastLongitude, -90], [firstLongitude, -90], positions[0]];
}

/** Returns the planar area and centroid of `ring`, by the shoelace formula. */
function measureRing(ring) {
  let [area, sumX, sumY] = [0, 0, 0];
  for (let index = 1; index < ring.length; index++) {
    const [[x0, y0], [x1, y1]] = [ring[index - 1], ring[index]];
    const crossProduct = x0 * y1 - x1 * y0;
    area += crossProduct / 2;
    sumX += (x0 + x1) * crossProduct;
    sumY += (y0 + y1) * crossProduct;
  }
  return {
    area: Math.abs(area),
    centroid: [sumX / (6 * area), sumY / (6 * area)],
  };
}

function createFeature(type, coordinates, properties) {
  return {type: 'Feature', geometry: {type, coordinates}, properties};
}

function createCountryFeatures({geometry, properties}) {
  const rings = geometry.coordinates
    .flat(geometry.type === 'MultiPolygon' ? 1 : 0)
    .map(flattenRing);
  const [{area, centroid}] = rings
    .map(measureRing)
    .sort((first, second) => second.area - first.area);
  const landFeatures = rings.map(ring =>
    createFeature('Polygon', [ring], {layer: 'land'}),
  );
  const label = createFeature('Point', centroid, {
    layer: 'country_label',
    name: properties.name,
    area,
  });
  return area > 0 ? [...landFeatures, label] : [];
}

function createTileIndex() {
  const topology = require('world-atlas/countries-10m.json');
  const {countries} = topology.objects;
  const borders = topojson.mesh(
    topology,
    countries,
    (first, second) => first !== second,
  );
  const features = [
    ...topojson
      .feature(topology, countries)
      .features.flatMap(createCountryFeatures),
    ...borders.coordinates.map(line =>
      createFeature('LineString', unwrapLongitudes(line), {layer: 'border'}),
    ),
  ];
  return new GeoJSONVT(
    {type: 'FeatureCollection', features},
    {indexMaxZoom: 0},
  );
}

/** Land, borders and country names from Natural Earth. */
export function createWorldTile(zoom, x, y) {
  tileIndex ??= createTileIndex();
  const featuresByLayer = Object.groupBy(
    tileIndex.getTile(zoom, x, y)?.features ?? [],
    feature => feature.tags.layer,
  );
  const layers = Object.entries(featuresByLayer).map(
    ([layerName, features]) => [layerName, {features}],
  );
  return fromGeojsonVt(Object.fromEntries(layers), {version: 2, extent: 4096});
}
