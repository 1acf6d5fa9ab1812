import {LONGEST_MAP_NAME} from '../../dev/sampleData/extremes/names';
import {getButton, getField} from '../support/locators';
import {expect, test} from '../support/test';

test('first map', async ({app, page, captureScreenshot}) => {
  await app.open();
  await expect(page.getByText('No maps yet')).toBeVisible();
  await captureScreenshot('map-list-empty');

  await getButton(page, 'Create a map').click();
  await captureScreenshot('map-editor-new');

  await getField(page, 'Purpose (optional)').fill('Far too long. '.repeat(15));
  await getButton(page, 'Save').click();
  await captureScreenshot('map-editor-invalid');

  await getField(page, 'Name').fill('Rome in spring');
  await getField(page, 'Purpose (optional)').fill('Three days, mostly on foot');
  await page.getByRole('radio', {name: 'Pink'}).click();
  await app.updateSettings({databaseWrites: 'slow'});
  await getButton(page, 'Save').click();
  await captureScreenshot('map-editor-saving');

  await app.updateSettings({databaseWrites: 'failing'});
  await captureScreenshot('map-editor-failed');

  await getButton(page, 'Cancel').click();
  await captureScreenshot('map-editor-discard');
});

test('everyday maps', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday'});
  await expect(page.getByText('5 of 100 maps')).toBeVisible();
  await captureScreenshot('map-list');

  await getButton(page, 'Edit Chicago coffee').click();
  await captureScreenshot('map-editor-edit');

  await getButton(page, 'Delete map').click();
  await captureScreenshot('map-editor-delete');
});

test('100 maps', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'extremes'});
  await expect(page.getByText('100 of 100 maps')).toBeVisible();
  await captureScreenshot('map-list-limit');

  await getButton(page, `Edit ${LONGEST_MAP_NAME}`).click();
  await captureScreenshot('map-editor-longest');
});

test('launch failures', async ({app, page, captureScreenshot}) => {
  await app.open({settings: {databaseOpen: 'failing'}});
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreenshot('app-failure');

  await app.updateSettings({databaseOpen: 'normal', databaseReads: 'slow'});
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreenshot('map-list-loading');

  await app.updateSettings({databaseReads: 'failing'});
  await captureScreenshot('map-list-error');
});
