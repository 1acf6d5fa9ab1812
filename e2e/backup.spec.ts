import type {Page} from '@playwright/test';
import {strFromU8, unzipSync} from 'fflate';

import {AppDriver} from './support/AppDriver';
import {
  createUniqueEmail,
  purchaseSubscription,
  signIn,
} from './support/account';
import {FIXTURE_BACKUP, importBackupFile} from './support/backup';
import {getButton} from './support/locators';
import {expect, test} from './support/test';

function readArchiveFiles(content: Buffer) {
  return unzipSync(new Uint8Array(content), {
    filter: ({name}) => !name.endsWith('/'),
  });
}

function readDataText(content: Buffer) {
  return strFromU8(readArchiveFiles(content)['data.json']!);
}

async function exportBackupFile(app: AppDriver, page: Page) {
  await getButton(page, 'Export backup file').click();
  return (await app.captureDownload(getButton(page, 'Save as…'))).content;
}

test('an imported backup survives a restart and exports the same files', async ({
  app,
  page,
}) => {
  await app.open();
  await getButton(page, 'Settings').click();
  await importBackupFile(app, page, FIXTURE_BACKUP);

  await app.restart();
  await getButton(page, 'Settings').click();

  expect(readArchiveFiles(await exportBackupFile(app, page))).toEqual(
    readArchiveFiles(FIXTURE_BACKUP),
  );
});

test('signing in on a second phone brings the entitlement and the maps', async ({
  app,
  page,
  browser,
}) => {
  const email = createUniqueEmail();
  await app.open();
  await signIn(page, email);
  await purchaseSubscription(page);
  await importBackupFile(app, page, FIXTURE_BACKUP);
  await getButton(page, 'Back up now').click();
  await expect(
    page.getByText('Backed up 2 maps, 3 markers, 3 photos'),
  ).toBeVisible();

  const secondContext = await browser.newContext();
  const secondPage = await secondContext.newPage();
  const secondApp = new AppDriver(secondPage);
  await secondApp.open();
  await signIn(secondPage, email);
  await getButton(secondPage, 'Restore my maps').click();

  await expect(
    secondPage.getByText('Restored 2 maps, 3 markers, 3 photos'),
  ).toBeVisible();
  await expect(secondPage.getByText(/Active until/).first()).toBeVisible();
  expect(
    readArchiveFiles(await exportBackupFile(secondApp, secondPage)),
  ).toEqual(readArchiveFiles(FIXTURE_BACKUP));
  await secondContext.close();
});

test('the sample data imports from its own export', async ({app, page}) => {
  await app.open({data: 'everyday'});
  await getButton(page, 'Settings').click();
  const firstExport = await exportBackupFile(app, page);

  await importBackupFile(app, page, firstExport);

  expect(readDataText(await exportBackupFile(app, page))).toBe(
    readDataText(firstExport),
  );
});
