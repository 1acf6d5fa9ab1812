import {createResponse} from './fakeApi/responses';
import {
  type FakeServices,
  createFakeServices,
} from './fakes/createFakeServices';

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
