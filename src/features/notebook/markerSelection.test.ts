import {listMapBooks} from '@/database/mapBookRepository';
import {findMarker, listMarkers} from '@/database/markerRepository';
import {getImagePath} from '@/features/images/imagePaths';
import {InsufficientSpaceError, NotFoundError} from '@/models/errors';

import {readFakeImage} from '../../../test/fakes/FakeImageResizer';
import {openTestNotebook} from '../../../test/openTestNotebook';
import {
  failDatabaseStatements,
  listImageFiles,
  seedMapBook,
  seedMarker,
  seedMarkers,
} from '../../../test/seed';
import {deleteMapBook} from './mapBooks';
import {
  addTag,
  copyMarkers,
  moveMarkers,
  removeTag,
  setMarkerIcons,
} from './markerSelection';
import {purgeAllDeletedItems} from './recentlyDeleted';

/** The map lists `second`, `first` and an unselected marker, in that order. */
async function openNotebookWithSelection() {
  const context = await openTestNotebook();
  const {services, mapId} = context;
  await seedMarker(services, mapId, {title: 'Unselected', tags: ['Food']});
  const first = await seedMarker(services, mapId, {
    title: 'First',
    tags: ['Food'],
    imageCount: 2,
  });
  const second = await seedMarker(services, mapId, {
    title: 'Second',
    tags: ['work'],
  });
  const target = await seedMapBook(services, {name: 'Lisbon'});
  const markerIds = [first.id, second.id];
  return {
    ...context,
    first,
    markerIds,
    transfer: {markerIds, sourceMapId: mapId, mapId: target.id},
  };
}

describe.each([
  ['moveMarkers', moveMarkers],
  ['copyMarkers', copyMarkers],
])('%s', (_name, transferMarkers) => {
  it('puts the markers in the target map with their tags and images', async () => {
    const {notebook, database, transfer} = await openNotebookWithSelection();

    await transferMarkers(notebook, transfer);

    expect(await listMarkers(database, transfer.mapId)).toMatchObject([
      {title: 'Second', tags: ['work']},
      {title: 'First', tags: ['Food'], imageCount: 2},
    ]);
  });

  it('changes nothing if the target map would exceed its limit', async () => {
    const {services, notebook, database, transfer} =
      await openNotebookWithSelection();
    await seedMarkers(services, transfer.mapId, 99);

    await expect(transferMarkers(notebook, transfer)).rejects.toMatchObject({
      itemName: 'Lisbon',
      existingCount: 99,
      addedCount: 2,
    });

    expect(await listMapBooks(database)).toMatchObject([
      {markerCount: 99},
      {markerCount: 3},
    ]);
  });

  it('rejects a deleted target map', async () => {
    const {notebook, transfer} = await openNotebookWithSelection();
    await deleteMapBook(notebook, transfer.mapId);

    await expect(transferMarkers(notebook, transfer)).rejects.toBeInstanceOf(
      NotFoundError,
    );
  });
});

it('updates the count and updatedAt of both maps after a move', async () => {
  const {services, notebook, database, transfer} =
    await openNotebookWithSelection();
  services.clock.advanceTime(60_000);

  await moveMarkers(notebook, transfer);

  const updatedAt = '2026-05-01T12:01:00.000Z';
  expect(await listMapBooks(database)).toMatchObject([
    {markerCount: 2, updatedAt},
    {markerCount: 1, updatedAt},
  ]);
});

describe('image files of a copy', () => {
  it('remain after the original is purged', async () => {
    const {notebook, database, imageStore, mapId, transfer} =
      await openNotebookWithSelection();
    await copyMarkers(notebook, transfer);
    await deleteMapBook(notebook, mapId);

    await purgeAllDeletedItems(notebook);

    await imageStore.removeUnreferencedFiles();
    const [, copy] = await listMarkers(database, transfer.mapId);
    const uri = await imageStore.getImageUri(copy!.coverImagePath!);
    expect(readFakeImage(uri).label).toBe('image 1');
  });

  it('need free space', async () => {
    const {services, notebook, transfer} = await openNotebookWithSelection();
    services.files.freeSpaceBytes = 20 * 1024 * 1024;

    await expect(copyMarkers(notebook, transfer)).rejects.toBeInstanceOf(
      InsufficientSpaceError,
    );
  });

  it('are removed when the insertion fails', async () => {
    const {services, notebook, imageStore, transfer} =
      await openNotebookWithSelection();
    failDatabaseStatements(services, /INSERT INTO marker_images/);

    await expect(copyMarkers(notebook, transfer)).rejects.toThrow(
      'disk I/O error',
    );

    await imageStore.close();
    expect(await listImageFiles(services)).toHaveLength(2);
  });

  it('skip an original whose file is missing', async () => {
    const {services, notebook, first, transfer} =
      await openNotebookWithSelection();
    await services.files.deletePath(
      getImagePath(services.files, first.coverImagePath!),
    );

    await copyMarkers(notebook, transfer);

    expect(await listImageFiles(services)).toHaveLength(2);
  });
});

it('appends a tag, in its stored spelling, to the markers that lack it', async () => {
  const {notebook, database, mapId, markerIds} =
    await openNotebookWithSelection();

  await addTag(notebook, {markerIds, displayName: ' FOOD '});

  expect(await listMarkers(database, mapId)).toMatchObject([
    {tags: ['work', 'Food']},
    {tags: ['Food']},
    {tags: ['Food']},
  ]);
});

it('adds a tag to no marker if one already has 20', async () => {
  const {services, notebook, database, mapId, first} =
    await openNotebookWithSelection();
  const full = await seedMarker(services, mapId, {
    title: 'Full',
    tags: [...'abcdefghijklmnopqrst'],
  });

  await expect(
    addTag(notebook, {markerIds: [first.id, full.id], displayName: 'new'}),
  ).rejects.toMatchObject({limitName: 'tags', itemName: 'Full', maxCount: 20});

  expect(await findMarker(database, first.id)).toEqual(first);
});

it('removes a tag from the selected markers only', async () => {
  const {notebook, database, mapId, markerIds} =
    await openNotebookWithSelection();

  await removeTag(notebook, {markerIds, tagName: 'food'});

  expect(await listMarkers(database, mapId)).toMatchObject([
    {tags: ['work']},
    {tags: []},
    {tags: ['Food']},
  ]);
});

it.each([{iconId: 'coffee'}, {iconColour: '#12853F'}] as const)(
  'sets only %j on the selected markers',
  async changes => {
    const {notebook, database, mapId, markerIds} =
      await openNotebookWithSelection();

    await setMarkerIcons(notebook, {markerIds, ...changes});

    const original = {iconId: 'pin', iconColour: '#1A6FE0'};
    const changed = {...original, ...changes};
    expect(await listMarkers(database, mapId)).toMatchObject([
      changed,
      changed,
      original,
    ]);
  },
);
