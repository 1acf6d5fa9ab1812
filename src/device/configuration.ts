import {Platform} from 'react-native';
import {Config} from 'react-native-config';

import type {Configuration} from '@/services/Configuration';

/** Reads the values of `.env` that the native build compiled in. */
export function readConfiguration(): Configuration {
  const mapsKey =
    Platform.OS === 'ios'
      ? Config.GOOGLE_MAPS_IOS_KEY
      : Config.GOOGLE_MAPS_ANDROID_KEY;
  return {hasMapsKey: Boolean(mapsKey)};
}
