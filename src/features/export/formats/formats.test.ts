import * as fc from 'fast-check';

import {
  mapBookArbitrary,
  markerArbitrary,
} from '../../../../test/fixtures/import/arbitraries';
import {
  getMaps,
  getMarkers,
  parseText,
} from '../../../../test/fixtures/import/parseFixture';
import type {ExportedMarker} from './exportedMarker';
import {formatGpx} from './gpx';
import {formatKml} from './kml';

const MAP_BOOK = {name: 'Sydney', purpose: null, colour: '#0B8288'};
const MARKER: ExportedMarker = {
  title: 'Fish & chips',
  note: '<b>Cash</b>\nonly',
  phone: null,
  website: null,
  latitude: -33.8568,
  longitude: 5e-7,
  iconId: 'seafood',
  iconColour: '#DB2B35',
  tags: [],
};
const markersArbitrary = fc.array(markerArbitrary, {
  minLength: 1,
  maxLength: 3,
});

describe('formatKml', () => {
  it('round-trips any map through import', () => {
    fc.assert(
      fc.property(mapBookArbitrary, markersArbitrary, (mapBook, markers) => {
        const result = parseText('doc.kml', formatKml(mapBook, markers));

        expect(getMaps(result)).toEqual([
          {
            ...mapBook,
            adjustments: [],
            markers: markers.map(marker => ({...marker, adjustments: []})),
          },
        ]);
      }),
      {seed: 6, numRuns: 200},
    );
  });

  it('writes longitude first, without an exponent', () => {
    expect(formatKml(MAP_BOOK, [MARKER])).toContain(
      '<coordinates>0.0000005,-33.8568</coordinates>',
    );
  });

  it('writes the icon color as alpha, blue, green, red', () => {
    expect(formatKml(MAP_BOOK, [MARKER])).toContain('<color>ff352bdb</color>');
  });

  it('escapes the note for HTML and then for XML', () => {
    expect(formatKml(MAP_BOOK, [MARKER])).toContain(
      '<description>&lt;p&gt;&amp;lt;b&amp;gt;Cash&amp;lt;/b&amp;gt;&lt;br&gt;only&lt;/p&gt;</description>',
    );
  });

  it('replaces characters that XML forbids', () => {
    expect(formatKml(MAP_BOOK, [{...MARKER, title: 'A\uffff🍕'}])).toContain(
      '<name>A\ufffd🍕</name>',
    );
  });

  it('lets import keep a description that another app has edited', () => {
    const kml = formatKml(MAP_BOOK, [{...MARKER, note: 'Open'}]).replace(
      'Open',
      'Closed',
    );

    expect(getMarkers(parseText('doc.kml', kml))[0]?.note).toBe('Closed\nOpen');
  });
});

describe('formatGpx', () => {
  it('round-trips any map through import, except images and the map color', () => {
    fc.assert(
      fc.property(mapBookArbitrary, markersArbitrary, (mapBook, markers) => {
        const result = parseText('map.gpx', formatGpx(mapBook, markers));

        expect(getMaps(result)).toMatchObject([
          {
            name: mapBook.name,
            purpose: mapBook.purpose,
            markers: markers.map(marker => ({...marker, imagePaths: []})),
          },
        ]);
      }),
      {seed: 6, numRuns: 200},
    );
  });

  it('writes coordinates without an exponent', () => {
    expect(formatGpx(MAP_BOOK, [MARKER])).toContain(
      '<wpt lat="-33.8568" lon="0.0000005">',
    );
  });
});
