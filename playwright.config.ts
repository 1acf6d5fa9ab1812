import {defineConfig} from '@playwright/test';

import {findChromium} from './e2e/support/findChromium';

const PREVIEW_PORT = 8091;
const PHONE_VIEWPORT = {width: 390, height: 844};
const SMALL_PHONE_VIEWPORT = {width: 320, height: 568};

/** The address of a running preview. Without it, Playwright starts its own. */
const previewUrl = process.env.PREVIEW_URL;
const baseURL = previewUrl ?? `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking'],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testIgnore: 'e2e/screenshots/**'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: {deviceScaleFactor: 2},
    },
    {
      name: 'screenshots-small',
      testDir: 'e2e/screenshots',
      use: {deviceScaleFactor: 2, viewport: SMALL_PHONE_VIEWPORT},
    },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npx webpack serve --port ${PREVIEW_PORT} --no-client --no-hot --no-live-reload --no-devtool`,
        url: baseURL,
        timeout: 300_000,
      },
});
