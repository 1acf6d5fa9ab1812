import {getButton, getField} from '../support/locators';
import {expect, test} from '../support/test';

test('rename and merge', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday'});
  await getButton(page, 'Settings').click();
  await getButton(page, 'Tags').click();
  await captureScreenshot('tags');

  await page.getByRole('searchbox').fill('xyz');
  await captureScreenshot('tags-no-match');
  await getButton(page, 'Clear search').click();

  await getButton(page, /^espresso, /).click();
  await captureScreenshot('tags-rename');

  await getField(page, 'Tag name').fill('quiet');
  await captureScreenshot('tags-merge');
});

test('loading, failure and no tags', async ({app, page, captureScreenshot}) => {
  await app.open();
  await getButton(page, 'Settings').click();
  await app.waitUntilIdle();
  await app.updateSettings({
    databaseReads: 'slow',
    faultSqlPattern: 'AS useCount',
  });
  await getButton(page, 'Tags').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreenshot('tags-loading');

  await app.updateSettings({databaseReads: 'failing'});
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreenshot('tags-error');

  await app.updateSettings({databaseReads: 'normal'});
  await getButton(page, 'Try again').click();
  await captureScreenshot('tags-empty');
});
