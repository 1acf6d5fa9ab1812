import type {Route} from '@playwright/test';

import {getButton} from '../support/locators';
import {openListedMarker, openMap} from '../support/navigation';
import {expect, test} from '../support/test';

const METADATA_URL_PATTERN = /\/streetview\/metadata\?/;

test('street view', async ({app, page, captureScreenshot}) => {
  await app.open({
    data: 'everyday',
    settings: {hasMapsKey: false, isOffline: true},
  });
  await openMap(page);
  await openListedMarker(page, 'Corner Roastery');
  await captureScreenshot('street-view-entry');

  await getButton(page, 'Street View').click();
  await captureScreenshot('street-view-offline');

  const pendingRoutes: Route[] = [];
  await page.route(METADATA_URL_PATTERN, route => pendingRoutes.push(route));
  await app.updateSettings({isOffline: false});
  await captureScreenshot('street-view-loading');

  await Promise.all(pendingRoutes.map(route => route.continue()));
  await expect(page.getByText('Stand-in panorama')).toBeVisible();
  await captureScreenshot('street-view');

  await page.route(METADATA_URL_PATTERN, route =>
    route.fulfill({json: {status: 'ZERO_RESULTS'}}),
  );
  await getButton(page, 'Close').click();
  await getButton(page, 'Street View').click();
  await expect(page.getByText('No Street View here')).toBeVisible();
  await captureScreenshot('street-view-none');
});
