import {insertMapBookRow, listMapBooks} from '@/database/mapBookRepository';
import {
  findMarker,
  insertMarkerRows,
  listMarkers,
} from '@/database/markerRepository';
import {updatePreferencesRow} from '@/database/preferencesRepository';
import {createMapBook, deleteMapBook} from '@/features/notebook/mapBooks';
import {createMarker, deleteMarkers} from '@/features/notebook/markers';
import {type Notebook, openNotebook} from '@/features/notebook/notebook';
import type {MapBook, MapBookSummary} from '@/models/mapBook';
import type {MapBookFields} from '@/models/mapBookForm';
import type {Marker, MarkerWithImages} from '@/models/marker';
import type {MarkerFields} from '@/models/markerForm';
import type {Preferences} from '@/models/preferences';

import {writeFakeImage} from './fakes/FakeImageResizer';
import type {FakeServices} from './fakes/createFakeServices';
import {buildMapBookFields, buildMarkerFields} from './fields';

export function seedMapBook(
  services: FakeServices,
  fields?: Partial<MapBookFields>,
): Promise<MapBook> {
  return runWithNotebook(services, notebook =>
    createMapBook(notebook, buildMapBookFields(fields)),
  );
}

/** Inserts "Map 1" to "Map <count>". */
export function seedMapBooks(
  services: FakeServices,
  count: number,
): Promise<void> {
  return runWithNotebook(services, ({database, getTimestamp}) =>
    database.runTransaction(async transaction => {
      for (let index = 0; index < count; index++) {
        const fields = buildMapBookFields({name: `Map ${index + 1}`});
        await insertMapBookRow(transaction, fields, getTimestamp());
      }
    }),
  );
}

/** Also stores `imageCount` images, labelled "image 1", "image 2" and so on. */
export function seedMarker(
  services: FakeServices,
  mapId: string,
  {
    imageCount = 0,
    ...fields
  }: Partial<MarkerFields> & {imageCount?: number} = {},
): Promise<MarkerWithImages> {
  return runWithNotebook(services, async notebook => {
    const draft = notebook.imageStore.createDraft();
    const images = await Promise.all(
      Array.from({length: imageCount}, (_, index) =>
        draft.importImage(
          writeFakeImage(services.files, {label: `image ${index + 1}`}),
        ),
      ),
    );
    const markerId = await createMarker(
      notebook,
      mapId,
      buildMarkerFields({images, ...fields}),
    );
    return (await findMarker(notebook.database, markerId))!;
  });
}

/** Inserts "Marker 1" to "Marker <count>". */
export function seedMarkers(
  services: FakeServices,
  mapId: string,
  count: number,
): Promise<void> {
  return runWithNotebook(services, ({database, getTimestamp}) =>
    database.runTransaction(async transaction => {
      for (let index = 0; index < count; index++) {
        const fields = buildMarkerFields({
          title: `Marker ${index + 1}`,
          latitude: 35 + index / 1000,
        });
        await insertMarkerRows(transaction, mapId, fields, getTimestamp());
      }
    }),
  );
}

/** Moves a seeded map to Recently deleted. */
export function seedDeletedMapBook(
  services: FakeServices,
  mapId: string,
): Promise<void> {
  return runWithNotebook(services, notebook => deleteMapBook(notebook, mapId));
}

/** Moves seeded markers to Recently deleted. */
export function seedDeletedMarkers(
  services: FakeServices,
  markerIds: string[],
): Promise<void> {
  return runWithNotebook(services, notebook =>
    deleteMarkers(notebook, markerIds),
  );
}

/** Stores an image file without a row, as a crash before Save would leave it. */
export async function seedOrphanFile(services: FakeServices): Promise<void> {
  await runWithNotebook(services, ({imageStore}) =>
    imageStore.createDraft().importImage(writeFakeImage(services.files)),
  );
}

/** With `lastMapId`, the app launches on that map. */
export function seedPreferences(
  services: FakeServices,
  changes: Partial<Preferences>,
): Promise<void> {
  return runWithNotebook(services, ({database}) =>
    database.runTransaction(transaction =>
      updatePreferencesRow(transaction, changes),
    ),
  );
}

export function readMapBooks(
  services: FakeServices,
): Promise<MapBookSummary[]> {
  return runWithNotebook(services, ({database}) => listMapBooks(database));
}

export function readMarkers(
  services: FakeServices,
  mapId: string,
): Promise<Marker[]> {
  return runWithNotebook(services, ({database}) =>
    listMarkers(database, mapId),
  );
}

export function readMarker(
  services: FakeServices,
  markerId: string,
): Promise<MarkerWithImages | null> {
  return runWithNotebook(services, ({database}) =>
    findMarker(database, markerId),
  );
}

/** Returns the `relativePath` of every file in the image directory. */
export async function listImageFiles({files}: FakeServices): Promise<string[]> {
  const directory = `${files.documentDirectory}/images`;
  await files.createDirectory(directory);
  const fileNames = await files.listDirectory(directory);
  return fileNames.map(fileName => `images/${fileName}`);
}

/** Makes statements that match `pattern` reject until the returned function is called. */
export function failDatabaseStatements(
  services: FakeServices,
  pattern: RegExp,
  error = new Error('disk I/O error'),
): () => void {
  services.database.failure = {pattern, error};
  return () => {
    services.database.failure = null;
  };
}

/** Makes every commit fail with SQLITE_FULL until the returned function is called. */
export function simulateFullDatabase(services: FakeServices): () => void {
  return failDatabaseStatements(
    services,
    /^COMMIT/,
    new Error('database or disk is full'),
  );
}

export async function runWithNotebook<Result>(
  services: FakeServices,
  callback: (notebook: Notebook) => Promise<Result>,
): Promise<Result> {
  const notebook = await openNotebook(services);
  try {
    return await callback(notebook);
  } finally {
    await notebook.close();
  }
}
