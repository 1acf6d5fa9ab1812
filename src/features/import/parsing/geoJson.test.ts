import {PALETTE_HEX} from '@/models/palette';

import {
  getMaps,
  getMarkers,
  parseFixture,
  parseText,
} from '../../../../test/fixtures/import/parseFixture';

const POINT = {type: 'Point', coordinates: [2.5, 48.5]};
const FEATURE = {type: 'Feature', geometry: POINT, properties: null};

function parseJson(value: unknown) {
  return parseText('export.json', JSON.stringify(value));
}

it('reads the tags and comment of a Mapstr export', () => {
  expect(getMarkers(parseFixture('mapstr.geojson'))[0]).toMatchObject({
    title: 'Crêperie du Quai',
    note: 'Book ahead\naddress: 3 quai Saint-Antoine, Lyon',
    tags: ['Dinner', 'To try'],
    iconId: 'restaurant',
    iconColour: PALETTE_HEX.purple,
  });
});

it('reads the layers of a uMap backup', () => {
  const result = parseJson({
    type: 'umap',
    properties: {name: 'Fountains'},
    layers: [
      {
        _umap_options: {name: 'Working', color: 'DarkGreen'},
        features: [
          FEATURE,
          {...FEATURE, properties: {_umap_options: {color: 'Crimson'}}},
        ],
      },
    ],
  });

  expect(getMaps(result)).toMatchObject([
    {
      name: 'Fountains',
      markers: [
        {tags: ['Working'], iconColour: PALETTE_HEX.green},
        {tags: ['Working'], iconColour: PALETTE_HEX.red, note: ''},
      ],
    },
  ]);
});

describe('Google Takeout', () => {
  const result = parseFixture('takeout-current.json');

  it('reads the layout with location.name', () => {
    expect(getMarkers(result)[0]).toMatchObject({
      title: 'Pantheon',
      note: 'address: Piazza della Rotonda, Roma',
      website: 'http://maps.google.com/?cid=11',
    });
  });

  it('reads the layout with Title', () => {
    expect(getMarkers(parseFixture('takeout-legacy.json'))).toMatchObject([
      {
        title: 'Vasa Museum',
        note: 'Address: Galärvarvsvägen 14, Stockholm\nBusiness Name: Vasa Museum',
        website: 'http://maps.google.com/?cid=21',
        latitude: 59.328,
      },
    ]);
  });

  it('takes the position of a [0, 0] feature from its URL', () => {
    expect(getMarkers(result)[1]).toMatchObject({
      latitude: 41.89,
      longitude: 12.49,
      note: '',
    });
  });

  it('skips a [0, 0] feature whose URL has no position', () => {
    expect(result).toMatchObject({
      skippedItems: [{title: 'Gelateria', reason: 'linkWithoutPosition'}],
    });
  });
});

it.each([
  ['a single feature', FEATURE],
  ['an array of features', [FEATURE]],
  ['a bare geometry', POINT],
  ['a MultiPoint', {type: 'MultiPoint', coordinates: [[2.5, 48.5]]}],
  ['coordinates as strings', {type: 'Point', coordinates: ['2.5', '48.5']}],
])('reads %s', (_, json) => {
  expect(getMarkers(parseJson(json))).toMatchObject([
    {latitude: 48.5, longitude: 2.5},
  ]);
});

it('keeps other properties in the note', () => {
  const properties = {
    name: 'A',
    rating: 4,
    owner: {name: 'B'},
    days: ['Mo', 'Tu'],
  };

  expect(getMarkers(parseJson({...FEATURE, properties}))).toMatchObject([
    {title: 'A', note: 'rating: 4\nowner name: B\ndays: Mo, Tu'},
  ]);
});

it.each([
  [null, 'noPosition'],
  [{type: 'Point', coordinates: [null, 48.5]}, 'invalidPosition'],
  [{type: 'Point', coordinates: [261845, 6250564]}, 'invalidPosition'],
  [{type: 'LineString', coordinates: []}, 'notPoint'],
])('skips the geometry %j as %s', (geometry, reason) => {
  expect(parseJson({...FEATURE, geometry})).toMatchObject({
    kind: 'noPoints',
    skippedItems: [{reason}],
  });
});

it('reads the name and color in the properties of a uMap layer', () => {
  const result = parseJson({
    type: 'umap',
    layers: [
      {features: [FEATURE], properties: {name: 'Parks', color: 'Green'}},
    ],
  });

  expect(getMarkers(result)).toMatchObject([
    {tags: ['Parks'], iconColour: PALETTE_HEX.green},
  ]);
});
