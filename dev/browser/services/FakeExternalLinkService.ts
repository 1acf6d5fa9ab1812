import type {ExternalLinkService} from '@/services/ExternalLinkService';

import type {SettingsGetter} from '../previewSettings';
import {updateSettings} from '../settingsStore';

const SYSTEM_SCHEMES = ['http', 'https', 'mailto', 'tel'];

/** Records each URL for the dev panel and opens nothing. */
export function createFakeExternalLinkService(
  getSettings: SettingsGetter,
): ExternalLinkService {
  function hasHandler(url: string): boolean {
    const {hasSystemMapChooser, installedMapSchemes} = getSettings();
    if (url.startsWith('geo:')) {
      return hasSystemMapChooser && installedMapSchemes.length > 0;
    }
    return [...SYSTEM_SCHEMES, ...installedMapSchemes].some(scheme =>
      url.startsWith(`${scheme}:`),
    );
  }

  return {
    get hasSystemMapChooser() {
      return getSettings().hasSystemMapChooser;
    },
    async openUrl(url) {
      if (getSettings().isLinkFailing || !hasHandler(url)) {
        throw new Error(`No installed app handles url ${url}`);
      }
      updateSettings({lastOpenedUrl: url});
    },
    canOpenUrl: async url => hasHandler(url),
    openAppSettings: async () =>
      updateSettings({lastOpenedUrl: 'app-settings:'}),
  };
}
