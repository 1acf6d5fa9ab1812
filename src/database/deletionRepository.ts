import {NotFoundError} from '@/models/errors';
import type {MapBook} from '@/models/mapBook';
import type {MarkerImage} from '@/models/markerImage';

import {IN_JSON_ARRAY, type Transaction} from './database';
import {IMAGE_COLUMNS} from './imageRepository';
import {
  findMapBook,
  insertMapBooks,
  setParentMapsUpdatedAt,
} from './mapBookRepository';
import {insertMarkers} from './markerInsertion';
import {
  FIELD_COLUMNS,
  MAP_NAME_SUBQUERY,
  MARKER_COLUMNS,
  type MarkerRow,
  TAGS_SUBQUERY,
  attachImages,
  parseMarkerRow,
} from './markerRows';

const COPIED_MAP_BOOK_COLUMNS =
  'id, name, purpose, colour, created_at, updated_at';
const COPIED_MARKER_COLUMNS = `${FIELD_COLUMNS}, insertion_order,
  id, map_id, created_at, updated_at, image_count, cover_image_path`;
const COPIED_IMAGE_COLUMNS = `id, marker_id, relative_path, width, height,
  size_bytes, sha256, sort_index, created_at`;

/** Moves a map and its markers to Recently deleted. */
export async function deleteMapBookRows(
  transaction: Transaction,
  mapId: string,
  timestamp: string,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO deleted_map_books (${COPIED_MAP_BOOK_COLUMNS}, deleted_at)
     SELECT ${COPIED_MAP_BOOK_COLUMNS}, ? FROM map_books WHERE id = ?`,
    [timestamp, mapId],
  );
  // The map may have been renamed since these markers were deleted.
  await transaction.execute(
    `UPDATE deleted_markers SET map_name = map_books.name FROM map_books
     WHERE map_books.id = map_id AND map_id = ? AND deleted_with_map_id IS NULL`,
    [mapId],
  );
  const markers = await transaction.selectRows<{id: string}>(
    'SELECT id FROM markers WHERE map_id = ?',
    [mapId],
  );
  const markerIds = markers.map(marker => marker.id);
  await copyToDeletedMarkers(transaction, markerIds, mapId, timestamp);
  await transaction.execute('DELETE FROM map_books WHERE id = ?', [mapId]);
}

/** Moves those of the markers that exist to Recently deleted. */
export async function deleteMarkerRows(
  transaction: Transaction,
  markerIds: readonly string[],
  timestamp: string,
): Promise<void> {
  await copyToDeletedMarkers(transaction, markerIds, null, timestamp);
  await setParentMapsUpdatedAt(transaction, markerIds, timestamp);
  await transaction.execute(`DELETE FROM markers WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(markerIds),
  ]);
}

/** Does nothing for a map that is already restored. */
export async function restoreMapBookRows(
  transaction: Transaction,
  mapId: string,
  timestamp: string,
): Promise<void> {
  if ((await findMapBook(transaction, mapId)) !== null) {
    return;
  }
  const mapBooks = await transaction.selectRows<MapBook>(
    `SELECT id, name, purpose, colour,
       created_at AS createdAt, updated_at AS updatedAt
     FROM deleted_map_books WHERE id = ?`,
    [mapId],
  );
  if (mapBooks.length === 0) {
    throw new NotFoundError(`No deleted MapBook has id ${mapId}`);
  }
  await insertMapBooks(transaction, mapBooks, timestamp);
  const markers = await transaction.selectRows<{id: string}>(
    'SELECT id FROM deleted_markers WHERE deleted_with_map_id = ?',
    [mapId],
  );
  const markerIds = markers.map(marker => marker.id);
  await moveFromDeletedMarkers(transaction, markerIds, mapId, timestamp);
  await transaction.execute('DELETE FROM deleted_map_books WHERE id = ?', [
    mapId,
  ]);
}

/**
 * Restores markers into `mapId`, or each into its original map if that is
 * undefined. Markers that are already restored are skipped.
 */
export async function restoreMarkerRows(
  transaction: Transaction,
  markerIds: readonly string[],
  mapId: string | undefined,
  timestamp: string,
): Promise<void> {
  await moveFromDeletedMarkers(transaction, markerIds, mapId, timestamp);
  const [purgedMarker] = await transaction.selectRows<{id: string}>(
    `SELECT value AS id FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM markers WHERE markers.id = value)`,
    [JSON.stringify(markerIds)],
  );
  if (purgedMarker !== undefined) {
    throw new NotFoundError(`No deleted Marker has id ${purgedMarker.id}`);
  }
  await setParentMapsUpdatedAt(transaction, markerIds, timestamp);
}

async function copyToDeletedMarkers(
  transaction: Transaction,
  markerIds: readonly string[],
  deletedWithMapId: string | null,
  timestamp: string,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO deleted_markers (${COPIED_MARKER_COLUMNS},
       tags, map_name, deleted_with_map_id, deleted_at)
     SELECT ${COPIED_MARKER_COLUMNS}, ${TAGS_SUBQUERY}, ${MAP_NAME_SUBQUERY}, ?, ?
     FROM markers WHERE id ${IN_JSON_ARRAY} ORDER BY insertion_order`,
    [deletedWithMapId, timestamp, JSON.stringify(markerIds)],
  );
  await transaction.execute(
    `INSERT INTO deleted_marker_images (${COPIED_IMAGE_COLUMNS})
     SELECT ${COPIED_IMAGE_COLUMNS}
     FROM marker_images WHERE marker_id ${IN_JSON_ARRAY}`,
    [JSON.stringify(markerIds)],
  );
}

async function moveFromDeletedMarkers(
  transaction: Transaction,
  markerIds: readonly string[],
  mapId: string | undefined,
  timestamp: string,
): Promise<void> {
  const idsJson = JSON.stringify(markerIds);
  const rows = await transaction.selectRows<MarkerRow>(
    `SELECT ${MARKER_COLUMNS}, tags FROM deleted_markers WHERE id ${IN_JSON_ARRAY}`,
    [idsJson],
  );
  const images = await transaction.selectRows<MarkerImage>(
    `SELECT ${IMAGE_COLUMNS} FROM deleted_marker_images
     WHERE marker_id ${IN_JSON_ARRAY} ORDER BY marker_id, sort_index`,
    [idsJson],
  );
  const markers = rows.map(row => ({
    ...parseMarkerRow(row),
    mapId: mapId ?? row.mapId,
  }));
  await insertMarkers(transaction, attachImages(markers, images), timestamp);
  await transaction.execute(
    `UPDATE markers SET insertion_order = deleted.insertion_order
     FROM deleted_markers AS deleted
     WHERE deleted.id = markers.id AND deleted.id ${IN_JSON_ARRAY}`,
    [idsJson],
  );
  await transaction.execute(
    `DELETE FROM deleted_markers WHERE id ${IN_JSON_ARRAY}`,
    [idsJson],
  );
}
