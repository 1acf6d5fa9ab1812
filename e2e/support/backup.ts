import {type Page, expect} from '@playwright/test';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import type {AppDriver} from './AppDriver';
import {getButton} from './locators';

/** 2 maps, 3 markers and 3 images. */
export const FIXTURE_BACKUP = readFileSync(
  path.resolve(__dirname, '../../test/fixtures/backup/version-1.zip'),
);

/** From Settings. */
export function chooseBackupFile(
  app: AppDriver,
  page: Page,
  content: Uint8Array,
): Promise<void> {
  return app.chooseDocument(getButton(page, 'Import backup file'), {
    fileName: 'backup.zip',
    content: Buffer.from(content),
  });
}

/** From Settings. */
export async function importBackupFile(
  app: AppDriver,
  page: Page,
  content: Uint8Array,
): Promise<void> {
  await chooseBackupFile(app, page, content);
  await getButton(page, 'Replace everything').click();
  await expect(page.getByText(/^Restored /)).toBeVisible();
}
