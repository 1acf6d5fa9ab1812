import {screen, waitFor} from '@testing-library/react-native';

import {getMapCanvasState} from '../../../test/fakes/FakeMapCanvas';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {pressButton, pressRadio} from '../../../test/interactions';
import {openMapView} from '../../../test/openScreens';
import {seedPreferences} from '../../../test/seed';

/** Due north of the fake location: B at 1.1 km, A at 2.2 km and C at 3.3 km. */
const MARKERS = [
  {title: 'Stop B', latitude: 41.8927, longitude: -87.6233, note: 'Benches'},
  {title: 'Stop A', latitude: 41.9027, longitude: -87.6233},
  {title: 'Stop C', latitude: 41.9127, longitude: -87.6233},
];

async function openList(services = createFakeServices()) {
  const app = await openMapView(MARKERS, services);
  await pressButton('List');
  await screen.findByText('3 markers');
  return app;
}

function createServicesWithLocation() {
  const services = createFakeServices();
  services.location.permission = 'granted';
  return services;
}

it.each([
  ['Name', ['Stop A', 'Stop B', 'Stop C']],
  ['Distance', ['Stop B', 'Stop A', 'Stop C']],
])(
  'keeps the list sorted by %s after a restart',
  async (label, expectedTitles) => {
    const {restartApp} = await openList();
    await pressButton('Sort: Newest');
    await pressRadio(label);
    await screen.findByRole('button', {name: `Sort: ${label}`});

    await restartApp();
    await pressButton('List');

    const rows = await screen.findAllByRole('button', {name: /^Stop .$/});
    expect(rows.map(row => row.props.accessibilityLabel)).toEqual(
      expectedTitles,
    );
  },
);

it('sorts by newest without a prompt while the location is unknown', async () => {
  const services = createFakeServices();
  await seedPreferences(services, {markerSort: 'distance'});

  await openList(services);

  expect(screen.getByRole('button', {name: 'Sort: Newest'})).toBeOnTheScreen();
  expect(services.location.getCurrentLocation).not.toHaveBeenCalled();
});

it.each([
  ['km', '1.1 km · Benches'],
  ['mi', '0.7 mi · Benches'],
] as const)(
  'shows the distance of a row in %s',
  async (units, expectedText) => {
    const services = createServicesWithLocation();
    await seedPreferences(services, {units});

    await openList(services);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('explains that sorting by distance needs the location', async () => {
  const {services} = await openList();
  services.location.result = {status: 'denied'};
  await pressButton('Sort: Newest');

  await pressRadio('Distance');

  expect(
    await screen.findByText(/^Sorting by distance needs your location/),
  ).toBeOnTheScreen();
});

it('shows that sorting by distance waits for the location', async () => {
  const {services} = await openList();
  services.location.getCurrentLocation = () => new Promise(() => {});
  await pressButton('Sort: Newest');

  await pressRadio('Distance');

  expect(await screen.findByText('Locating…')).toBeOnTheScreen();
});

it('shows the distance on a card', async () => {
  await openMapView(MARKERS, createServicesWithLocation());

  await pressButton('Stop B marker');

  expect(await screen.findByText('1.1 km · Benches')).toBeOnTheScreen();
});

it('shows the distance on the detail screen', async () => {
  await openList(createServicesWithLocation());

  await pressButton('Stop B');

  expect(
    await screen.findByText('Tokyo coffee · 1.1 km · Updated just now'),
  ).toBeOnTheScreen();
});

it.each([
  ['Satellite', 'satellite'],
  ['Terrain', 'terrain'],
])('switches the map to %s', async (label, expectedMapType) => {
  await openMapView([]);
  await pressButton('Map type');

  await pressRadio(label);

  await waitFor(async () =>
    expect((await getMapCanvasState()).mapType).toBe(expectedMapType),
  );
});
