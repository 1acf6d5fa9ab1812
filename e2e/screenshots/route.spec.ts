import {encode} from '@mapbox/polyline';
import type {Route} from '@playwright/test';

import {
  LONGEST_MAP_NAME,
  LONGEST_MARKER_TITLE,
} from '../../dev/sampleData/extremes/names';
import {getButton, getField} from '../support/locators';
import {openListedMarker, openMap, openMarker} from '../support/navigation';
import {expect, test} from '../support/test';

const ROUTE_URL_PATTERN = /\/route\?/;

/** The dev server answers with a straight line. This one follows Chicago's streets. */
function fulfillStreetRoute(route: Route): Promise<void> {
  const polyline = encode([
    [41.8916, -87.634],
    [41.8892, -87.634],
    [41.88905, -87.6444],
    [41.88682, -87.6443],
    [41.88677, -87.6487],
  ]);
  return route.fulfill({
    json: {distanceMeters: 1740, durationSeconds: 380, polyline},
  });
}

test('route', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday', settings: {location: 'slow'}});
  await openMarker(page);
  const pendingRoutes: Route[] = [];
  await page.route(ROUTE_URL_PATTERN, route => pendingRoutes.push(route));
  await getButton(page, 'Route').click();
  await captureScreenshot('route-locating');

  await app.updateSettings({location: 'granted'});
  await expect(page.getByText('Finding a route…')).toBeVisible();
  await captureScreenshot('route-loading');

  await Promise.all(pendingRoutes.map(fulfillStreetRoute));
  await expect(page.getByText('1.7 km · Driving')).toBeVisible();
  await captureScreenshot('route');

  await getButton(page, 'From: My location').click();
  await captureScreenshot('route-origin');

  await page.route(ROUTE_URL_PATTERN, route => route.abort());
  await page.getByRole('radio', {name: 'Morning Bakery'}).click();
  await expect(page.getByText('Route not available')).toBeVisible();
  await captureScreenshot('route-unavailable');

  await app.updateSettings({isOffline: true});
  await captureScreenshot('route-offline');
});

test('no location', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'extremes', settings: {location: 'timeout'}});
  await openMarker(page, LONGEST_MARKER_TITLE, LONGEST_MAP_NAME);
  await getButton(page, 'Route').click();
  await expect(page.getByText('Choose a starting point')).toBeVisible();
  await captureScreenshot('route-location-timeout');

  await app.updateSettings({location: 'denied'});
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Location is off for Pinfolio')).toBeVisible();
  await captureScreenshot('route-location-denied');

  await getButton(page, 'Choose a marker').click();
  await captureScreenshot('route-origin-longest');

  await page.getByRole('searchbox', {name: 'Search markers'}).fill('xyz');
  await captureScreenshot('route-origin-no-match');
});

test('no maps key', async ({app, page, captureScreenshot}) => {
  await app.open({data: 'everyday', settings: {hasMapsKey: false}});
  await openMap(page);
  await openListedMarker(page, 'Corner Roastery');
  await page.route(ROUTE_URL_PATTERN, fulfillStreetRoute);
  await getButton(page, 'Route').click();
  await expect(page.getByText('1.7 km · Driving')).toBeVisible();
  await captureScreenshot('route-no-maps-key');
});

test('no other marker', async ({app, page, captureScreenshot}) => {
  await app.open();
  await getButton(page, 'Create a map').click();
  await getField(page, 'Name').fill('Errands');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add at my location').click();
  await getField(page, 'Title').fill('Post office');
  await getButton(page, 'Save marker').click();
  await getButton(page, 'List').click();
  await openListedMarker(page, 'Post office');
  await getButton(page, 'Route').click();
  await getButton(page, 'From: My location').click();
  await captureScreenshot('route-origin-empty');
});
