import {Platform} from 'react-native';
import {Config} from 'react-native-config';

import type {Configuration} from '@/services/Configuration';

import {version} from '../../package.json';
import type {EmbedConfiguration} from './panorama/embedPage';

const GOOGLE_METADATA_URL =
  'https://maps.googleapis.com/maps/api/streetview/metadata';

/** Reads the values of `.env` that the native build compiled in. */
export function readConfiguration(): Configuration {
  const mapsKey =
    Platform.OS === 'ios'
      ? Config.GOOGLE_MAPS_IOS_KEY
      : Config.GOOGLE_MAPS_ANDROID_KEY;
  return {
    apiBaseUrl: (Config.API_BASE_URL ?? '').replace(/\/$/, ''),
    appVersion: version,
    hasMapsKey: Boolean(mapsKey),
    streetView: {
      metadataUrl: Config.STREET_VIEW_METADATA_URL || GOOGLE_METADATA_URL,
      metadataKey: Config.STREET_VIEW_METADATA_KEY ?? '',
    },
  };
}

export function readEmbedConfiguration(): EmbedConfiguration {
  return {
    embedKey: Config.STREET_VIEW_EMBED_KEY ?? '',
    referrerUrl: Config.STREET_VIEW_REFERRER_URL || undefined,
  };
}
