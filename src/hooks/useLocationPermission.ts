import {useCallback, useEffect, useState} from 'react';

import type {LocationPermission} from '@/services/LocationService';
import {useServices} from '@/services/ServicesContext';

import {useOnForeground} from './useOnForeground';

interface LocationPermissionState {
  permission: LocationPermission;
  refreshPermission: () => void;
}

/** Never prompts. It follows changes that the user makes in the system settings. */
export function useLocationPermission(): LocationPermissionState {
  const {location} = useServices();
  const [permission, setPermission] =
    useState<LocationPermission>('undetermined');

  const refreshPermission = useCallback(() => {
    location.getPermission().then(setPermission);
  }, [location]);

  useEffect(refreshPermission, [refreshPermission]);
  useOnForeground(refreshPermission);

  return {permission, refreshPermission};
}
