import {PALETTE_HEX} from '@/models/palette';

import {
  getMaps,
  getMarkers,
  parseFixture,
  parseText,
  readFixture,
} from '../../../../test/fixtures/import/parseFixture';

const POINT = '<Point><coordinates>2.5,48.5</coordinates></Point>';

function parseKml(content: string, fileName = 'doc.kml') {
  return parseText(fileName, `<kml><Document>${content}</Document></kml>`);
}

function parsePlacemark(content: string, fileName?: string) {
  return getMarkers(
    parseKml(
      `<Placemark><name>A</name>${content}${POINT}</Placemark>`,
      fileName,
    ),
  )[0];
}

describe('a Google My Maps export', () => {
  const result = parseFixture('my-maps.kml');
  const [cafe, bridge] = getMarkers(result);

  it('takes the name and purpose of the document', () => {
    expect(getMaps(result)).toMatchObject([
      {name: 'Porto weekend', purpose: 'Two days\non foot'},
    ]);
  });

  it('reads titles and positions', () => {
    expect(getMarkers(result)).toMatchObject([
      {title: 'Café da Sé', latitude: 41.1428, longitude: -8.6112},
      {title: 'Bridge & river', latitude: 41.1399, longitude: -8.6094},
    ]);
  });

  it('converts layers to tags', () => {
    expect([cafe?.tags, bridge?.tags]).toEqual([['Food'], ['Views']]);
  });

  it('maps colors to the palette', () => {
    expect([cafe?.iconColour, bridge?.iconColour]).toEqual([
      PALETTE_HEX.red,
      PALETTE_HEX.green,
    ]);
  });

  it('keeps ExtendedData once when the description repeats it', () => {
    expect(cafe).toMatchObject({
      note: 'Window seat\nprice: €€',
      phone: '+351 22 555 0100',
    });
  });

  it('splits an HTML description into text and image paths', () => {
    expect(bridge).toMatchObject({
      note: 'Upper deck\nGo at dusk',
      imagePaths: ['images/bridge 1.jpg'],
    });
  });

  it('lists a Placemark with only an address, and a line, as skipped', () => {
    expect(result).toMatchObject({
      skippedItems: [
        {title: 'Fish stall', reason: 'noPosition'},
        {title: 'Riverside walk', reason: 'notPoint'},
      ],
    });
  });

  it('gives the same result when every element has a namespace prefix', () => {
    const text = readFixture('my-maps.kml')
      .replace(/<(\/?)(?!b>|br>|img )(?=\w)/g, '<$1ns0:')
      .replace('xmlns=', 'xmlns:ns0=');

    expect(parseText('my-maps.kml', text)).toEqual(result);
  });
});

describe('a Placemark', () => {
  it.each([
    [
      'https://omaps.app/placemarks/placemark-deeporange.png',
      PALETTE_HEX.orange,
    ],
    [
      'http://maps.google.com/mapfiles/kml/pushpin/ylw-pushpin.png',
      PALETTE_HEX.amber,
    ],
    [
      'https://earth.google.com/earth/rpc/cc/icon?color=9c27b0',
      PALETTE_HEX.purple,
    ],
  ])('takes the color of the untinted icon %s', (href, expected) => {
    const style = `<Style><IconStyle><color>ffffffff</color><Icon><href>${href}</href></Icon></IconStyle></Style>`;

    expect(parsePlacemark(style)?.iconColour).toBe(expected);
  });

  it('keeps its name and description when ExtendedData has the same labels', () => {
    const marker = parsePlacemark(
      '<description>First</description><ExtendedData><Data name="name"><value>B</value></Data><Data name="description"><value>Second</value></Data></ExtendedData>',
    );

    expect(marker).toMatchObject({title: 'A', note: 'First\nSecond\nname: B'});
  });

  it('keeps SchemaData values as written', () => {
    const marker = parsePlacemark(
      '<ExtendedData><SchemaData><SimpleData name="code">007</SimpleData></SchemaData></ExtendedData>',
    );

    expect(marker?.note).toBe('code: 007');
  });

  it('resolves image paths against its archive entry', () => {
    const marker = parsePlacemark(
      '<description><![CDATA[<img src="../images/a.jpg"><img src=b.jpg>]]></description>',
      'files/trip.kml',
    );

    expect(marker?.imagePaths).toEqual(['images/a.jpg', 'files/b.jpg']);
  });

  it('gives one marker for each Point of a MultiGeometry', () => {
    const result = parseKml(
      `<Placemark><MultiGeometry>${POINT}<LineString><coordinates>1,2 3,4</coordinates></LineString><Point><coordinates>5,6</coordinates></Point></MultiGeometry></Placemark>`,
    );

    expect(getMarkers(result)).toMatchObject([{latitude: 48.5}, {latitude: 6}]);
  });

  it('keeps its own position after an overlay', () => {
    const result = parseKml(
      `<GroundOverlay><name>Scan</name></GroundOverlay><Placemark>${POINT}</Placemark>`,
    );

    expect(result).toMatchObject({
      maps: [{markers: [{latitude: 48.5}]}],
      skippedItems: [{title: 'Scan', reason: 'imageOverlay'}],
    });
  });

  it('is read despite a bare ampersand', () => {
    expect(
      parsePlacemark('<description>Fish & chips</description>')?.note,
    ).toBe('Fish & chips');
  });
});

describe('a file without points', () => {
  it('reports no points for only lines and polygons', () => {
    const result = parseKml(
      '<Placemark><LineString><coordinates>1,2 3,4</coordinates></LineString></Placemark><Placemark><Polygon><outerBoundaryIs><LinearRing><coordinates>0,0 1,0 1,1 0,0</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>',
    );

    expect(result).toMatchObject({
      kind: 'noPoints',
      skippedItems: [{reason: 'notPoint'}, {reason: 'notPoint'}],
    });
  });

  it('returns the archive entries that it links to', () => {
    const result = parseKml(
      '<NetworkLink><Link><href>files/100% Trip.kml</href></Link></NetworkLink>',
    );

    expect(result).toMatchObject({
      linkedPaths: ['files/100% Trip.kml'],
      skippedItems: [],
    });
  });

  it.each([
    'https://example.org/a.kml',
    '../a.kml',
    '%2e%2e/a.kml',
    '/a.kml',
    'C:\\a.kml',
  ])('skips the link %s, which leaves the archive', href => {
    const result = parseKml(
      `<NetworkLink><Link><href>${href}</href></Link></NetworkLink>`,
    );

    expect(result).toMatchObject({
      linkedPaths: [],
      skippedItems: [{reason: 'externalLink'}],
    });
  });
});

it.each(['11,5,47,1,0', ',47.1,0', '11.5,n/a,0'])(
  'skips the malformed coordinates %j',
  coordinates => {
    const result = parseKml(
      `<Placemark><Point><coordinates>${coordinates}</coordinates></Point></Placemark>`,
    );

    expect(result).toMatchObject({skippedItems: [{reason: 'invalidPosition'}]});
  },
);

it('accepts an undeclared gx prefix', () => {
  expect(
    parsePlacemark('<gx:balloonVisibility>1</gx:balloonVisibility>')?.title,
  ).toBe('A');
});

it('keeps the lines and links of an unescaped HTML description', () => {
  const marker = parsePlacemark(
    '<description>Open late<br/><a href="https://example.org">Menu</a></description>',
  );

  expect(marker?.note).toBe('Open late\nMenu (https://example.org)');
});

it('turns a nested Document into a tag', () => {
  const result = parseKml(
    `<name>Trip</name><Document><name>Day 1</name><Placemark>${POINT}</Placemark></Document>`,
  );

  expect(getMarkers(result)[0]?.tags).toEqual(['Day 1']);
});

it('names the map after a root Folder', () => {
  const result = parseText(
    'doc.kml',
    `<kml><Folder><name>Trip</name><Placemark>${POINT}</Placemark></Folder></kml>`,
  );

  expect(getMaps(result)[0]?.name).toBe('Trip');
});
