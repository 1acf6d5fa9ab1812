import {v4 as createUuid} from 'uuid';

import {
  insertMapBooks,
  setMapBookUpdatedAt,
} from '@/database/mapBookRepository';
import {insertMarkers} from '@/database/markerInsertion';
import type {ImageDraft} from '@/features/images/imageStore';
import type {Notebook} from '@/features/notebook/notebook';
import {StorageFullError, translateStorageError} from '@/models/errors';
import type {StoredImage} from '@/models/markerImage';
import type {ProgressControls} from '@/models/progress';

import {type ImportServices, runWithExtractedEntry} from './importFiles';
import type {ImportTarget} from './importTarget';
import type {ImportedMarker} from './parsing';

export interface ImportRequest {
  documentPath: string;
  targets: readonly ImportTarget[];
}

export interface ImportOutcome {
  /** In the order of the targets. */
  mapIds: string[];
  markerCount: number;
  /** For each image that could not be read, the title of its marker. */
  failedImageTitles: string[];
}

/** Stores the images, and then adds every map and marker in one transaction. */
export async function commitImport(
  notebook: Notebook,
  services: ImportServices,
  request: ImportRequest,
  controls: ProgressControls,
): Promise<ImportOutcome> {
  const draft = notebook.imageStore.createDraft();
  try {
    const {imagesByMarker, failedImageTitles} = await storeImages(
      services,
      draft,
      request,
      controls,
    );
    const inserted = await insertTargets(
      notebook,
      request.targets,
      imagesByMarker,
      controls,
    );
    return {...inserted, failedImageTitles};
  } finally {
    await draft.release();
  }
}

/** Extracts one image at a time, which bounds disk use and isolates a damaged entry. */
async function storeImages(
  services: ImportServices,
  draft: ImageDraft,
  {documentPath, targets}: ImportRequest,
  {signal, onProgress}: ProgressControls,
) {
  const references = targets
    .flatMap(target => target.markers)
    .flatMap(marker =>
      marker.imagePaths.map(entryPath => ({marker, entryPath})),
    );
  const imagesByMarker = new Map<ImportedMarker, StoredImage[]>();
  const failedImageTitles: string[] = [];

  for (const [index, {marker, entryPath}] of references.entries()) {
    signal.throwIfAborted();
    onProgress({
      itemKind: 'image',
      completedCount: index,
      totalCount: references.length,
    });
    try {
      const image = await runWithExtractedEntry(
        services,
        documentPath,
        entryPath,
        draft.importImage,
      );
      imagesByMarker.set(marker, [
        ...(imagesByMarker.get(marker) ?? []),
        image,
      ]);
    } catch (error) {
      if (translateStorageError(error) instanceof StorageFullError) {
        throw error;
      }
      failedImageTitles.push(marker.title);
    }
  }
  return {imagesByMarker, failedImageTitles};
}

async function insertTargets(
  {database, getTimestamp}: Notebook,
  targets: readonly ImportTarget[],
  imagesByMarker: ReadonlyMap<ImportedMarker, StoredImage[]>,
  {signal, onProgress}: ProgressControls,
) {
  const timestamp = getTimestamp();
  const mapBooks = targets.map(target => ({
    ...target,
    id: target.mapId ?? createUuid(),
  }));
  const markers = mapBooks.flatMap(mapBook =>
    mapBook.markers.map(marker => ({
      ...marker,
      mapId: mapBook.id,
      images: imagesByMarker.get(marker) ?? [],
    })),
  );

  function reportProgress(completedCount: number) {
    signal.throwIfAborted();
    onProgress({
      itemKind: 'marker',
      completedCount,
      totalCount: markers.length,
    });
  }

  reportProgress(0);
  await database.runTransaction(async transaction => {
    for (const mapId of targets.flatMap(target => target.mapId ?? [])) {
      await setMapBookUpdatedAt(transaction, mapId, timestamp);
    }
    // The map list shows the last inserted map first.
    const newMapBooks = mapBooks.filter(({mapId}) => mapId === null).reverse();
    await insertMapBooks(transaction, newMapBooks, timestamp);
    await insertMarkers(transaction, markers, timestamp, reportProgress);
  });
  return {mapIds: mapBooks.map(({id}) => id), markerCount: markers.length};
}
