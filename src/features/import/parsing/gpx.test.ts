import {PALETTE_HEX} from '@/models/palette';

import {
  getMaps,
  getMarkers,
  parseFixture,
  parseText,
} from '../../../../test/fixtures/import/parseFixture';

function parseGpx(content: string) {
  return parseText('trip.gpx', `<gpx>${content}</gpx>`);
}

describe('OsmAnd favorites', () => {
  const result = parseFixture('osmand.gpx');

  it('takes the name and purpose from the metadata', () => {
    expect(getMaps(result)).toMatchObject([
      {name: 'Ötztal', purpose: 'Summer hikes'},
    ]);
  });

  it('gives two markers for two waypoints with one name', () => {
    expect(getMarkers(result)).toMatchObject([
      {title: 'Spring', latitude: 46.9012, longitude: 10.9034},
      {title: 'Spring', latitude: 46.8577, longitude: 10.9141},
    ]);
  });

  it('reads the group, address, icon and color of a waypoint', () => {
    expect(getMarkers(result)[0]).toMatchObject({
      tags: ['Water'],
      note: 'Cold & clear\nAddress: Mühlweg 4, Sölden',
      iconId: 'star',
      iconColour: PALETTE_HEX.red,
    });
  });

  it('uses the group color for a waypoint without one', () => {
    expect(getMarkers(result)[1]?.iconColour).toBe(PALETTE_HEX.green);
  });

  it('lists a track as skipped', () => {
    expect(result).toMatchObject({
      skippedItems: [{title: 'Ascent', reason: 'notPoint'}],
    });
  });
});

it('reads the extensions of a Garmin waypoint', () => {
  expect(getMarkers(parseFixture('garmin.gpx'))).toMatchObject([
    {
      note: 'Permits from 8:00\nAddress: 1 Loop Road, WY\nLink: https://example.org/weather',
      phone: '+1 307 555 0100',
      website: 'https://example.org/permits',
      tags: ['Services', 'Day 2'],
      iconId: 'flag',
      iconColour: PALETTE_HEX.red,
    },
  ]);
});

it('reads the url of a GPX 1.0 waypoint', () => {
  const result = parseGpx('<wpt lat="1" lon="2"><url>example.org</url></wpt>');

  expect(getMarkers(result)[0]?.website).toBe('https://example.org');
});

it('makes no tag of the icon number that Guru Maps writes as the type', () => {
  const result = parseGpx('<wpt lat="1" lon="2"><type>12</type></wpt>');

  expect(getMarkers(result)[0]?.tags).toEqual([]);
});

it('reads decimal commas in coordinates', () => {
  expect(getMarkers(parseGpx('<wpt lat="47,25" lon="11,5"/>'))).toMatchObject([
    {latitude: 47.25, longitude: 11.5},
  ]);
});

it.each([
  ['lat="91" lon="2"', 'invalidPosition'],
  ['lat="north" lon="2"', 'invalidPosition'],
  ['lon="2"', 'noPosition'],
])('skips <wpt %s> as %s', (attributes, reason) => {
  expect(parseGpx(`<wpt ${attributes}/>`)).toMatchObject({
    kind: 'noPoints',
    skippedItems: [{reason}],
  });
});

it("keeps the contact details in OsmAnd's extensions", () => {
  const result = parseGpx(`<wpt lat="1" lon="2"><extensions>
    <osmand:osm_tag_phone>+44 20 7946 0000</osmand:osm_tag_phone>
    <osmand:website>https://example.org</osmand:website>
    <osmand:amenity_opening_hours>24/7</osmand:amenity_opening_hours>
  </extensions></wpt>`);

  expect(getMarkers(result)).toMatchObject([
    {
      phone: '+44 20 7946 0000',
      website: 'https://example.org',
      note: 'Opening hours: 24/7',
    },
  ]);
});
