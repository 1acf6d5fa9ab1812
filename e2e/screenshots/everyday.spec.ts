import {
  ANTIMERIDIAN_MAP_NAME,
  LONGEST_MAP_NAME,
} from '../../dev/sampleData/extremes/names';
import {getButton, getField} from '../support/locators';
import {openMap} from '../support/navigation';
import {expect, test} from '../support/test';

const PLACE_LINK =
  'https://www.google.com/maps/place/Caf%C3%A9+Sol/@41.8,-87.6,14z/data=!3d41.8902!4d-87.6412';
const SHORT_LINK = 'https://maps.app.goo.gl/AbCdEf123';

test('search everything', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday'});
  await page.getByRole('searchbox').fill('coffee');
  await captureScreenshot('search-results');

  await page.getByRole('searchbox').fill('wi');
  await captureScreenshot('search-results-markers');

  await page.getByRole('searchbox').fill('xyz');
  await captureScreenshot('search-no-match');

  await getButton(page, 'Clear search').click();
  await app.waitUntilIdle();
  await app.updateSettings({databaseReads: 'slow'});
  await page.getByRole('searchbox').fill('park');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreenshot('search-loading');

  await app.updateSettings({databaseReads: 'failing'});
  await captureScreenshot('search-error');
});

test('map tools', async ({app, page, captureScreenshot}) => {
  await app.open({
    data: 'everyday',
    settings: {location: 'granted', clipboardText: SHORT_LINK},
  });
  await openMap(page);
  await page.getByRole('searchbox').fill(PLACE_LINK);
  await captureScreenshot('paste-position');

  await page.getByRole('searchbox').fill(SHORT_LINK);
  await getButton(page, 'Corner Roastery marker').dispatchEvent('click');
  await captureScreenshot('paste-short-link');

  await getButton(page, 'Clear search text').click();
  await getButton(page, 'Map type').click();
  await captureScreenshot('map-type');

  await page.getByRole('radio', {name: 'Standard'}).click();
  await getButton(page, 'Add at my location').click();
  await captureScreenshot('marker-editor-at-location');

  await getButton(page, 'Adjust position').click();
  await getButton(page, 'Paste').click();
  await captureScreenshot('paste-position-screen');
});

test('sort and selection', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday', settings: {location: 'granted'}});
  await openMap(page);
  await getButton(page, 'List').click();
  await getButton(page, 'Sort: Newest').click();
  await captureScreenshot('sort-options');

  await page.getByRole('radio', {name: 'Distance'}).click();
  await captureScreenshot('sort-distance');

  await getButton(page, 'Select markers').click();
  await captureScreenshot('selection-empty');

  await getButton(page, 'Select all').click();
  await page.getByRole('checkbox', {checked: true}).nth(1).click();
  await captureScreenshot('selection');

  await getButton(page, 'Tag').click();
  await captureScreenshot('selection-tag-add');

  await page.getByRole('radio', {name: 'Remove a tag'}).click();
  await page.getByRole('radio', {name: 'espresso'}).click();
  await captureScreenshot('selection-tag-remove');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Icon').click();
  await captureScreenshot('selection-icon');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Move').click();
  await page.getByRole('radio', {name: 'Lisbon in May'}).click();
  await captureScreenshot('selection-move');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete').click();
  await captureScreenshot('selection-delete');

  await getButton(page, 'Delete').click();
  await captureScreenshot('selection-undo');
});

test('selection over the limit', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'extremes', settings: {hasMapsKey: false}});
  await openMap(page, ANTIMERIDIAN_MAP_NAME);
  await getButton(page, 'Select markers').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Copy').click();
  await page.getByRole('radio', {name: LONGEST_MAP_NAME}).click();
  await getButton(page, 'Copy').click();
  await captureScreenshot('selection-limit');
});

test('distance sort without a location', async ({
  app,
  page,
  captureScreenshot,
}) => {
  await app.open({data: 'everyday', settings: {location: 'slow'}});
  await openMap(page);
  await getButton(page, 'List').click();
  await getButton(page, 'Sort: Newest').click();
  await page.getByRole('radio', {name: 'Distance'}).click();
  await captureScreenshot('sort-distance-locating');

  await app.updateSettings({location: 'denied'});
  await expect(page.getByText('Sorting by distance needs')).toBeVisible();
  await captureScreenshot('sort-distance-no-location');
});

test('pasted marker and its draft', async ({app, page, captureScreenshot}) => {
  await app.open({settings: {hasMapsKey: false, location: 'timeout'}});
  await getButton(page, 'Create a map').click();
  await getField(page, 'Name').fill('Cafés');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add at my location').click();
  await captureScreenshot('paste-no-location');

  await page.getByRole('searchbox').fill(PLACE_LINK);
  await captureScreenshot('paste-no-key');

  await getButton(page, /^Add a marker at/).click();
  await getField(page, 'Note').fill('Try the churros.');
  await app.updateSettings({location: 'granted'});
  await app.runInBackground(1000);
  await app.restart();
  await expect(page.getByText('Your unsaved changes')).toBeVisible();
  await captureScreenshot('marker-editor-recovered');

  await getButton(page, 'Save marker').click();
  await getButton(page, 'Café Sol').click();
  await captureScreenshot('marker-detail-distance');
});
