import * as fc from 'fast-check';

import {markerFormSchema} from '@/models/markerForm';

import {textArbitrary} from '../../../../test/fixtures/import/arbitraries';
import {
  getMaps,
  getMarkers,
  parseText,
  readFixture,
} from '../../../../test/fixtures/import/parseFixture';
import {MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ITEMS} from './importLimits';
import {parseImportFile} from './parseImportFile';

const CSV_TEXT = 'name,lat,lon\nCafé €,1,2';

it.each([
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${CSV_TEXT}`)],
  ['UTF-16LE', Buffer.from(`\ufeff${CSV_TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${CSV_TEXT}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from(CSV_TEXT.replace('€', '\x80'), 'latin1')],
])('decodes %s', (_, bytes) => {
  const result = parseImportFile('list.csv', Uint8Array.from(bytes));

  expect(getMarkers(result)[0]?.title).toBe('Café €');
});

it.each([
  ['windows-1250', '\xa3\xf3d\x9f', 'Łódź'],
  ['windows-1251', '\xcc\xee\xf1\xf2', 'Мост'],
  ['shift_jis', '\x93\x8c\x8b\x9e', '東京'],
  ['gbk', '\xb1\xb1\xbe\xa9', '北京'],
  ['big5', '\xa5\x78\xa5\x5f', '台北'],
  ['euc-kr', '\xbc\xad\xbf\xef', '서울'],
])('decodes %s when it is chosen', (encoding, titleBytes, expectedTitle) => {
  const bytes = Buffer.from(`name,lat,lon\n${titleBytes},1,2`, 'latin1');

  const result = parseImportFile('list.csv', Uint8Array.from(bytes), {
    encoding,
  });

  expect(getMarkers(result)[0]?.title).toBe(expectedTitle);
});

it.each([
  ['my-maps.kml', 'kml'],
  ['osmand.gpx', 'gpx'],
  ['mapstr.geojson', 'geojson'],
  ['spreadsheet.csv', 'csv'],
])('identifies %s without its extension', (fileName, format) => {
  expect(parseText('attachment', readFixture(fileName))).toMatchObject({
    kind: 'parsed',
    format,
  });
});

it('identifies a zip archive', () => {
  expect(
    parseImportFile('trip.kml', Uint8Array.of(0x50, 0x4b, 3, 4, 20)),
  ).toEqual({kind: 'archive'});
});

it.each([
  ['page.kml', '<html><body>Sign in</body></html>'],
  ['settings.json', '{"theme": "dark"}'],
  ['letter.txt', 'Dear all,\nsee you soon.'],
  ['image.csv', `JFIF${'\0'.repeat(20)}`],
  ['empty.gpx', ''],
])('reports %s as an unknown format', (fileName, text) => {
  expect(parseText(fileName, text)).toEqual({kind: 'unknownFormat'});
});

it.each([
  ['kml', '<kml>\n<Placemark></kml>', 2],
  ['gpx', '<gpx><wpt lat="1" lon="2"/>', 1],
  ['geojson', '{"features": [', null],
  ['csv', 'name,lat,lon\nA,1,2\n"B,3,4\nC,5,6', 3],
])('reports malformed %s', (format, text, lineNumber) => {
  expect(parseText(`trip.${format}`, text)).toEqual({
    kind: 'malformed',
    format,
    lineNumber,
  });
});

it('refuses a file over the byte limit', () => {
  const bytes = new Uint8Array(MAX_IMPORT_FILE_BYTES + 1);

  expect(parseImportFile('trip.kml', bytes)).toEqual({
    kind: 'tooLarge',
    limitName: 'bytes',
  });
});

it.each([
  ['list.csv', `lat,lon\n${'1,2\n'.repeat(2 * MAX_IMPORT_ITEMS)}`],
  [
    'points.geojson',
    JSON.stringify({
      type: 'MultiPoint',
      coordinates: Array(MAX_IMPORT_ITEMS + 1).fill([1, 2]),
    }),
  ],
])('refuses %s over the item limit', (fileName, text) => {
  expect(parseText(fileName, text)).toEqual({
    kind: 'tooLarge',
    limitName: 'items',
  });
});

it('truncates and reports a long map name and purpose', () => {
  const result = parseText(
    'trip.gpx',
    `<gpx><name>${'n'.repeat(61)}</name><desc>${'p'.repeat(201)}</desc><wpt lat="1" lon="2"/></gpx>`,
  );

  expect(getMaps(result)[0]).toMatchObject({
    name: `${'n'.repeat(59)}…`,
    purpose: `${'p'.repeat(199)}…`,
    adjustments: [
      {kind: 'truncated', field: 'name'},
      {kind: 'truncated', field: 'purpose'},
    ],
  });
});

it('returns markers that the marker form accepts unchanged, for any property values', () => {
  const value = fc
    .tuple(textArbitrary, fc.constantFrom(1, 1, 10, 400))
    .map(([text, count]) => text.repeat(count));
  const propertiesArbitrary = fc.record({
    name: value,
    description: value,
    phone: value,
    url: value,
    tags: value,
    address: value,
    icon: value,
    color: value,
  });

  fc.assert(
    fc.property(propertiesArbitrary, properties => {
      const text = JSON.stringify({
        type: 'Feature',
        geometry: {type: 'Point', coordinates: [1, 2]},
        properties,
      });
      const [marker] = getMarkers(parseText('point.geojson', text));
      const fields = markerFormSchema.parse({
        ...marker,
        phone: marker?.phone ?? '',
        website: marker?.website ?? '',
        coordinate: marker,
        pendingTagText: '',
        images: [],
      });

      expect({...marker, images: []}).toMatchObject(fields);
    }),
    {seed: 6},
  );
});

it.each(['my-maps.kml', 'osmand.gpx', 'mapstr.geojson', 'spreadsheet.csv'])(
  'never throws for a corrupted copy of %s',
  fileName => {
    const text = readFixture(fileName);

    fc.assert(
      fc.property(
        fc.nat(text.length),
        fc.nat(40),
        textArbitrary,
        (index, deletedCount, insertedText) => {
          const corruptedText =
            text.slice(0, index) +
            insertedText +
            text.slice(index + deletedCount);

          expect(() => parseText(fileName, corruptedText)).not.toThrow();
        },
      ),
      {seed: 6},
    );
  },
);
