import {skipToken, useQuery} from '@tanstack/react-query';

import {type DrivingRoute, fetchRoute} from '@/api/routing';
import {queryKeys} from '@/hooks/queryKeys';
import {useApiClient} from '@/hooks/useApiClient';
import {useIsOnline} from '@/hooks/useIsOnline';
import {type Coordinate, formatCoordinateParameter} from '@/models/coordinate';

import type {LocationFailure, RouteOrigin} from './useRouteOrigin';

export type RouteState =
  | {status: 'ready'; route: DrivingRoute}
  | {status: 'noOrigin'; failure: LocationFailure}
  | {status: 'locating' | 'loading' | 'offline' | 'unavailable'};

interface DrivingRouteResult {
  state: RouteState;
  retryRoute: () => void;
}

/** Until it has a route, the query runs again on each reconnect. */
export function useDrivingRoute(
  {coordinate, failure, selectOrigin}: RouteOrigin,
  destination: Coordinate,
): DrivingRouteResult {
  const api = useApiClient();
  const isOnline = useIsOnline();
  const {
    data: route,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: queryKeys.route(
      coordinate ? formatCoordinateParameter(coordinate) : '',
      formatCoordinateParameter(destination),
    ),
    queryFn: coordinate
      ? ({signal}) => fetchRoute(api, coordinate, destination, signal)
      : skipToken,
    enabled: isOnline,
    staleTime: Infinity,
    gcTime: 0,
  });

  function getState(): RouteState {
    if (route) {
      return {status: 'ready', route};
    }
    if (isFetching) {
      return {status: 'loading'};
    }
    if (!isOnline) {
      return {status: 'offline'};
    }
    if (failure) {
      return {status: 'noOrigin', failure};
    }
    return {status: coordinate ? 'unavailable' : 'locating'};
  }

  function retryRoute() {
    if (coordinate) {
      refetch();
    } else {
      selectOrigin(null);
    }
  }

  return {state: getState(), retryRoute};
}
