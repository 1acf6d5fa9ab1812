import {assertWithinLimit} from '@/models/errors';
import type {Marker} from '@/models/marker';
import {getTagName} from '@/models/tag';

import {IN_JSON_ARRAY, type Transaction, selectCount} from './database';
import {
  assertMarkerCapacity,
  setMapBookUpdatedAt,
  setParentMapsUpdatedAt,
} from './mapBookRepository';
import {insertMissingTags} from './tagRepository';

// These functions ignore members of `markerIds` that no longer exist.

/** An absent property keeps each marker's own value. */
export type IconChanges = Partial<Pick<Marker, 'iconId' | 'iconColour'>>;

export interface MarkerMove {
  markerIds: readonly string[];
  sourceMapId: string;
  mapId: string;
}

export async function moveMarkerRows(
  transaction: Transaction,
  {markerIds, sourceMapId, mapId}: MarkerMove,
  timestamp: string,
): Promise<void> {
  // The unary + makes SQLite read one range of markers_by_map, and not a
  // different page of the index of random ids for each marker.
  const condition = `map_id = ? AND +id ${IN_JSON_ARRAY}`;
  const parameters = [sourceMapId, JSON.stringify(markerIds)];
  const movedCount = await selectCount(
    transaction,
    `SELECT count(*) AS count FROM markers WHERE ${condition}`,
    parameters,
  );
  await assertMarkerCapacity(transaction, Array(movedCount).fill(mapId));
  await setMapBookUpdatedAt(transaction, sourceMapId, timestamp);
  await setMapBookUpdatedAt(transaction, mapId, timestamp);
  await transaction.execute(
    `UPDATE markers SET map_id = ?, updated_at = ? WHERE ${condition}`,
    [mapId, timestamp, ...parameters],
  );
}

/** Appends the tag to each of the markers that lacks it. */
export async function addTagRows(
  transaction: Transaction,
  markerIds: readonly string[],
  displayName: string,
  timestamp: string,
): Promise<void> {
  const tagName = getTagName(displayName);
  const markers = await transaction.selectRows<{
    id: string;
    title: string;
    tagCount: number;
  }>(
    `SELECT id, title,
       (SELECT count(*) FROM marker_tags WHERE marker_id = markers.id) AS tagCount
     FROM markers
     WHERE id ${IN_JSON_ARRAY} AND NOT EXISTS (
       SELECT 1 FROM marker_tags WHERE marker_id = markers.id AND tag_name = ?)`,
    [JSON.stringify(markerIds), tagName],
  );
  if (markers.length === 0) {
    return;
  }
  for (const {title, tagCount} of markers) {
    assertWithinLimit('tags', {
      existingCount: tagCount,
      addedCount: 1,
      itemName: title,
    });
  }
  const changedIds = markers.map(marker => marker.id);
  await insertMissingTags(transaction, [displayName]);
  await transaction.execute(
    `INSERT INTO marker_tags (marker_id, tag_name, sort_index)
     SELECT value, ?, (SELECT coalesce(max(sort_index) + 1, 0)
       FROM marker_tags WHERE marker_id = value)
     FROM json_each(?)`,
    [tagName, JSON.stringify(changedIds)],
  );
  await setMarkersUpdatedAt(transaction, changedIds, timestamp);
}

export async function removeTagRows(
  transaction: Transaction,
  markerIds: readonly string[],
  tagName: string,
  timestamp: string,
): Promise<void> {
  const rows = await transaction.selectRows<{id: string}>(
    `DELETE FROM marker_tags WHERE marker_id ${IN_JSON_ARRAY} AND tag_name = ?
     RETURNING marker_id AS id`,
    [JSON.stringify(markerIds), tagName],
  );
  const changedIds = rows.map(row => row.id);
  await setMarkersUpdatedAt(transaction, changedIds, timestamp);
}

export async function updateIconColumns(
  transaction: Transaction,
  markerIds: readonly string[],
  {iconId, iconColour}: IconChanges,
  timestamp: string,
): Promise<void> {
  await transaction.execute(
    `UPDATE markers
     SET icon_id = coalesce(?, icon_id), icon_colour = coalesce(?, icon_colour)
     WHERE id ${IN_JSON_ARRAY}`,
    [iconId ?? null, iconColour ?? null, JSON.stringify(markerIds)],
  );
  await setMarkersUpdatedAt(transaction, markerIds, timestamp);
}

async function setMarkersUpdatedAt(
  transaction: Transaction,
  markerIds: readonly string[],
  timestamp: string,
): Promise<void> {
  await transaction.execute(
    `UPDATE markers SET updated_at = ? WHERE id ${IN_JSON_ARRAY}`,
    [timestamp, JSON.stringify(markerIds)],
  );
  await setParentMapsUpdatedAt(transaction, markerIds, timestamp);
}
