import Share from 'react-native-share';

import type {ShareService} from '@/services/ShareService';

import {convertPathToUri} from './fileUri';

export function createShareService(): ShareService {
  return {
    async shareFile({path, mimeType}) {
      const url = convertPathToUri(path);
      await Share.open({url, type: mimeType, failOnCancel: false});
    },
    async shareText(text) {
      await Share.open({message: text, failOnCancel: false});
    },
  };
}
