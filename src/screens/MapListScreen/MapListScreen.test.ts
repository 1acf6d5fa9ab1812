import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  fillField,
  installBackButton,
  pressButton,
} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {
  failDatabaseStatements,
  seedMapBook,
  seedMarker,
  seedMarkers,
} from '../../../test/seed';

const HOUR_MS = 3_600_000;
const SEARCH_LABEL = 'Search maps and markers';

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

it('finds a map by name', async () => {
  await openListWithTwoMaps();

  await fillField(SEARCH_LABEL, 'CAFE');

  await screen.findByRole('heading', {name: 'Maps · 1'});
  expect(
    screen.getByRole('button', {name: 'Cafés, 3 markers'}),
  ).toBeOnTheScreen();
});

it('finds markers in every map, title matches first', async () => {
  const services = createFakeServices();
  const rome = await seedMapBook(services, {name: 'Rome'});
  const oslo = await seedMapBook(services, {name: 'Oslo'});
  await seedMarker(services, rome.id, {title: 'Terrace bar'});
  await seedMarker(services, oslo.id, {title: 'Kiosk', note: 'Sunny terrace'});
  await renderApp(services);

  await fillField(SEARCH_LABEL, 'terrace');

  const rows = await screen.findAllByRole('button', {name: /, in /});
  expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
    'Terrace bar, in Rome',
    'Kiosk, in Oslo',
  ]);
});

it('returns to the results from an opened marker', async () => {
  await openListWithTwoMaps();
  await fillField(SEARCH_LABEL, 'marker 2');
  await pressButton('Marker 2, in Cafés');
  await screen.findByRole('button', {name: 'Edit marker'});

  await pressButton('Back');

  expect(
    await screen.findByRole('button', {name: 'Marker 2, in Cafés'}),
  ).toBeOnTheScreen();
});

it('gives the total when more markers match than are listed', async () => {
  const services = createFakeServices();
  const {id: mapId} = await seedMapBook(services);
  await seedMarkers(services, mapId, 60);
  await renderApp(services);

  await fillField(SEARCH_LABEL, 'marker');

  expect(
    await screen.findByText(/^Showing 50 of 60 markers/),
  ).toBeOnTheScreen();
});

it('names the search text when nothing matches', async () => {
  await openListWithTwoMaps();

  await fillField(SEARCH_LABEL, 'xyz');

  expect(await screen.findByText('Nothing matches “xyz”')).toBeOnTheScreen();
});

it('lists every map again after Clear search', async () => {
  await openListWithTwoMaps();
  await fillField(SEARCH_LABEL, 'xyz');

  await pressButton('Clear search');

  expect(listCardLabels()).toHaveLength(2);
});

it('clears the search on Android Back', async () => {
  const pressBackButton = installBackButton();
  await openListWithTwoMaps();
  await fillField(SEARCH_LABEL, 'xyz');

  await pressBackButton();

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
