import type {Coordinate} from '@/models/coordinate';
import type {LocationService} from '@/services/LocationService';

import type {SettingsGetter} from '../previewSettings';
import {updateSettings} from '../settingsStore';
import {simulateFault} from './simulateFault';

/** River North, Chicago: inside the street tiles. */
export const USER_COORDINATE: Coordinate = {
  latitude: 41.8916,
  longitude: -87.634,
};

export function createFakeLocationService(
  getSettings: SettingsGetter,
): LocationService {
  return {
    async getPermission() {
      const {location} = getSettings();
      if (location === 'notAsked') {
        return 'undetermined';
      }
      return location === 'denied' ? 'denied' : 'granted';
    },
    async getCurrentLocation() {
      if (getSettings().location === 'notAsked') {
        updateSettings({location: 'granted'});
      }
      await simulateFault(getSettings, 'location');

      const {location} = getSettings();
      if (
        location === 'denied' ||
        location === 'servicesDisabled' ||
        location === 'timeout'
      ) {
        return {status: location};
      }
      return {status: 'found', coordinate: USER_COORDINATE, accuracyMeters: 12};
    },
  };
}
