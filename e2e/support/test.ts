import {test as baseTest, expect} from '@playwright/test';

import {AppDriver} from './AppDriver';
import {captureScreenshot} from './captureScreenshot';

interface Fixtures {
  app: AppDriver;
  /** Writes screenshots/WIDTHxHEIGHT/NAME.light.png and NAME.dark.png. */
  captureScreenshot: (name: string) => Promise<void>;
}

const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1'];

function isExternalUrl(url: string): boolean {
  return (
    url.startsWith('http') && !LOCAL_HOSTNAMES.includes(new URL(url).hostname)
  );
}

/** A test fails on an uncaught error in the page, and on a request to another host. */
export const test = baseTest.extend<Fixtures>({
  page: async ({page}, provide) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.stack || error.message));
    page.on('request', request => {
      if (isExternalUrl(request.url())) {
        problems.push(`External request to ${request.url()}`);
      }
    });
    await provide(page);
    expect(problems).toEqual([]);
  },
  app: ({page}, provide) => provide(new AppDriver(page)),
  captureScreenshot: ({page}, provide) =>
    provide(name => captureScreenshot(page, name)),
});

export {expect};
