import {setImmediate as flushPromises} from 'node:timers/promises';
import {Linking, Platform} from 'react-native';

import type {IncomingDocument} from '@/services/DocumentService';

import {listenForIncomingDocuments} from './incomingDocuments';

const IOS_URL = 'file:///Documents/Inbox/Caf%C3%A9%20list.kml';
const ANDROID_URL = 'content://downloads/17#intent-1/Caf%C3%A9%20list.kml';
const RECEIVED_DOCUMENT = {
  status: 'received',
  document: {
    path: expect.stringMatching(/^\/cache\//),
    fileName: 'Café list.kml',
    sizeBytes: 42,
  },
};

async function launchApp(os: 'ios' | 'android', initialUrl: string | null) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  const files = {
    cacheDirectory: '/cache',
    copyFile: jest.fn(),
    moveFile: jest.fn(),
    getFileSize: async () => 42,
  };
  const subscribe = listenForIncomingDocuments(files as never);
  const [, emitUrlEvent] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await flushPromises();

  async function collectDocuments() {
    const documents: IncomingDocument[] = [];
    const unsubscribe = subscribe(incoming => documents.push(incoming));
    await flushPromises();
    unsubscribe();
    return documents;
  }

  return {files, emitUrlEvent, collectDocuments};
}

describe.each([
  ['ios', IOS_URL],
  ['android', ANDROID_URL],
] as const)('on %s', (os, url) => {
  it('reports the document that launched the app once', async () => {
    const {collectDocuments} = await launchApp(os, url);

    expect(await collectDocuments()).toEqual([RECEIVED_DOCUMENT]);
    expect(await collectDocuments()).toEqual([]);
  });

  it('reports a document that arrives while the app runs', async () => {
    const {emitUrlEvent, collectDocuments} = await launchApp(os, null);

    emitUrlEvent({url});

    expect(await collectDocuments()).toEqual([RECEIVED_DOCUMENT]);
  });
});

it('copies from the content URI before anything subscribes', async () => {
  const {files} = await launchApp('android', ANDROID_URL);

  expect(files.copyFile.mock.lastCall[0]).toBe('content://downloads/17');
});

it('moves the document out of the iOS inbox', async () => {
  const {files} = await launchApp('ios', IOS_URL);

  expect(files.moveFile.mock.lastCall[0]).toBe(
    '/Documents/Inbox/Café list.kml',
  );
});

it('reports the document of a new Android activity', async () => {
  const {collectDocuments} = await launchApp('android', null);

  jest.mocked(Linking.getInitialURL).mockResolvedValue(ANDROID_URL);

  expect(await collectDocuments()).toEqual([RECEIVED_DOCUMENT]);
});

it('ignores a file URL on Android', async () => {
  const {collectDocuments} = await launchApp(
    'android',
    'file:///databases/pinfolio.sqlite',
  );

  expect(await collectDocuments()).toEqual([]);
});

it('reports a document that cannot be copied as unreadable', async () => {
  const {files, emitUrlEvent, collectDocuments} = await launchApp(
    'android',
    null,
  );
  files.copyFile.mockRejectedValue(new Error('Permission Denial'));

  emitUrlEvent({url: ANDROID_URL});

  expect(await collectDocuments()).toEqual([
    {status: 'unreadable', fileName: 'Café list.kml'},
  ]);
});
