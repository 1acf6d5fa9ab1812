import {getButton} from './support/locators';
import {openMarker} from './support/navigation';
import {expect, test} from './support/test';

test('shows a route from the server', async ({app, page}) => {
  await app.open({data: 'everyday'});
  await openMarker(page);

  await getButton(page, 'Route').click();

  await expect(page.getByRole('heading', {name: /^\d+ min$/})).toBeVisible();
  await expect(page.getByText('1.3 km · Driving')).toBeVisible();
});

test('reports no Street View for a marker in the mountains', async ({
  app,
  page,
}) => {
  await app.open({data: 'everyday'});
  await openMarker(page, 'Snow Lake', 'Weekend hikes');

  await getButton(page, 'Street View').click();

  await expect(page.getByText('No Street View here')).toBeVisible();
});
