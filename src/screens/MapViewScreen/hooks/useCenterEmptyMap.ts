import {useEffect, useEffectEvent} from 'react';

import {useLocationRequest} from '@/hooks/useLocationRequest';

import type {MapCamera} from './useMapCamera';
import type {MapLocation} from './useMapLocation';

/** Starts a map without markers at the user's location, if that needs no prompt. */
export function useCenterEmptyMap(
  isEmpty: boolean,
  location: MapLocation,
  camera: MapCamera,
): void {
  const {mutate: requestLocation, data: result} = useLocationRequest();
  const shouldCenter =
    isEmpty && location.isPermissionGranted && !location.hasRequested;

  useEffect(() => {
    if (shouldCenter) {
      requestLocation();
    }
  }, [shouldCenter, requestLocation]);

  const showCoordinate = useEffectEvent(camera.showCoordinate);
  useEffect(() => {
    if (shouldCenter && result?.status === 'found') {
      showCoordinate(result.coordinate);
    }
  }, [shouldCenter, result]);
}
