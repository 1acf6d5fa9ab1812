import {fetchBackups} from '@/api/backups';

import {seedEntitledSession, seedSession} from '../../../test/account';
import {installFakeBackups} from '../../../test/fakeApi/FakeBackups';
import {
  type FakeServices,
  createFakeServices,
} from '../../../test/fakes/createFakeServices';
import {VERSION_1_ARCHIVE} from '../../../test/fixtures/backup/archives';
import {
  type TestDevice,
  createControls,
  openFixtureDevice,
  openTestDevice,
  readState,
  restoreArchive,
} from '../../../test/fixtures/backup/testDevice';
import {listImageFiles, seedMapBook, seedMarker} from '../../../test/seed';
import {createCloudBackup} from './createCloudBackup';
import {restoreCloudBackup} from './restoreCloudBackup';

const RESTORES = {
  file: (device: TestDevice) => restoreArchive(device, VERSION_1_ARCHIVE),
  async cloud(device: TestDevice) {
    const [backup] = await fetchBackups(device.api);
    return restoreCloudBackup(device, backup, createControls());
  },
};

/** After a kill no operation takes effect, so neither does a rollback or a cleanup. */
const FAULTS = {
  failure: (index: number, faultIndex: number) => index === faultIndex,
  kill: (index: number, faultIndex: number) => index >= faultIndex,
};

/** Every file, zip and database call of the returned services rejects if `shouldFail` says so. */
function injectFaults(
  services: FakeServices,
  shouldFail: () => boolean,
): FakeServices {
  function wrapMethods<Service extends object>(service: Service): Service {
    const methods = Object.entries(service)
      .filter(([, member]) => typeof member === 'function')
      .filter(([name]) => name !== 'close')
      .map(([name, method]) => [
        name,
        (...args: unknown[]) =>
          shouldFail()
            ? Promise.reject(new Error(`Injected fault in ${name}`))
            : method(...args),
      ]);
    return {...service, ...Object.fromEntries(methods)};
  }
  return {
    ...services,
    files: wrapMethods(services.files),
    zip: wrapMethods(services.zip),
    database: {
      ...services.database,
      openConnection: async () =>
        wrapMethods(await services.database.openConnection()),
    },
  };
}

async function seedOldData(services: FakeServices) {
  await seedSession(services);
  const {id: mapId} = await seedMapBook(services);
  await seedMarker(services, mapId, {tags: ['old'], imageCount: 2});
}

async function readStateAtLaunch(services: FakeServices) {
  const device = await openTestDevice(services);
  await device.notebook.imageStore.removeUnreferencedFiles();
  const state = await readState(device);
  await device.notebook.close();
  return {...state, fileCount: (await listImageFiles(services)).length};
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

it.each([
  ['file', 'failure'],
  ['file', 'kill'],
  ['cloud', 'failure'],
  ['cloud', 'kill'],
] as const)(
  'leaves all old or all new data when a %s restore meets a %s at each operation',
  async (source, fault) => {
    const sourceDevice = await openFixtureDevice();
    const {api} = sourceDevice.services;
    installFakeBackups(api);
    await seedEntitledSession(sourceDevice.services);
    await createCloudBackup(sourceDevice, createControls());
    const newState = await readStateAtLaunch(sourceDevice.services);
    let faultIndex = 0;
    let operationCount = 0;

    do {
      const services = createFakeServices({api});
      await seedOldData(services);
      const oldState = await readStateAtLaunch(services);
      const shouldFail = jest.fn(() => false);
      const device = await openTestDevice(injectFaults(services, shouldFail));
      operationCount = 0;
      shouldFail.mockImplementation(() =>
        FAULTS[fault](operationCount++, faultIndex),
      );

      const [{status}] = await Promise.allSettled([RESTORES[source](device)]);
      await device.notebook.close();

      expect(await readStateAtLaunch(services)).toEqual(
        status === 'fulfilled' ? newState : oldState,
      );
      faultIndex += 1;
    } while (faultIndex <= operationCount);

    expect(operationCount).toBeGreaterThan(40);
  },
);
