import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {fillField, pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {
  failDatabaseStatements,
  seedMapBook,
  seedMarkers,
} from '../../../test/seed';

const HOUR_MS = 3_600_000;

async function openListWithTwoMaps() {
  const services = createFakeServices();
  const {id: mapId} = await seedMapBook(services, {name: 'Cafés'});
  await seedMarkers(services, mapId, 3);
  services.clock.advanceTime(2 * HOUR_MS);
  await seedMapBook(services, {name: 'Hikes'});
  await renderApp(services);
  await screen.findByText('2 of 100 maps');
}

function listCardLabels() {
  return screen
    .queryAllByRole('button', {name: /, updated /})
    .map(card => card.props.accessibilityLabel);
}

it('lists maps with their count and time, most recently updated first', async () => {
  await openListWithTwoMaps();

  expect(listCardLabels()).toEqual([
    'Hikes, 0 markers, updated just now',
    'Cafés, 3 markers, updated 2 hours ago',
  ]);
});

it('filters maps by name', async () => {
  await openListWithTwoMaps();

  await fillField('Search maps', 'CAFE');

  expect(listCardLabels()).toEqual(['Cafés, 3 markers, updated 2 hours ago']);
});

it('names the search text when no map matches', async () => {
  await openListWithTwoMaps();

  await fillField('Search maps', 'xyz');

  expect(await screen.findByText('No maps match “xyz”')).toBeOnTheScreen();
});

it('lists every map again after Clear search', async () => {
  await openListWithTwoMaps();
  await fillField('Search maps', 'xyz');

  await pressButton('Clear search');

  expect(listCardLabels()).toHaveLength(2);
});

it('loads the maps on Try again after a read failure', async () => {
  const services = createFakeServices();
  await seedMapBook(services);
  const restoreDatabase = failDatabaseStatements(services, /AS markerCount/);
  await renderApp(services);
  await screen.findByText('Couldn’t load your maps');
  restoreDatabase();

  await pressButton('Try again');

  expect(await screen.findByText('Tokyo coffee')).toBeOnTheScreen();
});
