import {act, fireEvent, screen} from '@testing-library/react-native';

import {seedSession} from '../../../test/account';
import {createErrorResponse} from '../../../test/fakeApi/responses';
import {getMapCanvasState} from '../../../test/fakes/FakeMapCanvas';
import type {FakeServices} from '../../../test/fakes/createFakeServices';
import {fillField, pressButton, pressRadio} from '../../../test/interactions';
import {openMapView, openMarkerDetail} from '../../../test/openScreens';
import {renderScreen} from '../../../test/renderScreen';
import {ROUTE_RESPONSE, createRoutingServices} from '../../../test/route';
import {
  failDatabaseStatements,
  seedMapBook,
  seedMarker,
  seedPreferences,
} from '../../../test/seed';

async function openRoute(services = createRoutingServices()) {
  await openMapView(
    [
      {title: 'Corner Roastery', latitude: 41.885, longitude: -87.64},
      {title: 'Morning Bakery', latitude: 41.9, longitude: -87.63},
      {title: 'Park kiosk', latitude: 41.87, longitude: -87.62},
    ],
    services,
  );
  if (services.configuration.hasMapsKey) {
    await pressButton('List');
  }
  await pressButton('Corner Roastery');
  await pressButton('Route');
  return services;
}

function getLastRouteRequest({api}: FakeServices) {
  return api.requests.findLast(({operation}) => operation === 'GET /route')!;
}

describe('route', () => {
  it('requests a driving route from the device’s location', async () => {
    const services = await openRoute();
    await screen.findByText('18 min');

    expect(getLastRouteRequest(services).query).toEqual({
      from: '41.8827,-87.6233',
      to: '41.885,-87.64',
      mode: 'driving',
    });
  });

  it('sends no session token when signed in', async () => {
    const services = createRoutingServices();
    await seedSession(services);

    await openRoute(services);
    await screen.findByText('18 min');

    expect(getLastRouteRequest(services).token).toBeUndefined();
  });

  it('shows the distance in the preferred units', async () => {
    const services = createRoutingServices();
    await seedPreferences(services, {units: 'mi'});

    await openRoute(services);

    expect(await screen.findByText('4.6 mi · Driving')).toBeOnTheScreen();
  });

  it('fits the line and both endpoints', async () => {
    await openRoute();
    await screen.findByText('18 min');

    expect(
      (await getMapCanvasState()).handle.showRegion,
    ).toHaveBeenLastCalledWith({
      latitude: expect.closeTo(41.8858, 4),
      longitude: expect.closeTo(-87.63665, 4),
      latitudeDelta: expect.closeTo(0.0116, 4),
      longitudeDelta: expect.closeTo(0.0267, 4),
    });
  });

  it('pads the map by the panel’s height, which keeps the logo uncovered', async () => {
    await openRoute();

    await fireEvent(await screen.findByLabelText('Route details'), 'layout', {
      nativeEvent: {layout: {height: 210}},
    });

    expect((await getMapCanvasState()).padding?.bottom).toBe(210);
  });

  it('shows the result without mounting the map when there is no Maps key', async () => {
    const services = createRoutingServices();
    services.configuration.hasMapsKey = false;

    await openRoute(services);

    expect(await screen.findByText('7.4 km · Driving')).toBeOnTheScreen();
    expect(
      screen.queryByLabelText('Map canvas', {includeHiddenElements: true}),
    ).toBeNull();
  });

  it('opens the destination in a map app', async () => {
    const {externalLinks} = await openRoute();

    await pressButton('Open in map app');
    await pressButton('Waze');

    expect(externalLinks.openUrl).toHaveBeenCalledWith(
      'waze://?ll=41.885,-87.64&navigate=yes',
    );
  });
});

describe('failures', () => {
  it.each([
    ['an error status', createErrorResponse(404, 'not_found')],
    ['an unreachable server', 'disconnect' as const],
    ['a body that is not a route', {status: 200, body: '<html></html>'}],
  ])('says "Route not available" for %s', async (_, response) => {
    const services = createRoutingServices();
    services.api.routes['GET /route'] = () => response;

    await openRoute(services);

    expect(await screen.findByText('Route not available')).toBeOnTheScreen();
  });

  it('requests the route again on Try again', async () => {
    const services = createRoutingServices();
    services.api.routes['GET /route'] = jest
      .fn()
      .mockReturnValueOnce('disconnect')
      .mockReturnValue(ROUTE_RESPONSE);
    await openRoute(services);

    await pressButton('Try again');

    expect(await screen.findByText('18 min')).toBeOnTheScreen();
  });

  it('requests the route on reconnect', async () => {
    const services = createRoutingServices();
    services.connectivity.setOnline(false);
    await openRoute(services);
    await screen.findByText('Route needs connection');

    await act(() => services.connectivity.setOnline(true));

    expect(await screen.findByText('18 min')).toBeOnTheScreen();
  });
});

describe('origin', () => {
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

    expect(
      screen.getByRole('radio', {name: 'Morning Bakery'}),
    ).toBeOnTheScreen();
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
});

describe('destination', () => {
  it('reports a marker that no longer exists', async () => {
    await renderScreen(createRoutingServices(), 'Route', {
      markerId: 'deleted-marker',
    });

    expect(
      await screen.findByText('This marker was deleted'),
    ).toBeOnTheScreen();
  });

  it('loads the marker on Try again after a failed read', async () => {
    const services = createRoutingServices();
    const {id: mapId} = await seedMapBook(services);
    const {id: markerId} = await seedMarker(services, mapId);
    const restoreDatabase = failDatabaseStatements(
      services,
      /^\s*SELECT[^]*icon_id/,
    );
    await renderScreen(services, 'Route', {markerId});
    await screen.findByText('Couldn’t load this marker');

    restoreDatabase();
    await pressButton('Try again');

    expect(await screen.findByText('Corner Roastery')).toBeOnTheScreen();
  });
});
