import {readFileSync} from 'node:fs';

import {
  buildKml,
  buildPlacemark,
  buildPlacemarks,
  buildZip,
} from '../test/fixtures/import/generatedFiles';
import {AppDriver} from './support/AppDriver';
import {getButton} from './support/locators';
import {openListedMarker, openMarker} from './support/navigation';
import {expect, test} from './support/test';

const TRAM_KMZ = {
  fileName: 'Porto.kmz',
  content: buildZip({
    'doc.kml': buildKml(
      'Porto',
      buildPlacemark('Tram stop', {imagePaths: ['tram.jpg']}),
    ),
    'tram.jpg': readFileSync('dev/sampleData/images/small/tram.jpg'),
  }),
};

test('a Google My Maps export becomes a map that shows its markers', async ({
  app,
  page,
}) => {
  await app.open();

  await app.chooseDocument(getButton(page, 'Import from another app'), {
    fileName: 'Porto weekend.kml',
    content: readFileSync('test/fixtures/import/my-maps.kml'),
  });
  await getButton(page, 'Import').click();

  await expect(getButton(page, 'Café da Sé marker')).toBeVisible();
  await expect(getButton(page, 'Bridge & river marker')).toBeVisible();
});

test('10,000 points are split into 100 maps', async ({app, page}) => {
  await app.open();
  await app.chooseDocument(getButton(page, 'Import from another app'), {
    fileName: 'Stops.kml',
    content: buildKml('Stops', buildPlacemarks(10_000)),
  });

  await getButton(page, 'Split into 100 maps').click();
  await getButton(page, 'Import').click();

  await expect(page.getByText('100 of 100 maps')).toBeVisible();
});

test('a shared KMZ brings its images to another phone', async ({
  app,
  page,
  browser,
}) => {
  await app.open({settings: {hasMapsKey: false}});
  await app.receiveDocument(TRAM_KMZ);
  await getButton(page, 'Import').click();
  await getButton(page, 'Edit map').click();
  await getButton(page, 'Share map').click();
  const kmz = await app.captureDownload(getButton(page, 'KMZ with photos'));
  const receiverPage = await browser.newPage();
  const receiver = new AppDriver(receiverPage);
  await receiver.open({settings: {hasMapsKey: false}});

  await receiver.receiveDocument(kmz);
  await getButton(receiverPage, 'Import').click();
  await expect(receiverPage.getByText('1 marker imported')).toBeVisible();
  await openListedMarker(receiverPage, 'Tram stop');

  await expect(getButton(receiverPage, 'Photo')).toBeVisible();
  await receiverPage.close();
});

test('a marker is shared as text with a map link', async ({app, page}) => {
  await app.open({data: 'everyday'});
  await openMarker(page);

  await getButton(page, 'Share marker').click();

  await expect
    .poll(() => app.getLastSharedText())
    .toMatch(/^Corner Roastery\n.+\nhttps:\/\/www\.google\.com\/maps\//);
});
