import {act, screen} from '@testing-library/react-native';

import {getMapCanvasState} from '../../../test/fakes/FakeMapCanvas';
import {fillField, pressButton, pressRadio} from '../../../test/interactions';
import {openMarkerDetail} from '../../../test/openScreens';
import {
  createRoutingServices,
  getLastRouteRequest,
  openRoute,
} from '../../../test/route';

it.each(['denied', 'servicesDisabled', 'timeout'] as const)(
  'starts from a chosen marker when the location result is %s',
  async status => {
    const services = createRoutingServices();
    services.location.result = {status};
    await openRoute(services);

    await pressButton('Choose a marker');
    await pressRadio('Morning Bakery');
    await screen.findByText('18 min');

    expect(getLastRouteRequest(services).query.from).toBe('41.9,-87.63');
  },
);

it('removes the previous line while the route from a new origin loads', async () => {
  const {api} = await openRoute();
  await screen.findByText('18 min');
  api.routes['GET /route'] = () => new Promise(() => {});

  await pressButton('From: My location');
  await pressRadio('Morning Bakery');
  await screen.findByText('Finding a route…');

  expect((await getMapCanvasState()).routeCoordinates).toBeUndefined();
});

it('locates again after the permission is granted in the system settings', async () => {
  const services = createRoutingServices();
  const foundResult = services.location.result;
  services.location.result = {status: 'denied'};
  await openRoute(services);
  await screen.findByText('Choose a starting point');

  services.location.permission = 'granted';
  services.location.result = foundResult;
  await act(() => services.appLifecycle.setState('active'));

  expect(await screen.findByText('18 min')).toBeOnTheScreen();
});

it('does not prompt again on foreground while the permission is denied', async () => {
  const services = createRoutingServices();
  services.location.result = {status: 'denied'};
  await openRoute(services);
  await screen.findByText('Choose a starting point');

  await act(() => services.appLifecycle.setState('active'));

  expect(services.location.getCurrentLocation).toHaveBeenCalledTimes(1);
});

it('filters the other markers by search text', async () => {
  await openRoute();
  await pressButton('From: My location');

  await fillField('Search markers', 'bak');

  expect(screen.getByRole('radio', {name: 'Morning Bakery'})).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: 'Park kiosk'})).toBeNull();
});

it('asks for another marker when the map has only the destination', async () => {
  await openMarkerDetail({}, createRoutingServices());
  await pressButton('Route');

  await pressButton('From: My location');

  expect(
    await screen.findByText('Add another marker to start from it.'),
  ).toBeOnTheScreen();
});
