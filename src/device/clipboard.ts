import Clipboard from '@react-native-clipboard/clipboard';

import type {ClipboardService} from '@/services/ClipboardService';

export function createClipboardService(): ClipboardService {
  return {
    copyText: text => Clipboard.setString(text),
    readText: () => Clipboard.getString(),
  };
}
