import type {Page} from '@playwright/test';
import path from 'node:path';

import {waitUntilIdle} from './waitUntilIdle';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

export async function captureScreenshot(
  page: Page,
  name: string,
): Promise<void> {
  const {size, isDark} = await page.evaluate(() => ({
    size: `${innerWidth}x${innerHeight}`,
    isDark: matchMedia('(prefers-color-scheme: dark)').matches,
  }));
  // Starting with the current scheme saves one render of the app and its map.
  const colorSchemes = isDark
    ? (['dark', 'light'] as const)
    : (['light', 'dark'] as const);

  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({colorScheme});
    // The page receives the media query's change event with its next frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await waitUntilIdle(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, size, `${name}.${colorScheme}.png`),
    });
  }
}
