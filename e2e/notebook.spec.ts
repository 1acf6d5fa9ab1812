import type {Page} from '@playwright/test';

import type {AppDriver} from './support/AppDriver';
import {getButton, getField} from './support/locators';
import {openMap, openMarker} from './support/navigation';
import {expect, test} from './support/test';

const DRAG_STEP_COUNT = 30;
const DRAG_STEP_DURATION_MS = 8;

async function createMapWithMarker(app: AppDriver, page: Page) {
  await getButton(page, 'Create a map').click();
  await getField(page, 'Name').fill('Rome');
  await getButton(page, 'Save').click();
  await app.waitUntilIdle();
  await app.longPressMap();
  await getField(page, 'Title').fill('Caffè Sole');
  await getField(page, 'Note').fill('Stand at the bar.');
  await getField(page, 'Tags').fill('coffee, morning');
  await getField(page, 'Phone').fill('+1 312 555 0142');
  await getField(page, 'Website').fill('example.org');
  await getButton(page, /^Icon and colour/).click();
  await page.getByRole('radio', {name: 'Coffee'}).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Add photos').click();
  await app.chooseImages(getButton(page, 'Choose from library'), 2);
  await getButton(page, 'Save marker').click();
  await expect(page.getByText('Marker saved')).toBeVisible();
}

/** Accelerates like a finger, with explicit timestamps: a gesture's direction comes from its initial velocity. */
async function dragPointer(
  page: Page,
  [startX, startY]: [number, number],
  [endX, endY]: [number, number],
) {
  const session = await page.context().newCDPSession(page);
  const startTimeMs = Date.now();

  function dispatchStep(
    type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
    stepIndex: number,
  ) {
    const progress = (stepIndex / DRAG_STEP_COUNT) ** 2;
    return session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      x: startX + (endX - startX) * progress,
      y: startY + (endY - startY) * progress,
      timestamp: (startTimeMs + stepIndex * DRAG_STEP_DURATION_MS) / 1000,
    });
  }

  await dispatchStep('mousePressed', 0);
  for (let stepIndex = 1; stepIndex <= DRAG_STEP_COUNT; stepIndex++) {
    await dispatchStep('mouseMoved', stepIndex);
  }
  await dispatchStep('mouseReleased', DRAG_STEP_COUNT);
}

test('the Name field of a new map has the focus', async ({app, page}) => {
  await app.open();

  await getButton(page, 'Create a map').click();

  await expect(getField(page, 'Name')).toBeFocused();
});

test('a new marker is complete after a restart', async ({app, page}) => {
  await app.open();
  await createMapWithMarker(app, page);

  await app.restart();
  await getButton(page, 'Caffè Sole marker').click();
  await getButton(page, 'Caffè Sole').click();
  await getButton(page, 'Edit marker').click();

  await expect(getField(page, 'Note')).toHaveValue('Stand at the bar.');
  await expect(getField(page, 'Phone')).toHaveValue('+1 312 555 0142');
  await expect(getField(page, 'Website')).toHaveValue('https://example.org');
  await expect(getButton(page, /^Remove tag/)).toHaveText([
    'coffee',
    'morning',
  ]);
  await expect(getButton(page, /^Icon and colour/)).toContainText('Coffee');
  await expect(getButton(page, /^Remove photo/)).toHaveCount(2);
});

test('an image is decodable after a restart', async ({app, page}) => {
  await app.open({data: 'everyday'});

  await app.restart();
  await openMarker(page, 'Morning Bakery');

  await expect(getButton(page, 'Photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});

test('a tag and text narrow the map to one marker', async ({app, page}) => {
  await app.open({data: 'everyday'});
  await openMap(page);

  await page.getByRole('checkbox', {name: 'espresso'}).click();
  await page.getByRole('searchbox').fill('CORNER ROAST');

  await expect(getButton(page, / marker$/)).toHaveCount(1);
  await expect(getButton(page, 'Corner Roastery marker')).toBeInViewport();
});

test('a marker opens in another map app', async ({app, page}) => {
  await app.open({data: 'everyday'});
  await openMarker(page);

  await getButton(page, 'Open in…').click();
  await getButton(page, 'Apple Maps').click();

  expect(await app.getLastOpenedUrl()).toMatch(
    /^maps:\/\/\?ll=41\.\d+,-87\.\d+&q=Corner%20Roastery$/,
  );
});

test('a marker tap brings its card into view', async ({app, page}) => {
  await app.open({data: 'everyday'});
  await openMap(page);
  await getButton(page, 'Corner Roastery marker').click();

  await getButton(page, 'Lakefront bench marker').dispatchEvent('click');

  await expect(getButton(page, 'Lakefront bench')).toBeInViewport({ratio: 1});
});

test('a sideways swipe shows the next image', async ({app, page}) => {
  await app.open({data: 'everyday'});
  await openMarker(page);
  await getButton(page, 'Photo 1 of 4').click();
  await app.waitUntilIdle();

  await dragPointer(page, [360, 420], [30, 420]);

  await expect(page.getByRole('heading', {name: '2 of 4'})).toBeVisible();
});

test('a downward swipe closes the image viewer', async ({app, page}) => {
  await app.open({data: 'everyday'});
  await openMarker(page);
  await getButton(page, 'Photo 1 of 4').click();
  await app.waitUntilIdle();

  await dragPointer(page, [195, 380], [195, 720]);

  await expect(getButton(page, 'Edit marker')).toBeVisible();
});
