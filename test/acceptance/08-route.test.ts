import {act, screen} from '@testing-library/react-native';

import {getMapCanvasState} from '../fakes/FakeMapCanvas';
import {pressButton} from '../interactions';
import {openMarkerDetail} from '../openScreens';
import {ROUTE_COORDINATES, createRoutingServices} from '../route';

it('shows the line, distance and duration of a route', async () => {
  await openMarkerDetail({}, createRoutingServices());

  await pressButton('Route');

  expect(await screen.findByText('18 min')).toBeOnTheScreen();
  expect(screen.getByText('7.4 km · Driving')).toBeOnTheScreen();
  expect((await getMapCanvasState()).routeCoordinates).toEqual(
    ROUTE_COORDINATES,
  );
});

it('says that a route needs connection in airplane mode', async () => {
  const {services} = await openMarkerDetail({}, createRoutingServices());
  await act(() => services.connectivity.setOnline(false));

  await pressButton('Route');

  expect(await screen.findByText('Route needs connection')).toBeOnTheScreen();
});
