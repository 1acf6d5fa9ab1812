import type {Page} from '@playwright/test';

import {getButton} from './locators';

/** From the map list. */
export async function openMap(
  page: Page,
  mapName = 'Chicago coffee',
): Promise<void> {
  await page.getByRole('button', {name: `${mapName}, `}).click();
}

/** From a map in list mode. */
export async function openListedMarker(
  page: Page,
  title: string,
): Promise<void> {
  await page.getByRole('searchbox').fill(title);
  await getButton(page, title).click();
}

/** From the map list. */
export async function openMarker(
  page: Page,
  title = 'Corner Roastery',
  mapName?: string,
): Promise<void> {
  await openMap(page, mapName);
  await getButton(page, 'List').click();
  await openListedMarker(page, title);
}
