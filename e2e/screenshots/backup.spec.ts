import type {Page, Route} from '@playwright/test';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {randomUUID} from 'node:crypto';

import {AppDriver} from '../support/AppDriver';
import {
  createUniqueEmail,
  purchaseSubscription,
  signIn,
} from '../support/account';
import {
  FIXTURE_BACKUP,
  chooseBackupFile,
  importBackupFile,
} from '../support/backup';
import {captureScreenshot as capturePageScreenshot} from '../support/captureScreenshot';
import {getButton} from '../support/locators';
import {expect, test} from '../support/test';

const IMAGE_URL_PATTERN = '**/backups/*/images/*';
const FIXTURE_DATA = unzipSync(FIXTURE_BACKUP)['data.json']!;

function createOverLimitBackup(): Uint8Array {
  const data = JSON.parse(strFromU8(FIXTURE_DATA));
  data.markers = Array.from({length: 112}, () => ({
    ...data.markers[1],
    id: randomUUID(),
  }));
  return zipSync({'data.json': strToU8(JSON.stringify(data))});
}

/** Holds every image transfer after the first five. The returned function fails the held ones. */
async function holdImageTransfers(page: Page): Promise<() => Promise<void>> {
  const heldRoutes: Route[] = [];
  let requestCount = 0;
  await page.route(IMAGE_URL_PATTERN, route =>
    ++requestCount <= 5 ? route.continue() : heldRoutes.push(route),
  );
  return async () => {
    await expect.poll(() => heldRoutes.length).toBe(4);
    await Promise.all(heldRoutes.map(route => route.abort()));
    await page.unroute(IMAGE_URL_PATTERN);
  };
}

function scrollToBackupRows(page: Page): Promise<void> {
  return getButton(page, 'Back up now').evaluate(row =>
    row.scrollIntoView({block: 'center'}),
  );
}

test('backup file', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday'});
  await getButton(page, 'Settings').click();
  await scrollToBackupRows(page);
  await captureScreenshot('backup-rows-free');

  await app.updateSettings({archiving: 'slow'});
  await getButton(page, 'Export backup file').click();
  await expect(page.getByText('Packing the file…')).toBeVisible();
  await captureScreenshot('backup-export-running');

  await app.updateSettings({archiving: 'normal'});
  await expect(getButton(page, 'Save as…')).toBeVisible();
  await captureScreenshot('backup-export-ready');

  await app.captureDownload(getButton(page, 'Save as…'));
  await captureScreenshot('backup-export-saved');

  await expect(page.getByText(/^Saved /)).toBeHidden();
  await chooseBackupFile(app, page, FIXTURE_BACKUP);
  await expect(getButton(page, 'Replace everything')).toBeVisible();
  await captureScreenshot('backup-import-compare');

  await app.captureDownload(getButton(page, 'Save a backup first'));
  await expect(
    page.getByText('A backup of this phone is saved.'),
  ).toBeVisible();
  await captureScreenshot('backup-import-saved-first');

  await getButton(page, 'Cancel').click();
  await chooseBackupFile(app, page, zipSync({'data.json': FIXTURE_DATA}));
  await expect(getButton(page, 'Replace everything')).toBeVisible();
  await captureScreenshot('backup-import-missing-photos');

  await getButton(page, 'Cancel').click();
  await chooseBackupFile(app, page, createOverLimitBackup());
  await expect(page.getByText('“Lisbon” has 112 markers')).toBeVisible();
  await captureScreenshot('backup-import-refused');

  await getButton(page, 'Close').click();
  await app.deleteImageFiles();
  await getButton(page, 'Export backup file').click();
  await expect(page.getByText(/^Left out/)).toBeVisible();
  await captureScreenshot('backup-export-missing-photos');
});

test('cloud backup', async ({app, page, browser, captureScreenshot}) => {
  const email = createUniqueEmail();
  await app.open({data: 'everyday'});
  await signIn(page, email);
  await purchaseSubscription(page);
  await scrollToBackupRows(page);
  await getButton(page, 'Restore').click();
  await captureScreenshot('backup-cloud-list-empty');

  await getButton(page, 'Close').click();
  const failHeldTransfers = await holdImageTransfers(page);
  await getButton(page, 'Back up now').click();
  await expect(page.getByText(/^Photo \d+ of/)).toBeVisible();
  await captureScreenshot('backup-cloud-uploading');

  await failHeldTransfers();
  await expect(page.getByText('Backup stopped at photo')).toBeVisible();
  await captureScreenshot('backup-cloud-failed');

  await getButton(page, 'Close').click();
  await scrollToBackupRows(page);
  await captureScreenshot('backup-rows-unfinished');

  await getButton(page, 'Retry').click();
  await expect(page.getByText(/^Backed up /)).toBeVisible();
  await captureScreenshot('backup-cloud-done');

  await importBackupFile(app, page, FIXTURE_BACKUP);
  await getButton(page, 'Back up now').click();
  await expect(page.getByText(/^Restored /)).toBeHidden();
  await captureScreenshot('backup-cloud-much-smaller');

  await getButton(page, 'Back up anyway').click();
  await expect(page.getByText('2 backups in the cloud')).toBeVisible();
  await getButton(page, 'Restore').click();
  await expect(page.getByText(/^Backed up /)).toBeHidden();
  await captureScreenshot('backup-cloud-list');

  await getButton(page, /^Delete backup from/)
    .first()
    .click();
  await captureScreenshot('backup-cloud-delete');

  await page.route('**/backups', route => route.abort());
  await getButton(page, 'Delete backup').click();
  await expect(page.getByText('Couldn’t load your backups.')).toBeVisible();
  await captureScreenshot('backup-cloud-list-error');

  await getButton(page, 'Close').click();
  await app.updateSettings({isOffline: true});
  await captureScreenshot('backup-rows-offline');

  const secondContext = await browser.newContext();
  const secondPage = await secondContext.newPage();
  const secondApp = new AppDriver(secondPage);
  await secondApp.open();
  await signIn(secondPage, email);
  await expect(getButton(secondPage, 'Restore my maps')).toBeVisible();
  await capturePageScreenshot(secondPage, 'backup-cloud-offer');

  const failHeldDownloads = await holdImageTransfers(secondPage);
  await getButton(secondPage, 'Restore my maps').click();
  await expect(secondPage.getByText(/^Photo \d+ of/)).toBeVisible();
  await capturePageScreenshot(secondPage, 'backup-cloud-downloading');

  await failHeldDownloads();
  await expect(secondPage.getByText('Restore stopped at photo')).toBeVisible();
  await capturePageScreenshot(secondPage, 'backup-cloud-download-failed');

  await secondApp.updateSettings({databaseWrites: 'slow'});
  await getButton(secondPage, 'Retry').click();
  await expect(secondPage.getByText('Replacing your maps…')).toBeVisible();
  await capturePageScreenshot(secondPage, 'backup-cloud-replacing');
  await secondContext.close();
});

test('cloud backups loading', async ({app, page, captureScreenshot}) => {
  await app.open();
  await page.route('**/backups', () => undefined);
  await signIn(page, createUniqueEmail());
  await scrollToBackupRows(page);
  await captureScreenshot('backup-rows-loading');

  await getButton(page, 'Restore').click();
  await captureScreenshot('backup-cloud-list-loading');
});
