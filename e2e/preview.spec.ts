import {openMap} from './support/navigation';
import {expect, test} from './support/test';

/** No marker of "Chicago coffee" and no control covers this point. */
const EMPTY_POSITION = {x: 350, y: 240};

test('opens empty, like a fresh install', async ({app, page}) => {
  await app.open();

  await expect(page.getByText('No maps yet')).toBeVisible();
});

test('keeps the database over a reload', async ({app, page}) => {
  await app.open({data: 'everyday'});

  await app.restart();

  await expect(page.getByText('Chicago coffee')).toBeVisible();
});

test('reports a held pointer on the map as a long press', async ({
  app,
  page,
}) => {
  await app.open({data: 'everyday'});
  await openMap(page);

  await app.longPressMap(EMPTY_POSITION);

  await expect(page.getByRole('heading', {name: 'New marker'})).toBeVisible();
});

test.describe('dev panel', () => {
  test.use({viewport: {width: 1280, height: 900}});

  test.beforeEach(async ({page}) => {
    await page.goto('/?data=everyday');
    await page
      .frameLocator('iframe')
      .getByRole('button', {name: /^Chicago coffee/})
      .click({timeout: 100_000});
  });

  test('switches the app offline', async ({page}) => {
    await page.getByRole('switch', {name: 'Offline'}).check();

    await expect(
      page.frameLocator('iframe').getByRole('button', {name: 'Show list'}),
    ).toBeVisible();
  });

  test('replaces the data with the sample maps', async ({page}) => {
    await page.getByRole('button', {name: 'Load sample data'}).click();

    await expect(
      page.frameLocator('iframe').getByText('5 of 100 maps'),
    ).toBeVisible({timeout: 60_000});
  });

  test('erases all data', async ({page}) => {
    await page.getByRole('button', {name: 'Erase everything'}).click();

    await expect(
      page.frameLocator('iframe').getByText('No maps yet'),
    ).toBeVisible();
  });
});
