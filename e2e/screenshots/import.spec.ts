import {readFileSync} from 'node:fs';

import {
  buildKml,
  buildPlacemark,
  buildPlacemarks,
  buildZip,
} from '../../test/fixtures/import/generatedFiles';
import {getButton} from '../support/locators';
import {expect, test} from '../support/test';

const IMAGE = readFileSync('dev/sampleData/images/small/tram.jpg');
const EXTRA_PLACEMARKS = [
  buildPlacemark('Livraria Lello', {
    coordinates: '-8.6148,41.1469',
    imagePaths: ['a.jpg', 'damaged.jpg'],
  }),
  buildPlacemark('São Bento station', {coordinates: '-8.6106,41.1456'}),
  buildPlacemark('Bolhão market', {coordinates: '-8.6071,41.1493'}),
  buildPlacemark('', {coordinates: '-8.6180,41.1430'}),
];
const PORTO_KMZ = {
  fileName: 'Porto weekend.kmz',
  content: buildZip({
    'doc.kml': readFileSync('test/fixtures/import/my-maps.kml', 'utf8').replace(
      '</Document>',
      `${EXTRA_PLACEMARKS.join('')}</Document>`,
    ),
    'images/bridge 1.jpg': IMAGE,
    'a.jpg': IMAGE,
    'damaged.jpg': 'not an image',
  }),
};
const TAKEOUT_LIST =
  'Title,Note,URL\nCafé Sol,,https://www.google.com/maps/place/Sol/data=!4m2!3m1!1s0x1:0x2\nMercado,,https://maps.app.goo.gl/abc';

test('preview, progress and result', async ({app, page, captureScreenshot}) => {
  await app.open({
    settings: {archiving: 'slow', imageProcessing: 'slow', hasMapsKey: false},
  });
  await app.chooseDocument(
    getButton(page, 'Import from another app'),
    PORTO_KMZ,
  );
  await expect(page.getByText('Reading your file…')).toBeVisible();
  await captureScreenshot('import-reading');
  await app.updateSettings({archiving: 'normal'});
  await expect(getButton(page, 'Import')).toBeVisible();
  await captureScreenshot('import-ready');
  await getButton(page, '2 skipped').click();
  await page.getByText('A line, area or track').scrollIntoViewIfNeeded();
  await captureScreenshot('import-skipped');
  await getButton(page, '2 skipped').click();
  await getButton(page, '1 adjusted').click();
  await page.getByText('Had no name').scrollIntoViewIfNeeded();
  await captureScreenshot('import-adjusted');

  await getButton(page, 'Import').click();
  await captureScreenshot('import-progress');
  await app.updateSettings({
    imageProcessing: 'normal',
    databaseWrites: 'failing',
  });
  await expect(page.getByText(/nothing was changed/)).toBeVisible();
  await captureScreenshot('import-write-error');
  await app.updateSettings({databaseWrites: 'normal'});
  await getButton(page, 'Import').click();
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreenshot('import-failed-photo');
});

test('duplicates and destination', async ({app, page, captureScreenshot}) => {
  const document = {
    fileName: 'Porto.kml',
    content: buildKml('Porto', ...EXTRA_PLACEMARKS.slice(0, 3)),
  };
  await app.open({settings: {hasMapsKey: false}});
  await app.receiveDocument(document);
  await getButton(page, 'Import').click();
  await expect(page.getByText('3 markers imported')).toBeVisible();
  await app.receiveDocument(document);
  await expect(page.getByText('3 markers imported')).toBeHidden();
  await captureScreenshot('import-duplicates');
  await page.getByRole('checkbox', {name: 'Add duplicates anyway'}).click();
  await captureScreenshot('import-duplicates-included');
  await getButton(page, 'Add to Porto').click();
  await captureScreenshot('import-destination');
});

test('limits', async ({app, page, captureScreenshot}) => {
  await app.open();
  await app.receiveDocument({
    fileName: 'Every tram, bus and metro stop in greater Porto.kml',
    content: buildKml('Porto stops', buildPlacemarks(250)),
  });
  await expect(getButton(page, 'Split into 3 maps')).toBeVisible();
  await captureScreenshot('import-over-limit');
  await getButton(page, 'Split into 3 maps').click();
  await captureScreenshot('import-split');

  const rows = Array.from(
    {length: 101},
    (_, index) => `Walk ${index + 1},Car park,41.${index},-8.${index ** 3}`,
  );
  await app.receiveDocument({
    fileName: 'Walks.csv',
    content: ['map,title,lat,lon', ...rows].join('\n'),
  });
  await expect(page.getByText(/This needs 101 new maps/)).toBeVisible();
  await captureScreenshot('import-too-many-maps');
});

test('column chooser', async ({app, page, captureScreenshot}) => {
  await app.open();
  await app.receiveDocument({
    fileName: 'huts.csv',
    content:
      '11.3833,47.3122,Seegrube,Open all year\n11.4262,47.3301,Pfeishütte,Book ahead\n11.4931,47.3394,Bettelwurfhütte,Cash only',
  });
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreenshot('import-columns');
  for (const [index, name] of ['Longitude', 'Latitude', 'Title'].entries()) {
    await getButton(page, `Column ${index + 1}: Add to note`).click();
    await page.getByRole('radio', {name}).click();
    await app.waitUntilIdle();
  }
  await captureScreenshot('import-columns-chosen');
  await getButton(page, 'Column 4: Add to note').click();
  await captureScreenshot('import-column-field');
  await page.getByRole('radio', {name: 'Note', exact: true}).click();
  await getButton(page, 'Continue').click();
  await captureScreenshot('import-csv-ready');
});

test('encoding', async ({app, page, captureScreenshot}) => {
  await app.open();
  await app.receiveDocument({
    fileName: 'Polska.csv',
    content: Buffer.from(
      'name;lat;lon\nWarszawa;52,23;21,01\n\xa3\xf3d\x9f;51,76;19,46\nGda\xf1sk;54,35;18,65\nWroc\xb3aw;51,11;17,03',
      'latin1',
    ),
  });
  await expect(getButton(page, 'Letters look wrong?')).toBeVisible();
  await captureScreenshot('import-wrong-encoding');
  await getButton(page, 'Letters look wrong?').click();
  await captureScreenshot('import-encodings');
  await page.getByRole('radio', {name: 'Central European'}).click();
  await expect(page.getByText('Łódź · Gdańsk · Wrocław')).toBeVisible();
  await captureScreenshot('import-encoding-chosen');

  await app.receiveDocument({
    fileName: 'Porto.csv',
    content: Buffer.from(
      `\ufeffname,lat,lon${'\nCafé da Sé,41.14,-8.61'.repeat(1200)}`,
      'utf16le',
    ),
  });
  await expect(getButton(page, 'Split into 12 maps')).toBeVisible();
  await captureScreenshot('import-csv-over-limit');
  await getButton(page, 'Letters look wrong?').click();
  await page.getByRole('radio', {name: 'Greek'}).click();
  await expect(getButton(page, 'Use Automatic')).toBeVisible();
  await captureScreenshot('import-encoding-refused');
});

test('refused files', async ({app, page, captureScreenshot}) => {
  await app.open();
  const cases = [
    ['no-points', 'Want to go.csv', TAKEOUT_LIST, 'This file has no points'],
    [
      'backup',
      'Pinfolio.zip',
      buildZip({'data.json': '{}'}),
      'This is a Pinfolio backup',
    ],
    [
      'unknown-format',
      'page.html',
      '<html></html>',
      'Pinfolio can’t read this file',
    ],
    [
      'malformed',
      'Porto.kml',
      '<kml>\n<Document>\n</kml>',
      'This KML file is damaged',
    ],
    [
      'other-archive',
      'takeout.zip',
      buildZip({'list.csv': 'a'}),
      'This isn’t a KMZ file',
    ],
    [
      'too-large',
      'World.kmz',
      buildZip({'doc.kml': new Uint8Array(25_000_001)}),
      'This file is too large',
    ],
  ] as const;

  for (const [name, fileName, content, title] of cases) {
    await app.receiveDocument({fileName, content});
    await expect(page.getByText(title)).toBeVisible();
    await captureScreenshot(`import-${name}`);
    await getButton(page, 'Close').click();
  }
  await app.updateSettings({databaseReads: 'failing'});
  await app.receiveDocument(PORTO_KMZ);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreenshot('import-read-error');
});
