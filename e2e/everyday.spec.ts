import {getButton, getField} from './support/locators';
import {openMap} from './support/navigation';
import {expect, test} from './support/test';

const LONG_PRESS_DURATION_MS = 1000;
const RESULT_LABEL = 'Corner Roastery, in Chicago coffee';

test('Back returns from a marker to the search results', async ({
  app,
  page,
}) => {
  await app.open({data: 'everyday'});
  await page.getByRole('searchbox').fill('corner roast');
  await getButton(page, RESULT_LABEL).click();

  await getButton(page, 'Back').click();

  await expect(getButton(page, RESULT_LABEL)).toBeVisible();
});

test('Undo restores a deleted marker with its images', async ({app, page}) => {
  await app.open({data: 'everyday'});
  await page.getByRole('searchbox').fill('corner roast');
  await getButton(page, RESULT_LABEL).click();
  await getButton(page, 'Delete marker').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Nothing matches')).toBeVisible();

  await getButton(page, 'Undo').click();

  await getButton(page, RESULT_LABEL).click();
  await expect(getButton(page, 'Photo 1 of 4')).toBeVisible();
});

test('a long press selects a marker to move', async ({app, page}) => {
  await app.open({data: 'everyday', settings: {hasMapsKey: false}});
  await openMap(page);
  await page.getByRole('searchbox').fill('corner roast');
  await getButton(page, 'Corner Roastery').click({
    delay: LONG_PRESS_DURATION_MS,
  });

  await getButton(page, 'Move').click();
  await page.getByRole('radio', {name: 'Date nights'}).click();
  await getButton(page, 'Move').click();

  await getButton(page, 'Back').click();
  await page
    .getByRole('searchbox', {name: 'Search maps and markers'})
    .fill('corner roast');
  await expect(
    getButton(page, 'Corner Roastery, in Date nights'),
  ).toBeVisible();
});

test('a draft with an image survives a restart during a capture', async ({
  app,
  page,
}) => {
  await app.open({settings: {hasMapsKey: false}});
  await getButton(page, 'Create a map').click();
  await getField(page, 'Name').fill('Paris');
  await getButton(page, 'Save').click();
  await page
    .getByRole('searchbox', {name: 'Search Paris'})
    .fill('48.8584, 2.2945');
  await getButton(page, 'Add a marker at 48.85840, 2.29450').click();
  await getButton(page, 'Add photos').click();
  await app.chooseImages(getButton(page, 'Choose from library'), 1);
  await getField(page, 'Title').fill('Tower');
  await getButton(page, 'Add photos').click();
  await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Take a photo').click(),
  ]);

  await app.restart();
  await getButton(page, 'Save marker').click();

  await getButton(page, 'Tower').click();
  await expect(getButton(page, 'Photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});
