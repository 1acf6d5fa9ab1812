import {useEffect, useState} from 'react';

import {useLocationRequest} from '@/hooks/useLocationRequest';
import {useOnForeground} from '@/hooks/useOnForeground';
import type {Coordinate} from '@/models/coordinate';
import type {Marker} from '@/models/marker';
import type {LocationResult} from '@/services/LocationService';
import {useServices} from '@/services/ServicesContext';

export type LocationFailure = Exclude<LocationResult['status'], 'found'>;

export interface RouteOrigin {
  /** Null if the route starts at the device's location. */
  marker: Marker | null;
  /** Null while locating and after a failure. */
  coordinate: Coordinate | null;
  failure: LocationFailure | null;
  /** Null selects the device's location and requests a fresh position. */
  selectOrigin: (marker: Marker | null) => void;
}

export function useRouteOrigin(): RouteOrigin {
  const {location} = useServices();
  const {data, isError, mutate: requestLocation} = useLocationRequest();
  const [marker, setMarker] = useState<Marker | null>(null);
  const result: LocationResult | undefined = isError
    ? {status: 'timeout'}
    : data;
  const deviceCoordinate =
    result?.status === 'found' ? result.coordinate : null;
  const failure =
    marker === null && result && result.status !== 'found'
      ? result.status
      : null;

  useEffect(() => requestLocation(), [requestLocation]);

  // Closing the permission prompt also foregrounds the app, so a retry without
  // the permission would prompt again.
  useOnForeground(async () => {
    if (failure !== null && (await location.getPermission()) === 'granted') {
      requestLocation();
    }
  });

  function selectOrigin(nextMarker: Marker | null) {
    setMarker(nextMarker);
    if (nextMarker === null) {
      requestLocation();
    }
  }

  return {
    marker,
    coordinate: marker ?? deviceCoordinate,
    failure,
    selectOrigin,
  };
}
