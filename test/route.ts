import {createResponse} from './fakeApi/responses';
import {
  type FakeServices,
  createFakeServices,
} from './fakes/createFakeServices';
import {pressButton} from './interactions';
import {openMapView} from './openScreens';

export const ROUTE_RESPONSE = createResponse<'Route'>({
  distanceMeters: 7420,
  durationSeconds: 1090,
  polyline: 'o}t~Fn_{uOngA~bB',
});

/** The decoded polyline of `ROUTE_RESPONSE`. */
export const ROUTE_COORDINATES = [
  {latitude: 41.8916, longitude: -87.634},
  {latitude: 41.88, longitude: -87.65},
];

/** Services whose server answers every route request with `ROUTE_RESPONSE`. */
export function createRoutingServices(): FakeServices {
  const services = createFakeServices();
  services.api.routes['GET /route'] = () => ROUTE_RESPONSE;
  return services;
}

/** Opens the route to "Corner Roastery", on a map with two other markers. */
export async function openRoute(services = createRoutingServices()) {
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

export function getLastRouteRequest({api}: FakeServices) {
  return api.requests.findLast(({operation}) => operation === 'GET /route')!;
}
