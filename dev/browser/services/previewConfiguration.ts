import type {Configuration} from '@/services/Configuration';

import packageManifest from '../../../package.json';
import {createDevStreetViewConfiguration} from '../../devServer';
import type {PreviewSettings} from '../previewSettings';

export function createPreviewConfiguration({
  apiBaseUrl,
  hasMapsKey,
}: Pick<PreviewSettings, 'apiBaseUrl' | 'hasMapsKey'>): Configuration {
  return {
    apiBaseUrl,
    appVersion: packageManifest.version,
    hasMapsKey,
    streetView: createDevStreetViewConfiguration(apiBaseUrl),
  };
}
