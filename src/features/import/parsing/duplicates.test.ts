import {
  getMarkers,
  parseFixture,
} from '../../../../test/fixtures/import/parseFixture';
import {partitionDuplicates} from './duplicates';

const SPRING = {title: 'Spring', latitude: 46.900004996, longitude: 10.9};

it.each(['my-maps.kml', 'osmand.gpx', 'takeout-current.json'])(
  'finds only duplicates when %s is imported twice',
  fileName => {
    const existingMarkers = getMarkers(parseFixture(fileName));
    const markers = getMarkers(parseFixture(fileName));

    expect(partitionDuplicates(markers, existingMarkers)).toEqual({
      newMarkers: [],
      duplicates: markers,
    });
  },
);

it.each([{title: 'SPRING'}, {latitude: 46.900005}])(
  'treats a marker with %j as a duplicate',
  change => {
    expect(
      partitionDuplicates([{...SPRING, ...change}], [SPRING]).duplicates,
    ).toHaveLength(1);
  },
);

it.each([{title: 'Bench'}, {latitude: 46.9001}, {longitude: 10.9001}])(
  'treats a marker with %j as new',
  change => {
    expect(
      partitionDuplicates([{...SPRING, ...change}], [SPRING]).newMarkers,
    ).toHaveLength(1);
  },
);
