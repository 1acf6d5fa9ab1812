import {getButton} from '../support/locators';
import {openMap} from '../support/navigation';
import {expect, test} from '../support/test';

const DAY_MS = 86_400_000;

test('recently deleted', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday', settings: {hasMapsKey: false}});
  await openMap(page, 'Weekend hikes');
  await getButton(page, 'Select markers').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Delete').click();
  await page.getByRole('dialog').getByLabel('Delete', {exact: true}).click();
  await getButton(page, 'Dismiss message').click();
  await app.updateSettings({clockOffsetMs: 27 * DAY_MS});
  await getButton(page, 'Edit map').click();
  await getButton(page, 'Delete map').click();
  await getButton(page, 'Delete').click();
  await app.restart();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Recently deleted').click();
  await captureScreenshot('recently-deleted');

  await getButton(page, /^Restore /)
    .nth(1)
    .click();
  await captureScreenshot('recently-deleted-map-gone');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete all').click();
  await captureScreenshot('recently-deleted-delete-all');

  await getButton(page, 'Delete all').click();
  await captureScreenshot('recently-deleted-empty');
});

test('loading and failure', async ({app, page, captureScreenshot}) => {
  await app.open();
  await getButton(page, 'Settings').click();
  await app.waitUntilIdle();
  await app.updateSettings({
    databaseReads: 'slow',
    faultSqlPattern: 'AS mapStatus',
  });
  await getButton(page, 'Recently deleted').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreenshot('recently-deleted-loading');

  await app.updateSettings({databaseReads: 'failing'});
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreenshot('recently-deleted-error');
});
