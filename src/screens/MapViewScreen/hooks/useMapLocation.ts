import {useNavigation} from '@react-navigation/native';
import {useAtom} from 'jotai';
import {useState} from 'react';

import {isLocationNoticeDismissedAtom} from '@/atoms/locationNotice';
import {useLocationPermission} from '@/hooks/useLocationPermission';
import {useLocationRequest} from '@/hooks/useLocationRequest';
import type {Coordinate} from '@/models/coordinate';
import type {LocationResult} from '@/services/LocationService';

type LocationPurpose = 'addMarker' | 'centerMap' | 'sortList';
type FixListener = (coordinate: Coordinate, accuracyMeters: number) => void;

export type LocationFailure = Exclude<LocationResult['status'], 'found'>;

export interface MapLocation {
  isPermissionGranted: boolean;
  pendingPurpose: LocationPurpose | null;
  /** Null once dismissed. */
  failure: LocationFailure | null;
  /** Null until a button is pressed; `failure` is then only the known permission state. */
  latestPurpose: LocationPurpose | null;
  requestLocation: (purpose: LocationPurpose, onFound?: FixListener) => void;
  dismissFailure: () => void;
}

export function useMapLocation(): MapLocation {
  const navigation = useNavigation();
  const {permission, refreshPermission} = useLocationPermission();
  const request = useLocationRequest();
  const [purpose, setPurpose] = useState<LocationPurpose | null>(null);
  const [isDismissed, setIsDismissed] = useAtom(isLocationNoticeDismissedAtom);

  function requestLocation(
    nextPurpose: LocationPurpose,
    onFound?: FixListener,
  ) {
    setPurpose(nextPurpose);
    setIsDismissed(false);
    request.mutate(undefined, {
      onSuccess: result => {
        // A fix can take seconds, and the user may have opened another screen since.
        if (result.status === 'found' && navigation.isFocused()) {
          onFound?.(result.coordinate, result.accuracyMeters);
        }
      },
      onSettled: refreshPermission,
    });
  }

  function getFailure(): LocationFailure | null {
    const status = request.isError ? 'timeout' : request.data?.status;
    if (status === 'servicesDisabled' || status === 'timeout') {
      return status;
    }
    const isDenied =
      permission === 'denied' ||
      (status === 'denied' && permission !== 'granted');
    return isDenied ? 'denied' : null;
  }

  return {
    isPermissionGranted: permission === 'granted',
    pendingPurpose: request.isPending ? purpose : null,
    failure: isDismissed ? null : getFailure(),
    latestPurpose: purpose,
    requestLocation,
    dismissFailure: () => setIsDismissed(true),
  };
}
