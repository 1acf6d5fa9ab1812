import {
  getMaps,
  getMarkers,
  parseFixture,
  parseText,
} from '../../../../test/fixtures/import/parseFixture';
import type {ColumnChoice} from './importResult';

const EXPORT_HEADER =
  'map,title,note,phone,website,latitude,longitude,tags,icon,image count';

function parseCsv(text: string, columnChoice?: ColumnChoice) {
  return parseText('list.csv', text, columnChoice);
}

describe("the app's own export", () => {
  it('gives one map for each distinct name', () => {
    const result = parseCsv(
      `${EXPORT_HEADER}\nRome,A,,,,1,2,,pin,0\nOslo,B,,,,3,4,,pin,0\nRome,C,,,,0,0,,pin,0`,
    );

    expect(getMaps(result)).toMatchObject([
      {name: 'Rome', markers: [{title: 'A'}, {title: 'C'}]},
      {name: 'Oslo', markers: [{title: 'B'}]},
    ]);
  });

  it('removes one protective apostrophe', () => {
    const result = parseCsv(
      `${EXPORT_HEADER}\nM,'t Hoekje,''=1,'+31 20 555,,1,2,'-a;b,pin,3`,
    );

    expect(getMarkers(result)).toMatchObject([
      {title: "'t Hoekje", note: "'=1", phone: '+31 20 555', tags: ['-a', 'b']},
    ]);
  });
});

describe('a spreadsheet', () => {
  it('takes the title from a customer column that precedes a contact name', () => {
    const result = parseCsv(
      'Customer;Contact name;Lat;Lon\nNorth depot;Reception;1;2',
    );

    expect(getMarkers(result)).toMatchObject([
      {title: 'North depot', note: 'Contact name: Reception'},
    ]);
  });

  it('maps its columns to marker fields', () => {
    expect(getMarkers(parseFixture('spreadsheet.csv'))[0]).toMatchObject({
      title: 'Café Müller',
      note: 'Cake, then coffee',
      phone: '+41 44 555 01 00',
      website: 'https://example.org',
      tags: ['Food'],
    });
  });

  it.each([
    ['semicolons and decimal commas', 'name;lat;lon\nA;47,1234;11,5'],
    ['tabs', 'name\tlat\tlon\nA\t47.1234\t11.5'],
    ['quoted decimal commas', 'name,lat,lon\nA,"47,1234","11,5"'],
    ['another order and case', 'LNG,Title,LATITUDE\n11.5,A,47.1234'],
    ['German headers', 'Titel;Breitengrad;Längengrad\nA;47,1234;11,5'],
    [
      'longer headers',
      'Place name,GPS Lat (deg),decimalLongitude\nA,47.1234,11.5',
    ],
    [
      'Polish headers',
      'Nazwa;Szerokość geograficzna;Długość geograficzna\nA;47,1234;11,5',
    ],
    [
      'a space before each quote',
      '"name", "lat", "lon"\n"A", "47,1234", "11,5"',
    ],
    ['both axes in one header', 'name,Lat/Long (WGS84)\nA,"47.1234, 11.5"'],
    ['longitude first in one column', 'name,Lon/Lat\nA,"11.5, 47.1234"'],
    ['X and Y', 'X,Y,name\n11.5,47.1234,A'],
    ['a title row', 'Name list, by latitude\n\nname;lat;lon\nA;47.1234;11.5'],
    ['a separator declaration', 'sep=;\nname;lat;lon\nA;47.1234;11.5'],
    ['empty rows', ',,\nname,lat,lon\n\n,,\nA,47.1234,11.5\n,,\n'],
    ['mixed line endings', 'name,lat,lon\r\nA,47.1234,11.5\n\r'],
    ['a repeated header', 'name,lat,lon\nA,47.1234,11.5\nname,lat,lon'],
    ['a Markdown fence', '```csv\nname,lat,lon\nA,47.1234,11.5\n```\n'],
    ['hemispheres and minutes', "name,lat,lon\nA,47.1234°N,11°30'E"],
    ['exponents', 'name,lat,lon\nA,4.71234E+01,1.15e1'],
    ['a WKT column', 'WKT,name\nPOINT Z (11.5 47.1234 600),A'],
    ['one coordinate column', 'name,Location\nA,"47.1234, 11.5"'],
    ['links in a column named Map', 'name,Map\nA,"geo:47.1234,11.5"'],
    ['an unusual title header', 'Restaurant,lat,lon\nA,47.1234,11.5'],
  ])('is read with %s', (_, text) => {
    expect(parseCsv(text)).toMatchObject({
      maps: [
        {
          name: 'list',
          markers: [{title: 'A', note: '', latitude: 47.1234, longitude: 11.5}],
        },
      ],
      skippedItems: [],
    });
  });

  it.each(['(3.7)', '3.7-', '−3.7', '3.7 W', "'-3.7"])(
    'has the negative longitude %s',
    cell => {
      expect(
        getMarkers(parseCsv(`name,lat,lon\nA,1,${cell}`))[0]?.longitude,
      ).toBe(-3.7);
    },
  );

  it('keeps an unquoted cell that starts with a quoted word', () => {
    const result = parseCsv('name\tlat\tlon\n"The" Pub\t1\t2');

    expect(getMarkers(result)[0]?.title).toBe('"The" Pub');
  });

  it('keeps other columns in the note', () => {
    const result = parseCsv(
      'name,lat,lon,Long story,Location\nA,1,2,Yes,Upstairs',
    );

    expect(getMarkers(result)[0]?.note).toBe(
      'Long story: Yes\nLocation: Upstairs',
    );
  });

  it.each([
    ['C,,', 'noPosition'],
    ['C,95,2', 'invalidPosition'],
    ['C,#N/A,2', 'invalidPosition'],
    ['C,47,12,11,5', 'extraCells'],
    ['Total,4,6', 'totalRow'],
  ])('skips the row %s as %s', (row, reason) => {
    const result = parseCsv(`name,lat,lon\nA,1,2\n\nB,3,4\n${row}`);

    expect(result).toMatchObject({
      kind: 'parsed',
      skippedItems: [{reason, rowNumber: 5}],
    });
  });

  it('keeps a last row named Total that is no sum', () => {
    expect(
      getMarkers(parseCsv('name,lat,lon\nA,1,2\nB,3,4\nTotal,5,6')),
    ).toHaveLength(3);
  });

  it('skips a WKT line', () => {
    expect(parseCsv('WKT,name\n"LINESTRING (1 2, 3 4)",A')).toMatchObject({
      skippedItems: [{reason: 'notPoint'}],
    });
  });

  it('has no points when it holds only addresses', () => {
    expect(parseCsv('name,address\nA,1 High Street')).toMatchObject({
      kind: 'noPoints',
      skippedItems: [{title: 'A', reason: 'noPosition'}],
    });
  });
});

describe('a Google Takeout list', () => {
  it('takes a position from the URL', () => {
    const result = parseCsv(
      'Title,Note,URL\nA,,"https://www.google.com/maps/search/41.89,12.49"',
    );

    expect(getMarkers(result)).toMatchObject([
      {title: 'A', latitude: 41.89, longitude: 12.49},
    ]);
  });

  it('reports URLs that hold no position', () => {
    const result = parseCsv(
      'Title,Note,URL\n,,\nA,,https://www.google.com/maps/place/A/data=!4m2!3m1!1s0x1:0x2\nB,,https://maps.app.goo.gl/abc',
    );

    expect(result).toMatchObject({
      kind: 'noPoints',
      skippedItems: [
        {title: 'A', reason: 'linkWithoutPosition'},
        {title: 'B', reason: 'shortLink'},
      ],
    });
  });
});

describe('ambiguous columns', () => {
  it('returns the first three rows of a table without a header', () => {
    expect(parseCsv('Name list\nA;1,5;2\nB;3;4;x\nC;5;6\nD;7;8')).toEqual({
      kind: 'ambiguousColumns',
      previewRows: [
        ['A', '1,5', '2', ''],
        ['B', '3', '4', 'x'],
        ['C', '5', '6', ''],
      ],
      suggestedChoice: {hasHeader: false, fields: [null, null, null, null]},
    });
  });

  it.each([
    ['unknown coordinate headers', 'name,website,a,b\nA,example.org,1.5,2.5'],
    [
      'two coordinate pairs',
      'name,start_lat,start_lon,end_lat,end_lon\nA,1,2,3,4',
    ],
    ['two possible titles', 'City,Restaurant,lat,lon\nRome,A,1,2'],
  ])('asks about %s', (_, text) => {
    expect(parseCsv(text)).toMatchObject({
      kind: 'ambiguousColumns',
      suggestedChoice: {hasHeader: true},
    });
  });

  it.each([
    [false, '2,1,A,x,y', 'x'],
    [true, 'a,b,c,d,e\n2,1,A,x,y', 'd: x'],
  ])('applies a column choice with hasHeader %s', (hasHeader, text, note) => {
    const result = parseCsv(text, {
      hasHeader,
      fields: ['longitude', 'latitude', 'title', null, 'ignored'],
    });

    expect(getMarkers(result)).toMatchObject([
      {title: 'A', latitude: 1, longitude: 2, note},
    ]);
  });
});
