import {screen, waitFor} from '@testing-library/react-native';

import {FakeMapCanvas} from '../test/fakes/FakeMapCanvas';
import {createFakeServices} from '../test/fakes/createFakeServices';
import {pressButton} from '../test/interactions';
import {openMapView, openMarkerDetail} from '../test/openScreens';
import {renderApp} from '../test/renderApp';
import {seedMapBook} from '../test/seed';

it('hides the splash screen once the first screen is ready', async () => {
  const {services} = await renderApp();

  await waitFor(() =>
    expect(services.splashScreen.hideSplashScreen).toHaveBeenCalled(),
  );
});

it('reopens the map that was open', async () => {
  const services = createFakeServices();
  await seedMapBook(services, {name: 'Lisbon'});
  const {restartApp} = await renderApp(services);
  await pressButton(/^Lisbon/);

  await restartApp();

  expect(await screen.findByLabelText('Search Lisbon')).toBeOnTheScreen();
});

it('reopens the map of the marker that was open', async () => {
  const {restartApp} = await openMarkerDetail();

  await restartApp();

  expect(await screen.findByLabelText('Search Tokyo coffee')).toBeOnTheScreen();
});

it('reopens the map list after the user has left the map', async () => {
  const {restartApp} = await openMapView([]);
  await pressButton('Back');

  await restartApp();

  expect(await screen.findByText('1 of 100 maps')).toBeOnTheScreen();
});

it('recovers from a render error with Try again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const MapCanvas = jest.fn(FakeMapCanvas).mockImplementation(() => {
    throw new Error('MapCanvas failed to render');
  });
  const services = createFakeServices({MapCanvas});
  await seedMapBook(services);
  await renderApp(services);
  await pressButton(/^Tokyo coffee/);
  await screen.findByText('Something went wrong');
  MapCanvas.mockImplementation(FakeMapCanvas);

  await pressButton('Try again');

  expect(await screen.findByLabelText('Map canvas')).toBeOnTheScreen();
  consoleError.mockRestore();
});
