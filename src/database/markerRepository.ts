import {v4 as createUuid} from 'uuid';

import type {Coordinate} from '@/models/coordinate';
import {NotFoundError, assertWithinLimit} from '@/models/errors';
import type {Marker, MarkerWithImages} from '@/models/marker';
import type {MarkerFields} from '@/models/markerForm';
import type {SqlValue} from '@/services/DatabaseService';

import {type DatabaseReader, type Transaction, selectCount} from './database';
import {listMarkerImages, setMarkerImages} from './imageRepository';
import {setMapBookUpdatedAt} from './mapBookRepository';
import {setMarkerTags} from './tagRepository';

/** `tags` is a JSON array of display names. */
type MarkerRow = Omit<Marker, 'tags'> & {tags: string};

const SELECT_MARKERS = `
  SELECT id, map_id AS mapId, title, note, phone, website, latitude, longitude,
    icon_id AS iconId, icon_colour AS iconColour,
    image_count AS imageCount, cover_image_path AS coverImagePath,
    created_at AS createdAt, updated_at AS updatedAt,
    (SELECT json_group_array(display_name ORDER BY sort_index)
      FROM marker_tags JOIN tags ON tags.name = tag_name
      WHERE marker_id = markers.id) AS tags
  FROM markers`;

/** In the order of `getFieldValues`. */
const FIELD_COLUMNS =
  'title, note, phone, website, latitude, longitude, icon_id, icon_colour';

/** Returns the markers of a map, newest first. */
export async function listMarkers(
  reader: DatabaseReader,
  mapId: string,
): Promise<Marker[]> {
  const rows = await reader.selectRows<MarkerRow>(
    `${SELECT_MARKERS} WHERE map_id = ? ORDER BY created_at DESC, rowid DESC`,
    [mapId],
  );
  return rows.map(parseMarkerRow);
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
  const markerCount = await selectCount(
    transaction,
    'SELECT count(*) AS count FROM markers WHERE map_id = ?',
    [mapId],
  );
  assertWithinLimit('markers', markerCount + 1);

  const markerId = createUuid();
  await transaction.execute(
    `INSERT INTO markers (${FIELD_COLUMNS}, id, map_id, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [...getFieldValues(fields), markerId, mapId, timestamp, timestamp],
  );
  await setMarkerTags(transaction, markerId, fields.tags);
  await setMarkerImages(transaction, markerId, fields.images, timestamp);
  return markerId;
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
  await setMarkerTags(transaction, markerId, fields.tags);
  const removedImagePaths = await setMarkerImages(
    transaction,
    markerId,
    fields.images,
    timestamp,
  );
  return {mapId: row.mapId, removedImagePaths};
}

/** Resolves with the id of the marker's map, or null if the marker does not exist. */
export async function deleteMarkerRows(
  transaction: Transaction,
  markerId: string,
  timestamp: string,
): Promise<string | null> {
  const [row] = await transaction.selectRows<{mapId: string}>(
    'DELETE FROM markers WHERE id = ? RETURNING map_id AS mapId',
    [markerId],
  );
  if (row === undefined) {
    return null;
  }
  await setMapBookUpdatedAt(transaction, row.mapId, timestamp);
  return row.mapId;
}

function getFieldValues(fields: MarkerFields): SqlValue[] {
  return [
    fields.title,
    fields.note,
    fields.phone,
    fields.website,
    fields.latitude,
    fields.longitude,
    fields.iconId,
    fields.iconColour,
  ];
}

function parseMarkerRow(row: MarkerRow): Marker {
  return {...row, tags: JSON.parse(row.tags)};
}
