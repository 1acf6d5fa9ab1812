import {Linking, Platform} from 'react-native';

import type {ExternalLinkService} from '@/services/ExternalLinkService';

export function createExternalLinkService(): ExternalLinkService {
  return {
    hasSystemMapChooser: Platform.OS === 'android',
    openUrl: url => Linking.openURL(url),
    // iOS rejects for a scheme that LSApplicationQueriesSchemes does not list.
    canOpenUrl: url => Linking.canOpenURL(url),
    openAppSettings: () => Linking.openSettings(),
  };
}
