import {join} from 'node:path';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import type {Services} from '@/services/Services';

import {createNodeFileService} from '../node/nodeFileService';
import {createTemporaryDirectory} from '../node/temporaryDirectory';
import {createFakeClock} from './FakeClock';
import {createFakeConnectivity} from './FakeConnectivity';
import {createFakeDatabase} from './FakeDatabase';
import {createFakeImagePicker} from './FakeImagePicker';
import {createFakeImageResizer} from './FakeImageResizer';
import {createFakeLocation} from './FakeLocation';
import {FakeMapCanvas} from './FakeMapCanvas';

export type FakeServices = ReturnType<typeof createDefaultServices>;

/** A fresh install: real SQLite and real files in a temporary directory, and fakes for the rest. */
export function createFakeServices<Overrides extends Partial<Services> = {}>(
  overrides?: Overrides,
): FakeServices & Overrides {
  return Object.assign(createDefaultServices(), overrides);
}

function createDefaultServices() {
  const rootDirectory = createTemporaryDirectory();
  const files = createNodeFileService(rootDirectory);
  const configuration: Services['configuration'] = {hasMapsKey: true};
  const externalLinks: jest.Mocked<Services['externalLinks']> = {
    hasSystemMapChooser: false,
    openUrl: jest.fn().mockResolvedValue(undefined),
    canOpenUrl: jest.fn().mockResolvedValue(true),
    openAppSettings: jest.fn().mockResolvedValue(undefined),
  };
  return {
    clipboard: {copyText: jest.fn()},
    clock: createFakeClock(),
    configuration,
    connectivity: createFakeConnectivity(),
    database: createFakeDatabase(join(rootDirectory, 'pinfolio.sqlite')),
    externalLinks,
    files,
    imagePicker: createFakeImagePicker(files),
    imageResizer: createFakeImageResizer(files),
    location: createFakeLocation(),
    splashScreen: {hideSplashScreen: jest.fn().mockResolvedValue(undefined)},
    MapCanvas: FakeMapCanvas,
    SafeAreaProvider,
  } satisfies Services;
}
