import {Linking, Platform} from 'react-native';
import {v4 as createUuid} from 'uuid';

import {getFileName} from '@/models/filePath';
import type {
  DocumentService,
  IncomingDocument,
} from '@/services/DocumentService';
import type {FileService} from '@/services/FileService';
import {createEventQueue} from '@/services/eventQueue';

import {convertUriToPath} from './fileUri';

/** Copies each document on arrival, because access to the original can end before the app unlocks. */
export function listenForIncomingDocuments(
  files: FileService,
): DocumentService['subscribeToIncomingDocuments'] {
  const {emitEvent, subscribe} = createEventQueue<IncomingDocument>();
  const receivedUrls = new Set<string>();
  // On Android any app can send a file:// URL, which could name this app's private files.
  const scheme = Platform.OS === 'ios' ? 'file://' : 'content://';

  async function receiveUrl(url: string): Promise<void> {
    if (url.startsWith(scheme)) {
      receivedUrls.add(url);
      emitEvent(await copyDocument(files, url));
    }
  }

  async function receiveInitialUrl(): Promise<void> {
    const url = await Linking.getInitialURL();
    if (url && !receivedUrls.has(url)) {
      await receiveUrl(url);
    }
  }

  Linking.addEventListener('url', ({url}) => receiveUrl(url));
  receiveInitialUrl().catch(console.warn);

  return listener => {
    // A new Android activity remounts the app in the same runtime, without a url event.
    receiveInitialUrl().catch(console.warn);
    return subscribe(listener);
  };
}

/** On Android `url` ends with `#UNIQUE_ID/FILE_NAME`, which MainActivity appends. */
async function copyDocument(
  files: FileService,
  url: string,
): Promise<IncomingDocument> {
  const fileName = decodeURIComponent(getFileName(url));
  const path = `${files.cacheDirectory}/${createUuid()}`;
  try {
    if (Platform.OS === 'ios') {
      // The source is the system's copy in Documents/Inbox, which nothing else deletes.
      await files.moveFile(convertUriToPath(url), path);
    } else {
      // The Android implementation of copyFile accepts a content:// source.
      await files.copyFile(url.replace(/#.*/, ''), path);
    }
    const sizeBytes = await files.getFileSize(path);
    return {status: 'received', document: {path, fileName, sizeBytes}};
  } catch {
    return {status: 'unreadable', fileName};
  }
}
