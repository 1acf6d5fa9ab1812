import type {Locator, Page} from '@playwright/test';

import {
  LONGEST_MAP_NAME,
  LONGEST_MARKER_TITLE,
} from '../../dev/sampleData/extremes/names';
import {LONG_PRESS_DURATION_MS} from '../support/AppDriver';
import {getButton, getField} from '../support/locators';
import {openListedMarker, openMap, openMarker} from '../support/navigation';
import {expect, test} from '../support/test';

function scrollToCenter(locator: Locator): Promise<void> {
  return locator.evaluate(element => element.scrollIntoView({block: 'center'}));
}

async function openNewMarkerEditor(page: Page) {
  await openMap(page, 'Chicago coffee');
  await getButton(page, 'Add at my location').click();
  await expect(getField(page, 'Title')).toBeVisible();
}

async function openExistingMarkerEditor(
  page: Page,
  title?: string,
  mapName?: string,
) {
  await openMarker(page, title, mapName);
  await getButton(page, 'Edit marker').click();
  await expect(getField(page, 'Title')).toBeVisible();
}

test('new marker', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday', settings: {location: 'granted'}});
  await openNewMarkerEditor(page);
  await getField(page, 'Title').clear();
  await captureScreenshot('marker-editor-new');

  await getField(page, 'Tags').fill('a tag that is much too long to be saved');
  await getField(page, 'Phone').fill('abc');
  await getField(page, 'Website').fill('not a url');
  await getButton(page, 'Save marker').click();
  await expect(page.getByText('Enter a title.')).toBeInViewport();
  await captureScreenshot('marker-editor-invalid-title');

  await getField(page, 'Title').fill('Riverside kiosk');
  await getButton(page, 'Save marker').click();
  await expect(page.getByText('Tags can be up to')).toBeInViewport();
  await captureScreenshot('marker-editor-invalid-details');

  await getButton(page, 'Close').click();
  await captureScreenshot('marker-editor-discard');
});

test('existing marker', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday'});
  await openExistingMarkerEditor(page);
  await captureScreenshot('marker-editor-existing');

  await getButton(page, 'Icon and colour').click();
  await captureScreenshot('marker-editor-icon');
  await getButton(page, 'Done').click();

  await scrollToCenter(getField(page, 'Tags'));
  await captureScreenshot('marker-editor-details');

  await getButton(page, 'Reorder photos').click();
  await captureScreenshot('marker-editor-reorder');

  const coverUri = await getButton(page, 'Photo 1 of 4')
    .locator('img')
    .getAttribute('src');
  const {x, y} = (await getButton(page, 'Photo 1 of 4').boundingBox())!;
  await page.mouse.move(x + 200, y + 36);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(x + 200, y + 200, {steps: 10});
  await captureScreenshot('marker-editor-reorder-dragging');
  await page.mouse.up();
  await expect(getButton(page, 'Photo 3 of 4').locator('img')).toHaveAttribute(
    'src',
    coverUri!,
  );
  await captureScreenshot('marker-editor-reordered');
  expect(await getButton(page, 'Photo 1 of 4').boundingBox()).toMatchObject({
    y,
  });
});

test('position', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday'});
  await openExistingMarkerEditor(page);
  await getButton(page, 'Adjust position').click();
  await captureScreenshot('marker-editor-position');

  const locationStates = [
    ['denied', 'denied'],
    ['servicesDisabled', 'services-disabled'],
    ['timeout', 'timeout'],
  ] as const;
  for (const [location, name] of locationStates) {
    await app.updateSettings({location});
    await getButton(page, 'Use my location').click();
    await captureScreenshot(`marker-editor-position-${name}`);
  }

  await getField(page, 'Latitude').fill('91');
  await getField(page, 'Longitude').fill('');
  await getButton(page, 'Done').click();
  await captureScreenshot('marker-editor-position-invalid');

  await app.updateSettings({location: 'slow'});
  await app.mapCanvas.click({position: {x: 60, y: 130}});
  await getButton(page, 'Use my location').click();
  await captureScreenshot('marker-editor-position-locating');
});

test('offline', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday', settings: {isOffline: true}});
  await openExistingMarkerEditor(page);
  await captureScreenshot('marker-editor-offline');

  await getButton(page, 'Adjust position').click();
  await captureScreenshot('marker-editor-position-offline');
});

test('no Maps key', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday', settings: {hasMapsKey: false}});
  await openMap(page);
  await openListedMarker(page, 'Corner Roastery');
  await getButton(page, 'Edit marker').click();
  await captureScreenshot('marker-editor-no-maps-key');

  await getButton(page, 'Adjust position').click();
  await captureScreenshot('marker-editor-position-no-maps-key');
});

test('adding images', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday', settings: {camera: 'unavailable'}});
  await openExistingMarkerEditor(page);
  await getButton(page, 'Add photos').click();
  await captureScreenshot('marker-editor-image-source');

  await getButton(page, 'Take a photo').click();
  await captureScreenshot('marker-editor-camera-unavailable');

  await app.updateSettings({imageProcessing: 'slow', camera: 'denied'});
  await app.chooseImages(getButton(page, 'Choose from library'), 2);
  await expect(page.getByText('Adding 2 photos…')).toBeVisible();
  await scrollToCenter(getButton(page, 'Add photos'));
  await captureScreenshot('marker-editor-images-processing');

  await app.updateSettings({imageProcessing: 'failing'});
  await expect(page.getByText('2 photos couldn’t be added.')).toBeVisible();
  await captureScreenshot('marker-editor-images-failed');

  await getButton(page, 'Add photos').click();
  await getButton(page, 'Take a photo').click();
  await captureScreenshot('marker-editor-camera-denied');
});

test('saving', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday'});
  await openExistingMarkerEditor(page);
  await app.updateSettings({databaseWrites: 'slow'});
  await getButton(page, 'Save marker').click();
  await captureScreenshot('marker-editor-saving');

  await app.updateSettings({databaseWrites: 'failing'});
  await expect(page.getByText('Couldn’t save this marker')).toBeVisible();
  await captureScreenshot('marker-editor-save-failed');

  await app.updateSettings({databaseWrites: 'normal', isStorageFull: true});
  await getButton(page, 'Save marker').click();
  await expect(page.getByText('storage is full')).toBeVisible();
  await captureScreenshot('marker-editor-storage-full');
});

test('loading', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday'});
  await openExistingMarkerEditor(page);
  // The editor reads from the cache, except during the refetch that follows a save.
  await app.updateSettings({databaseReads: 'slow', faultSqlPattern: 'website'});
  await getButton(page, 'Save marker').click();
  await getButton(page, 'Edit marker').click();
  await expect(page.getByText('Marker saved')).toBeHidden();
  await captureScreenshot('marker-editor-loading');

  await app.updateSettings({databaseReads: 'failing'});
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreenshot('marker-editor-error');
});

test('limits', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'extremes'});
  await openExistingMarkerEditor(page, LONGEST_MARKER_TITLE, LONGEST_MAP_NAME);
  await captureScreenshot('marker-editor-text-limits');

  await scrollToCenter(getButton(page, 'Show all 100 photos'));
  await captureScreenshot('marker-editor-image-limit');

  await scrollToCenter(getField(page, 'Tags'));
  await captureScreenshot('marker-editor-tag-limit');

  await getButton(page, 'Show all 100 photos').click();
  await captureScreenshot('marker-editor-all-images');
});

test('full map', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'extremes', settings: {location: 'granted'}});
  await expect(page.getByText('100 of 100 maps')).toBeVisible();
  // Add is enabled until the marker count has been read.
  await app.updateSettings({
    databaseReads: 'slow',
    faultSqlPattern: 'AS markerCount',
  });
  await openMap(page, LONGEST_MAP_NAME);
  await getButton(page, 'Add at my location').click();
  await expect(page.getByText('New marker')).toBeVisible();
  await app.updateSettings({databaseReads: 'normal'});
  await getButton(page, 'Save marker').click();
  await captureScreenshot('marker-editor-marker-limit');
});
