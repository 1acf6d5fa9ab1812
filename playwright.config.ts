import {type Project, type ViewportSize, defineConfig} from '@playwright/test';

import {API_URL} from './e2e/support/apiUrl';
import {findChromium} from './e2e/support/findChromium';

const PREVIEW_PORT = 8091;
const PHONE_VIEWPORT = {width: 390, height: 844};
const SMALL_PHONE_VIEWPORT = {width: 320, height: 568};

/** The address of a running preview. Without it, Playwright starts its own preview and server. */
const previewUrl = process.env.PREVIEW_URL;
const baseURL = previewUrl ?? `http://localhost:${PREVIEW_PORT}`;

function createScreenshotProject(
  name: string,
  viewport: ViewportSize,
): Project {
  return {
    name,
    testDir: 'e2e/screenshots',
    // One test captures several states, each in both color schemes.
    timeout: 480_000,
    // Reduced motion skips camera animations, whose frames are rendered on the CPU.
    use: {
      viewport,
      deviceScaleFactor: 2,
      contextOptions: {reducedMotion: 'reduce'},
    },
  };
}

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 30_000},
  use: {
    baseURL,
    actionTimeout: 40_000,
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
    createScreenshotProject('screenshots', PHONE_VIEWPORT),
    createScreenshotProject('screenshots-small', SMALL_PHONE_VIEWPORT),
  ],
  webServer: previewUrl
    ? undefined
    : [
        {
          command: `npx webpack serve --port ${PREVIEW_PORT} --no-client --no-hot --no-live-reload --no-devtool`,
          url: baseURL,
          timeout: 300_000,
        },
        {
          command:
            'poetry -C server run python -m dev --temporary-database --no-reload',
          env: {PORT: new URL(API_URL).port},
          url: `${API_URL}/health/ready`,
          timeout: 120_000,
          // The server drops its temporary database on SIGTERM.
          gracefulShutdown: {signal: 'SIGTERM', timeout: 30_000},
        },
      ],
});
