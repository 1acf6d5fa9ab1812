import {screen} from '@testing-library/react-native';

import {fillField, pressButton} from '../../../test/interactions';
import {openMapView} from '../../../test/openScreens';
import {failDatabaseStatements, listImageFiles} from '../../../test/seed';

async function openEditMapSheet() {
  const app = await openMapView([{imageCount: 3}, {}]);
  await pressButton('Edit map');
  return app;
}

it('shows the new name after Save', async () => {
  await openEditMapSheet();
  await fillField('Name', 'Kyoto tea');

  await pressButton('Save');

  expect(await screen.findByLabelText('Search Kyoto tea')).toBeOnTheScreen();
});

it('counts what a deletion would remove', async () => {
  await openEditMapSheet();

  await pressButton('Delete map');

  expect(
    await screen.findByText(/^Its 2 markers and 3 photos will be deleted too/),
  ).toBeOnTheScreen();
});

it('returns to the map list after a deletion', async () => {
  await openEditMapSheet();
  await pressButton('Delete map');

  await pressButton('Delete');

  expect(await screen.findByText('No maps yet')).toBeOnTheScreen();
});

it('keeps the image files of a deleted map', async () => {
  const {services} = await openEditMapSheet();
  await pressButton('Delete map');

  await pressButton('Delete');

  await screen.findByText('No maps yet');
  expect(await listImageFiles(services)).toHaveLength(3);
});

it('reports a failed deletion', async () => {
  const {services} = await openEditMapSheet();
  await pressButton('Delete map');
  failDatabaseStatements(services, /^COMMIT/);

  await pressButton('Delete');

  expect(
    await screen.findByText('Couldn’t delete this map. Try again.'),
  ).toBeOnTheScreen();
});

it('keeps the input when the deletion is cancelled', async () => {
  await openEditMapSheet();
  await fillField('Name', 'Kyoto tea');
  await pressButton('Delete map');

  await pressButton('Cancel');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kyoto tea');
});

it('restores the map with its markers on Undo', async () => {
  await openEditMapSheet();
  await pressButton('Delete map');
  await pressButton('Delete');
  await screen.findByText('No maps yet');

  await pressButton('Undo');

  expect(
    await screen.findByRole('button', {name: /^Tokyo coffee, 2 markers/}),
  ).toBeOnTheScreen();
});
