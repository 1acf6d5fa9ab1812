import {v4 as createUuid} from 'uuid';

import type {Coordinate} from '@/models/coordinate';
import {NotFoundError} from '@/models/errors';
import type {Marker, MarkerWithImages} from '@/models/marker';
import type {MarkerFields} from '@/models/markerForm';

import {type DatabaseReader, IN_JSON_ARRAY, type Transaction} from './database';
import {
  listImagesOfMarkers,
  listMarkerImages,
  setMarkerImages,
} from './imageRepository';
import {setMapBookUpdatedAt} from './mapBookRepository';
import {insertMarkers} from './markerInsertion';
import {
  FIELD_COLUMNS,
  type MarkerRow,
  SELECT_MARKERS,
  attachImages,
  getFieldValues,
  parseMarkerRow,
} from './markerRows';
import {saveSearchTexts} from './searchRepository';
import {setMarkerTags} from './tagRepository';

/** Returns the markers of a map, newest first. */
export async function listMarkers(
  reader: DatabaseReader,
  mapId: string,
): Promise<Marker[]> {
  const rows = await reader.selectRows<MarkerRow>(
    `${SELECT_MARKERS} WHERE map_id = ?
     ORDER BY created_at DESC, insertion_order DESC`,
    [mapId],
  );
  return rows.map(parseMarkerRow);
}

/** Returns the markers of a map, oldest first. */
export async function listMarkersWithImages(
  transaction: Transaction,
  mapId: string,
): Promise<MarkerWithImages[]> {
  const markers = (await listMarkers(transaction, mapId)).reverse();
  const markerIds = markers.map(marker => marker.id);
  return attachImages(
    markers,
    await listImagesOfMarkers(transaction, markerIds),
  );
}

/** Returns those of the markers that exist, oldest first. */
export async function findMarkersWithImages(
  transaction: Transaction,
  markerIds: readonly string[],
): Promise<MarkerWithImages[]> {
  const rows = await transaction.selectRows<MarkerRow>(
    `${SELECT_MARKERS} WHERE id ${IN_JSON_ARRAY}
     ORDER BY created_at, insertion_order`,
    [JSON.stringify(markerIds)],
  );
  return attachImages(
    rows.map(parseMarkerRow),
    await listImagesOfMarkers(transaction, markerIds),
  );
}

export function listMarkerCoordinates(
  reader: DatabaseReader,
  mapId: string,
): Promise<Coordinate[]> {
  return reader.selectRows(
    'SELECT latitude, longitude FROM markers WHERE map_id = ?',
    [mapId],
  );
}

export async function findMarker(
  reader: DatabaseReader,
  markerId: string,
): Promise<MarkerWithImages | null> {
  // Both reads are queued at once, so no transaction runs between them.
  const [[row], images] = await Promise.all([
    reader.selectRows<MarkerRow>(`${SELECT_MARKERS} WHERE id = ?`, [markerId]),
    listMarkerImages(reader, markerId),
  ]);
  return row === undefined ? null : {...parseMarkerRow(row), images};
}

/** Inserts a marker with its tags and images, and resolves with its id. */
export async function insertMarkerRows(
  transaction: Transaction,
  mapId: string,
  fields: MarkerFields,
  timestamp: string,
): Promise<string> {
  await setMapBookUpdatedAt(transaction, mapId, timestamp);
  const id = createUuid();
  await insertMarkers(transaction, [{...fields, id, mapId}], timestamp);
  return id;
}

export async function updateMarkerRows(
  transaction: Transaction,
  markerId: string,
  fields: MarkerFields,
  timestamp: string,
): Promise<{mapId: string; removedImagePaths: string[]}> {
  const [row] = await transaction.selectRows<{mapId: string}>(
    `UPDATE markers
     SET (${FIELD_COLUMNS}, updated_at) = (?, ?, ?, ?, ?, ?, ?, ?, ?)
     WHERE id = ? RETURNING map_id AS mapId`,
    [...getFieldValues(fields), timestamp, markerId],
  );
  if (row === undefined) {
    throw new NotFoundError(`No Marker has id ${markerId}`);
  }
  await setMapBookUpdatedAt(transaction, row.mapId, timestamp);
  await saveSearchTexts(transaction, [{...fields, id: markerId}]);
  await setMarkerTags(transaction, markerId, fields.tags);
  const removedImagePaths = await setMarkerImages(
    transaction,
    markerId,
    fields.images,
    timestamp,
  );
  return {mapId: row.mapId, removedImagePaths};
}
