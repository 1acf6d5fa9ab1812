import {screen, waitFor} from '@testing-library/react-native';

import {getMapCanvasState} from '../../../test/fakes/FakeMapCanvas';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {pressButton} from '../../../test/interactions';
import {openMapView} from '../../../test/openScreens';

const DENIED_MESSAGE =
  'Location is off, so the map shows your markers instead.';
const REGION_AT_USER = expect.objectContaining({
  latitude: expect.closeTo(41.8827),
  longitude: expect.closeTo(-87.6233),
});

function createServicesWithDeniedLocation() {
  const services = createFakeServices();
  services.location.permission = 'denied';
  services.location.result = {status: 'denied'};
  return services;
}

it('requests no location before a location button is used', async () => {
  const {services} = await openMapView([]);

  await screen.findByText('Add your first marker');

  expect(services.location.getCurrentLocation).not.toHaveBeenCalled();
});

it('centers the map on My location', async () => {
  await openMapView([{}]);

  await pressButton('My location');

  expect((await getMapCanvasState()).handle.showRegion).toHaveBeenCalledWith(
    REGION_AT_USER,
  );
});

it('shows the location dot after the permission is granted', async () => {
  await openMapView([{}]);

  await pressButton('My location');

  await waitFor(async () =>
    expect((await getMapCanvasState()).showsUserLocation).toBe(true),
  );
});

it('centers an empty map on the user when the permission is already granted', async () => {
  const services = createFakeServices();
  services.location.permission = 'granted';

  await openMapView([], services);

  const {handle} = await getMapCanvasState();
  await waitFor(() =>
    expect(handle.showRegion).toHaveBeenCalledWith(REGION_AT_USER),
  );
});

it('opens the editor at the current location', async () => {
  await openMapView([]);

  await pressButton('Add at my location');

  expect(await screen.findByText('41.88270, -87.62330')).toBeOnTheScreen();
});

it.each([
  ['denied', DENIED_MESSAGE],
  ['servicesDisabled', 'Turn on location services to see where you are.'],
  ['timeout', 'Couldn’t find your location. Touch and hold the map instead.'],
] as const)(
  'explains the location result %s, even while offline',
  async (status, message) => {
    const services = createFakeServices();
    services.location.result = {status};
    services.connectivity.setOnline(false);
    await openMapView([], services);

    await pressButton('Add at my location');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

it('links to the system settings when the permission is denied', async () => {
  const {services} = await openMapView([], createServicesWithDeniedLocation());

  await pressButton('Settings');

  expect(services.externalLinks.openAppSettings).toHaveBeenCalled();
});

it('restores a dismissed banner when a location button is pressed', async () => {
  await openMapView([], createServicesWithDeniedLocation());
  await pressButton('Dismiss');

  await pressButton('My location');

  expect(await screen.findByText(DENIED_MESSAGE)).toBeOnTheScreen();
});

it('suggests pasting instead of a long press in list mode', async () => {
  const {services} = await openMapView([{}]);
  services.location.result = {status: 'timeout'};
  await pressButton('List');

  await pressButton('Add at my location');

  expect(
    await screen.findByText(/^Couldn’t find your location. Paste/),
  ).toBeOnTheScreen();
});

it('omits the banner about the map in list mode', async () => {
  await openMapView([{}], createServicesWithDeniedLocation());
  await screen.findByText(DENIED_MESSAGE);

  await pressButton('List');

  expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen();
});
