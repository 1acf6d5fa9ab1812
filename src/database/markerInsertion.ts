import {v4 as createUuid} from 'uuid';

import {assertWithinLimit} from '@/models/errors';
import type {NewMarker} from '@/models/notebookContents';

import {type Transaction, insertRows} from './database';
import {insertImageRows} from './imageRepository';
import {assertMarkerCapacity} from './mapBookRepository';
import {FIELD_COLUMNS, getFieldValues} from './markerRows';
import {saveSearchTexts} from './searchRepository';
import {insertMarkerTags} from './tagRepository';

/** Bounds the memory of one statement's parameters and the time between renders. */
const MARKERS_PER_BATCH = 500;

/**
 * Inserts markers with their tags and images. `timestamp` is the default of
 * `createdAt` and `updatedAt`. The `updatedAt` of their maps does not change.
 */
export async function insertMarkers(
  transaction: Transaction,
  markers: readonly NewMarker[],
  timestamp: string,
  onProgress?: (insertedCount: number) => void,
): Promise<void> {
  for (const {title: itemName, images, tags} of markers) {
    assertWithinLimit('images', {addedCount: images.length, itemName});
    assertWithinLimit('tags', {addedCount: tags.length, itemName});
  }
  await assertMarkerCapacity(
    transaction,
    markers.map(marker => marker.mapId),
  );

  for (let index = 0; index < markers.length; index += MARKERS_PER_BATCH) {
    const batch = markers.slice(index, index + MARKERS_PER_BATCH);
    await insertBatch(transaction, batch, timestamp);
    onProgress?.(index + batch.length);
  }
}

async function insertBatch(
  transaction: Transaction,
  newMarkers: readonly NewMarker[],
  timestamp: string,
): Promise<void> {
  const markers = newMarkers.map(marker => ({
    ...marker,
    id: marker.id ?? createUuid(),
  }));
  await insertRows(
    transaction,
    `INSERT INTO markers (${FIELD_COLUMNS}, id, map_id, created_at, updated_at,
       image_count, cover_image_path)`,
    markers.map(marker => [
      ...getFieldValues(marker),
      marker.id,
      marker.mapId,
      marker.createdAt ?? timestamp,
      marker.updatedAt ?? timestamp,
      marker.images.length,
      marker.images[0]?.relativePath ?? null,
    ]),
  );
  await saveSearchTexts(transaction, markers);
  await insertMarkerTags(transaction, markers);
  await insertImageRows(
    transaction,
    markers.flatMap(marker =>
      marker.images.map((image, sortIndex) => ({
        ...image,
        id: image.id ?? createUuid(),
        markerId: marker.id,
        sortIndex,
        createdAt: image.createdAt ?? timestamp,
      })),
    ),
  );
}
