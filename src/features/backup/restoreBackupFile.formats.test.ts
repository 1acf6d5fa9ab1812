import {strToU8, zipSync} from 'fflate';

import {
  FIRST_IMAGE_PATH,
  buildArchive,
  buildEditedArchive,
  readArchiveFiles,
  readDataJson,
} from '../../../test/fixtures/backup/archives';
import {
  type TestDevice,
  openFixtureDevice,
  openTestDevice,
  readState,
  restoreArchive,
} from '../../../test/fixtures/backup/testDevice';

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
