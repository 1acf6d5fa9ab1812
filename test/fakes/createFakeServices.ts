import {join} from 'node:path';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import type {Services} from '@/services/Services';

import {createInMemoryBilling} from '../../dev/FakeBilling';
import {type FakeApi, createFakeApi} from '../fakeApi/createFakeApi';
import {createNodeFileService} from '../node/nodeFileService';
import {createNodeZipService} from '../node/nodeZipService';
import {createTemporaryDirectory} from '../node/temporaryDirectory';
import {createFakeAppLifecycle} from './FakeAppLifecycle';
import {createFakeBiometrics} from './FakeBiometrics';
import {createFakeClock} from './FakeClock';
import {createFakeConnectivity} from './FakeConnectivity';
import {createFakeDatabase} from './FakeDatabase';
import {createFakeDocuments} from './FakeDocuments';
import {createFakeFileTransfer} from './FakeFileTransfer';
import {createFakeImagePicker} from './FakeImagePicker';
import {createFakeImageResizer} from './FakeImageResizer';
import {createFakeLocation} from './FakeLocation';
import {FakeMapCanvas} from './FakeMapCanvas';
import {FakePanorama} from './FakePanorama';
import {createFakeSecureStorage} from './FakeSecureStorage';
import {createFakeShare} from './FakeShare';

export type FakeServices = ReturnType<typeof createDefaultServices>;

interface ServiceOverrides extends Partial<Services> {
  /** Another phone's `api`, so that both use one server. */
  api?: FakeApi;
}

/** A fresh install: real SQLite and real files in a temporary directory, and fakes for the rest. */
export function createFakeServices<Overrides extends ServiceOverrides = {}>(
  overrides?: Overrides,
): FakeServices & Overrides {
  return Object.assign(createDefaultServices(overrides?.api), overrides);
}

function createDefaultServices(api: FakeApi = createFakeApi()) {
  const rootDirectory = createTemporaryDirectory();
  const files = createNodeFileService(rootDirectory);
  const configuration: Services['configuration'] = {
    apiBaseUrl: api.baseUrl,
    appVersion: '1.0.0',
    hasMapsKey: true,
    streetView: {
      metadataUrl: `${api.baseUrl}/streetview/metadata`,
      metadataKey: 'test-metadata-key',
    },
  };
  const externalLinks: jest.Mocked<Services['externalLinks']> = {
    hasSystemMapChooser: false,
    openUrl: jest.fn().mockResolvedValue(undefined),
    canOpenUrl: jest.fn().mockResolvedValue(true),
    openAppSettings: jest.fn().mockResolvedValue(undefined),
  };
  return {
    api,
    appLifecycle: createFakeAppLifecycle(),
    billing: createInMemoryBilling(),
    biometrics: createFakeBiometrics(),
    clipboard: {copyText: jest.fn(), readText: jest.fn().mockResolvedValue('')},
    clock: createFakeClock(),
    configuration,
    connectivity: createFakeConnectivity(),
    database: createFakeDatabase(join(rootDirectory, 'pinfolio.sqlite')),
    documents: createFakeDocuments(files),
    externalLinks,
    files,
    fileTransfer: createFakeFileTransfer(),
    imagePicker: createFakeImagePicker(files),
    imageResizer: createFakeImageResizer(files),
    location: createFakeLocation(),
    secureStorage: createFakeSecureStorage(),
    share: createFakeShare(files),
    splashScreen: {hideSplashScreen: jest.fn().mockResolvedValue(undefined)},
    zip: createNodeZipService(files),
    MapCanvas: FakeMapCanvas,
    Panorama: FakePanorama,
    SafeAreaProvider,
  } satisfies Required<ServiceOverrides>;
}
