import {act, fireEvent, screen} from '@testing-library/react-native';

import {seedSession} from '../../../test/account';
import {createErrorResponse} from '../../../test/fakeApi/responses';
import {getMapCanvasState} from '../../../test/fakes/FakeMapCanvas';
import {pressButton} from '../../../test/interactions';
import {renderScreen} from '../../../test/renderScreen';
import {
  ROUTE_RESPONSE,
  createRoutingServices,
  getLastRouteRequest,
  openRoute,
} from '../../../test/route';
import {
  failDatabaseStatements,
  seedMapBook,
  seedMarker,
  seedPreferences,
} from '../../../test/seed';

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
