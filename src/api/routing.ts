import {decode} from '@mapbox/polyline';

import {type Coordinate, formatCoordinateParameter} from '@/models/coordinate';

import type {ApiClient} from './createApiClient';
import type {operations} from './generated/schema';
import type {ApiSchemas} from './schemas';

export interface DrivingRoute {
  distanceMeters: number;
  durationSeconds: number;
  coordinates: Coordinate[];
}

/** Sends no session token, so the server cannot tie the positions to an account. */
export async function fetchRoute(
  api: ApiClient,
  origin: Coordinate,
  destination: Coordinate,
  signal?: AbortSignal,
): Promise<DrivingRoute> {
  const params: operations['getRoute']['parameters']['query'] = {
    from: formatCoordinateParameter(origin),
    to: formatCoordinateParameter(destination),
    mode: 'driving',
  };
  const {distanceMeters, durationSeconds, polyline} = await api.sendRequest<
    ApiSchemas['Route']
  >({method: 'GET', url: '/route', params, signal});

  return {
    distanceMeters,
    durationSeconds,
    coordinates: decode(polyline).map(([latitude, longitude]) => ({
      latitude,
      longitude,
    })),
  };
}
