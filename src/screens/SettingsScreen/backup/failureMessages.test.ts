import {strToU8, zipSync} from 'fflate';
import {randomUUID} from 'node:crypto';

import {ApiError} from '@/api/errors';

import {
  VERSION_1_ARCHIVE,
  buildArchive,
  buildEditedArchive,
} from '../../../../test/fixtures/backup/archives';
import {
  createControls,
  listCacheFiles,
  openFixtureDevice,
  openTestDevice,
  readState,
  restoreArchive,
} from '../../../../test/fixtures/backup/testDevice';
import {getFailureMessage} from './failureMessages';

const INCOMPLETE_ZIP =
  'This file isn’t a complete zip file. If it is a backup, copy or download it again.';
const FOREIGN_ZIP = 'This zip file isn’t a Pinfolio backup.';

function cloneItem<Item>(item: Item, count: number): Item[] {
  return Array.from({length: count}, () => ({...item, id: randomUUID()}));
}

it.each([
  [INCOMPLETE_ZIP, VERSION_1_ARCHIVE.slice(0, -200)],
  [INCOMPLETE_ZIP, strToU8('title,latitude')],
  [FOREIGN_ZIP, zipSync({'doc.kml': strToU8('<kml/>')})],
  [FOREIGN_ZIP, buildArchive({'data.json': '{"contacts":[]}'})],
  [
    'This zip file holds more than one backup. Zip just the one you want.',
    buildArchive({'older/data.json': '{}'}),
  ],
  [
    'The list of maps in this backup (data.json) is damaged.',
    buildArchive({'data.json': '{"schemaVersion":1,'}),
  ],
  [
    'This backup was made by a newer version of Pinfolio. Update the app to restore it.',
    buildArchive({'data.json': '{"schemaVersion":2}'}),
  ],
  [
    'This file contains an unsafe path, “images/../../a.jpg”.',
    buildArchive({'images/../../a.jpg': 'a'}),
  ],
  [
    'This file contains an unsafe path, “/a.jpg”.',
    buildArchive({'/a.jpg': 'a'}),
  ],
  [
    'This file contains an unsafe path, “../a.jpg”.',
    buildArchive({'..\\a.jpg': 'a'}),
  ],
  [
    'The marker “Tram 28” has an invalid photo.',
    buildEditedArchive(({markers}) => (markers[0].images[0].sha256 = '../a')),
  ],
  [
    'The marker “Tram 28” has an invalid latitude.',
    buildEditedArchive(({markers}) => (markers[0].latitude = 91)),
  ],
  [
    'The marker “Tram 28” has an invalid website.',
    buildEditedArchive(({markers}) => (markers[0].website = 'file:///a')),
  ],
  [
    'The marker “Tram 28” has an invalid note.',
    buildEditedArchive(({markers}) => (markers[0].note = 'n'.repeat(20_001))),
  ],
  [
    'The map at position 2 has an invalid name.',
    buildEditedArchive(({maps}) => (maps[1].name = '')),
  ],
  [
    'The map “Lisbon” has the same ID as another item in this backup.',
    buildEditedArchive(({maps}) => maps.push(maps[0])),
  ],
  [
    'The marker “Tram 28” has the same ID as another item in this backup.',
    buildEditedArchive(({markers}) => markers.push(markers[0])),
  ],
  [
    'A photo of “Tram 28” has the same ID as another item in this backup.',
    buildEditedArchive(({markers: [{images}]}) => images.push(images[0])),
  ],
  [
    'The marker “Tram 28” belongs to a map that isn’t in this backup.',
    buildEditedArchive(({maps}) => maps.shift()),
  ],
  [
    'This backup has 101 maps; the limit is 100.',
    buildEditedArchive(({maps}) => maps.push(...cloneItem(maps[0], 99))),
  ],
  [
    '“Lisbon” has 112 markers; the limit is 100.',
    buildEditedArchive(({markers}) =>
      markers.push(...cloneItem(markers[1], 110)),
    ),
  ],
  [
    '“Tram 28” has 101 photos; the limit is 100.',
    buildEditedArchive(({markers: [{images}]}) =>
      images.push(...cloneItem(images[0], 99)),
    ),
  ],
  [
    '“Tram 28” has 21 tags; the limit is 20.',
    buildEditedArchive(({markers}) =>
      markers[0].tags.push(...'abcdefghijklmnopqrs'),
    ),
  ],
])(
  'refuses archive %# before the confirmation: %s',
  async (expectedCause, archive) => {
    const device = await openFixtureDevice();
    const oldState = await readState(device);
    const controls = createControls();

    const message = await restoreArchive(device, archive, controls).catch(
      getFailureMessage,
    );

    expect(message).toBe(`${expectedCause} Nothing was changed.`);
    expect(controls.confirmRestore).not.toHaveBeenCalled();
    expect(await readState(device)).toEqual(oldState);
    expect(listCacheFiles(device)).toEqual([]);
  },
);

it.each([
  [300, 1, 'A file in this backup is 300 MB; the limit is 256 MB.'],
  [1, 21, 'A file in this backup is 21 MB; the limit is 20 MB.'],
  [100, 10, 'This phone needs another 30 MB of free space.'],
])(
  'refuses %d MB of data and a %d MB image from the listing alone',
  async (dataMegabytes, imageMegabytes, expectedCause) => {
    const device = await openTestDevice();
    device.files.freeSpaceBytes = 100 * 1024 ** 2;
    const extractEntries = jest.spyOn(device.zip, 'extractEntries');
    jest.spyOn(device.zip, 'listEntries').mockResolvedValue([
      {
        path: 'data.json',
        sizeBytes: dataMegabytes * 1024 ** 2,
        isDirectory: false,
      },
      {
        path: 'images/a.jpg',
        sizeBytes: imageMegabytes * 1024 ** 2,
        isDirectory: false,
      },
    ]);

    const message = await restoreArchive(device, VERSION_1_ARCHIVE).catch(
      getFailureMessage,
    );

    expect(message).toBe(`${expectedCause} Nothing was changed.`);
    expect(extractEntries).not.toHaveBeenCalled();
  },
);

it.each([
  [403, 'entitlement_required', /^New cloud backups need an active Plus plan/],
  [403, 'quota_exceeded', /^Your cloud storage is full/],
  [413, 'too_many_images', /^A cloud backup holds up to 50,000 photos/],
  [404, 'not_found', /^This backup is no longer in the cloud/],
  [503, 'storage_unavailable', /^Cloud backup isn’t available right now/],
] as const)('explains HTTP %d %s', (status, code, expectedMessage) => {
  expect(getFailureMessage(new ApiError(status, {code}))).toMatch(
    expectedMessage,
  );
});
