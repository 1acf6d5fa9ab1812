import {NotFoundError} from '@/models/errors';
import type {NewMarker} from '@/models/notebookContents';

import {buildMapBookFields, buildMarkerFields} from '../../test/fields';
import {openTestNotebook} from '../../test/openTestNotebook';
import {seedMarkers} from '../../test/seed';
import type {Database} from './database';
import {insertMapBooks} from './mapBookRepository';
import {insertMarkers} from './markerInsertion';
import {getNotebookCounts} from './notebookRepository';

const TIMESTAMP = '2026-05-01T12:00:00.000Z';

function buildMarkers(mapId: string, count: number): NewMarker[] {
  return Array.from({length: count}, () => ({...buildMarkerFields(), mapId}));
}

function buildImages(prefix: string, count: number) {
  return Array.from({length: count}, (_, index) => ({
    relativePath: `images/${prefix}-${index}.jpg`,
    width: 4,
    height: 3,
    sizeBytes: 1,
    sha256: '0',
  }));
}

function runInsertion(
  database: Database,
  markers: NewMarker[],
  onProgress?: (count: number) => void,
) {
  return database.runTransaction(transaction =>
    insertMarkers(transaction, markers, TIMESTAMP, onProgress),
  );
}

it('reports progress over several maps', async () => {
  const {database} = await openTestNotebook();
  const mapBooks = await database.runTransaction(transaction =>
    insertMapBooks(transaction, Array(6).fill(buildMapBookFields()), TIMESTAMP),
  );
  const markers = mapBooks.flatMap(({id}) => buildMarkers(id, 100));
  const onProgress = jest.fn();

  await runInsertion(database, markers, onProgress);

  expect(onProgress.mock.calls).toEqual([[500], [600]]);
});

it('inserts more values than one statement can bind', async () => {
  const {database, mapId} = await openTestNotebook();
  const markers = buildMarkers(mapId, 40).map((marker, index) => ({
    ...marker,
    images: buildImages(String(index), 100),
  }));

  await runInsertion(database, markers);

  expect(await getNotebookCounts(database)).toEqual({
    mapCount: 1,
    markerCount: 40,
    imageCount: 4000,
  });
});

it('names the map and the counts when markers exceed the limit', async () => {
  const {services, database, mapId} = await openTestNotebook();
  await seedMarkers(services, mapId, 90);

  await expect(
    runInsertion(database, buildMarkers(mapId, 22)),
  ).rejects.toMatchObject({
    limitName: 'markers',
    itemName: 'Tokyo coffee',
    existingCount: 90,
    addedCount: 22,
    maxCount: 100,
  });
});

it.each([
  ['images', {images: buildImages('image', 101)}],
  ['tags', {tags: [...'abcdefghijklmnopqrstu']}],
])('names a marker with too many %s', async (limitName, fields) => {
  const {database, mapId} = await openTestNotebook();

  await expect(
    runInsertion(database, [{...buildMarkerFields(fields), mapId}]),
  ).rejects.toMatchObject({limitName, itemName: 'Corner Roastery'});
});

it('rejects a marker whose map does not exist', async () => {
  const {database} = await openTestNotebook();

  await expect(
    runInsertion(database, buildMarkers('missing', 1)),
  ).rejects.toBeInstanceOf(NotFoundError);
});
