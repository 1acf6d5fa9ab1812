import {
  ANTIMERIDIAN_MAP_NAME,
  EMPTY_MAP_NAME,
  LONGEST_MAP_NAME,
  LONGEST_MARKER_TITLE,
} from '../../dev/sampleData/extremes/names';
import {getButton} from '../support/locators';
import {openMap} from '../support/navigation';
import {expect, test} from '../support/test';

test('browsing and filtering', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday', settings: {location: 'granted'}});
  await openMap(page);
  await captureScreenshot('map-view');

  await getButton(page, 'Corner Roastery marker').click();
  await captureScreenshot('map-view-selected');

  await page.getByRole('checkbox', {name: 'espresso'}).click();
  await captureScreenshot('map-view-filtered');

  await getButton(page, 'List').click();
  await captureScreenshot('map-view-list');

  await page.getByRole('searchbox').fill('xyz');
  await captureScreenshot('map-view-list-no-match');

  await getButton(page, 'Map').click();
  await captureScreenshot('map-view-no-match');
});

test('location and connection', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday', settings: {location: 'denied'}});
  await openMap(page);
  await captureScreenshot('map-view-location-denied');

  await app.updateSettings({isOffline: true});
  await captureScreenshot('map-view-offline');

  await app.updateSettings({isOffline: false, location: 'servicesDisabled'});
  await getButton(page, 'My location').click();
  await expect(page.getByText('Turn on location services')).toBeVisible();
  await captureScreenshot('map-view-location-services-off');

  await app.updateSettings({location: 'slow'});
  await getButton(page, 'My location').click();
  await captureScreenshot('map-view-locating');

  await app.updateSettings({location: 'timeout'});
  await expect(page.getByText('Couldn’t find your location')).toBeVisible();
  await captureScreenshot('map-view-location-timeout');
});

test('loading and failures', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday'});
  await app.updateSettings({
    databaseReads: 'slow',
    faultSqlPattern: 'coverImagePath',
  });
  await openMap(page);
  await captureScreenshot('map-view-loading');

  await getButton(page, 'List').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreenshot('map-view-list-loading');

  await app.updateSettings({databaseReads: 'failing'});
  await captureScreenshot('map-view-error');

  await app.updateSettings({databaseReads: 'normal', hasMapsKey: false});
  await app.restart();
  await expect(page.getByText('no Google Maps key')).toBeVisible();
  await captureScreenshot('map-view-no-key');
});

test('extremes', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'extremes'});
  await openMap(page, LONGEST_MAP_NAME);
  await getButton(page, `${LONGEST_MARKER_TITLE} marker`).dispatchEvent(
    'click',
  );
  await captureScreenshot('map-view-limit');

  await getButton(page, 'List').click();
  await captureScreenshot('map-view-list-limit');

  await getButton(page, 'Back').click();
  await openMap(page, ANTIMERIDIAN_MAP_NAME);
  await captureScreenshot('map-view-antimeridian');

  await getButton(page, 'Back').click();
  await openMap(page, EMPTY_MAP_NAME);
  await captureScreenshot('map-view-empty');

  await getButton(page, 'List').click();
  await captureScreenshot('map-view-list-empty');
});

test('deleted map', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday', settings: {hasMapsKey: false}});
  await getButton(page, 'Edit Chicago coffee').click();
  await getButton(page, 'Delete map').click();
  await app.waitUntilIdle();
  // The card stays until the list has been read again.
  await app.updateSettings({
    databaseReads: 'slow',
    faultSqlPattern: 'AS markerCount',
  });
  await getButton(page, 'Delete').click();
  await getButton(page, 'Dismiss message').click();
  await openMap(page);
  await app.updateSettings({databaseReads: 'normal'});
  await expect(page.getByText('This map was deleted')).toBeVisible();
  await captureScreenshot('map-view-deleted');
});
