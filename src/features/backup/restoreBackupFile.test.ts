import {strToU8, zipSync} from 'fflate';

import {
  VERSION_1_ARCHIVE,
  buildArchive,
  buildEditedArchive,
  readArchiveFiles,
  readDataJson,
} from '../../../test/fixtures/backup/archives';
import {
  type TestDevice,
  createControls,
  listCacheFiles,
  openFixtureDevice,
  openTestDevice,
  readState,
  restoreArchive,
} from '../../../test/fixtures/backup/testDevice';
import {listImageFiles} from '../../../test/seed';

const LOCAL_HEADER_SIZE_BYTES = 30;
const FIRST_IMAGE_PATH = `images/${readDataJson().markers[0].images[0].sha256}.jpg`;
const INDENTED_JSON = JSON.stringify(readDataJson(), null, 2).replaceAll(
  '\n',
  '\r\n',
);

function buildFinderArchive() {
  const entries = Object.entries(readArchiveFiles()).map(([path, content]) => [
    `My backup/${path}`,
    content,
  ]);
  return zipSync({
    '__MACOSX/My backup/._data.json': strToU8('resource fork'),
    'My backup/images/.DS_Store': strToU8('view options'),
    ...Object.fromEntries(entries),
  });
}

function buildArchiveWithCorruptImage() {
  const files = readArchiveFiles();
  const archive = zipSync({
    [FIRST_IMAGE_PATH]: files[FIRST_IMAGE_PATH],
    ...files,
  });
  // The first entry's deflate stream then starts with an invalid block type.
  archive[LOCAL_HEADER_SIZE_BYTES + FIRST_IMAGE_PATH.length] = 0xff;
  return archive;
}

/** The selection ignores the separator, and the written name keeps it. */
function selectEntriesAsOnIos({zip}: TestDevice, storedPaths: string[]) {
  const {extractEntries} = zip;
  zip.extractEntries = (archivePath, outputDirectory, [entryPath]) =>
    extractEntries(
      archivePath,
      outputDirectory,
      storedPaths.filter(path =>
        path.replaceAll('\\', '/').startsWith(entryPath),
      ),
    );
}

it('opens the version 1 fixture', async () => {
  const state = await readState(await openFixtureDevice());

  expect(state).toMatchObject({
    mapBooks: readDataJson().maps,
    markers: readDataJson().markers,
    tags: [
      {displayName: 'Views', useCount: 2},
      {displayName: 'Transport', useCount: 1},
    ],
  });
  expect(state.markers[0].coverContent).toBe(
    Buffer.from(readArchiveFiles()[FIRST_IMAGE_PATH]).toString('base64'),
  );
});

it.each([
  ['a wrapping directory and __MACOSX', buildFinderArchive()],
  [
    'indented JSON with a byte order mark',
    buildArchive({'data.json': `\ufeff${INDENTED_JSON}`}),
  ],
  [
    'UTF-16 JSON',
    buildArchive({
      'data.json': Buffer.from(`\ufeff${INDENTED_JSON}`, 'utf16le'),
    }),
  ],
  [
    'reordered keys',
    buildArchive({
      'data.json': JSON.stringify(
        Object.fromEntries(Object.entries(readDataJson()).reverse()),
      ),
    }),
  ],
  [
    'a timestamp with an offset',
    buildEditedArchive(
      ({maps}) => (maps[0].createdAt = '2026-05-01T11:30:00+02:00'),
    ),
  ],
  [
    'an unknown field',
    buildEditedArchive(({markers}) => Object.assign(markers[0], {rating: 5})),
  ],
])('restores the same data from an archive with %s', async (_, archive) => {
  const device = await openTestDevice();

  await restoreArchive(device, archive);

  expect(await readState(device)).toEqual(
    await readState(await openFixtureDevice()),
  );
});

it('restores the same data from an archive with backslash separators', async () => {
  const device = await openTestDevice();
  const entries = Object.fromEntries(
    Object.entries(readArchiveFiles()).map(([path, content]) => [
      `backup/${path}`.replaceAll('/', '\\'),
      content,
    ]),
  );
  selectEntriesAsOnIos(device, Object.keys(entries));

  await restoreArchive(device, zipSync(entries));

  expect(await readState(device)).toEqual(
    await readState(await openFixtureDevice()),
  );
});

it('restores an archive with a backslash directory entry', async () => {
  const device = await openTestDevice();
  const archive = zipSync({
    'data.json': strToU8(INDENTED_JSON),
    'images\\': new Uint8Array(),
  });
  selectEntriesAsOnIos(device, ['data.json', 'images\\']);

  const {counts} = await restoreArchive(device, archive);

  expect(counts).toEqual({mapCount: 2, markerCount: 3, imageCount: 0});
});

it.each([
  {title: 't'.repeat(101)},
  {title: ' Two  spaces '},
  {note: '🚋'.repeat(5001)},
  {phone: '020 7946 0000 ext. 12'},
  {website: 'https://guest@example.org'},
  {tags: ['fish, chips', 't'.repeat(31)]},
])(
  'restores unchanged text that the editor would reject or rewrite (%#)',
  async fields => {
    const device = await openTestDevice();

    await restoreArchive(
      device,
      buildEditedArchive(({markers}) => Object.assign(markers[0], fields)),
    );

    expect((await readState(device)).markers[0]).toMatchObject(fields);
  },
);

it.each([undefined, ''])('restores the website %j as null', async website => {
  const device = await openTestDevice();

  await restoreArchive(
    device,
    buildEditedArchive(({markers}) => Object.assign(markers[0], {website})),
  );

  expect((await readState(device)).markers[0].website).toBeNull();
});

it('restores the other images when one entry cannot be extracted', async () => {
  const summary = await restoreArchive(
    await openTestDevice(),
    buildArchiveWithCorruptImage(),
  );

  expect(summary).toMatchObject({
    counts: {imageCount: 2},
    missingImageCount: 1,
  });
});

it('gives a marker the default for an unknown icon and color', async () => {
  const device = await openTestDevice();

  await restoreArchive(
    device,
    buildEditedArchive(({markers}) =>
      Object.assign(markers[0], {iconId: 'zeppelin', iconColour: 'chartreuse'}),
    ),
  );

  expect((await readState(device)).markers[0]).toMatchObject({
    title: 'Tram 28',
    iconId: 'pin',
    iconColour: '#1A6FE0',
  });
});

it('counts missing images in its one confirmation', async () => {
  const controls = createControls();

  await restoreArchive(
    await openTestDevice(),
    zipSync({'data.json': strToU8(INDENTED_JSON)}),
    controls,
  );

  expect(controls.confirmRestore.mock.calls).toEqual([
    [
      {
        counts: {mapCount: 2, markerCount: 3, imageCount: 0},
        missingImageCount: 3,
      },
    ],
  ]);
});

it('asks again when an image does not match its hash', async () => {
  const controls = createControls();

  await restoreArchive(
    await openTestDevice(),
    buildArchive({[FIRST_IMAGE_PATH]: 'damaged'}),
    controls,
  );

  expect(controls.confirmRestore.mock.calls).toMatchObject([
    [{missingImageCount: 0}],
    [{missingImageCount: 1}],
  ]);
});

it('changes nothing when the user declines after the images are staged', async () => {
  const device = await openTestDevice();
  const controls = createControls();
  controls.confirmRestore
    .mockResolvedValueOnce(undefined)
    .mockRejectedValueOnce(new Error('declined'));

  await expect(
    restoreArchive(
      device,
      buildArchive({[FIRST_IMAGE_PATH]: 'damaged'}),
      controls,
    ),
  ).rejects.toThrow('declined');

  expect((await readState(device)).mapBooks).toEqual([]);
  await device.notebook.close();
  expect(await listImageFiles(device.services)).toEqual([]);
});

it('removes the old images and the staging files afterwards', async () => {
  const device = await openFixtureDevice();
  const oldPaths = await listImageFiles(device.services);

  await restoreArchive(device, VERSION_1_ARCHIVE);
  await device.notebook.close();

  const newPaths = await listImageFiles(device.services);
  expect(newPaths).toHaveLength(3);
  expect(newPaths.filter(path => oldPaths.includes(path))).toEqual([]);
  expect(listCacheFiles(device)).toEqual([]);
});
