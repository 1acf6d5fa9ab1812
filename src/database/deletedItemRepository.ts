import type {
  DeletedItem,
  DeletedMapBook,
  DeletedMarker,
} from '@/models/deletedItem';
import {MAX_MARKERS_PER_MAP} from '@/models/limits';

import {type DatabaseReader, IN_JSON_ARRAY, type Transaction} from './database';
import {MAP_NAME_SUBQUERY} from './markerRows';

/** Returns deleted maps, and markers that were deleted on their own, latest first. */
export async function listDeletedItems(
  reader: DatabaseReader,
): Promise<DeletedItem[]> {
  // Both reads are queued at once, so no transaction runs between them.
  const [mapBooks, markers] = await Promise.all([
    reader.selectRows<DeletedMapBook>(
      `SELECT 'mapBook' AS kind, map.id, name, colour, map.deleted_at AS deletedAt,
         count(marker.id) AS markerCount,
         coalesce(sum(image_count), 0) AS imageCount
       FROM deleted_map_books AS map
       LEFT JOIN deleted_markers AS marker ON deleted_with_map_id = map.id
       GROUP BY map.id ORDER BY map.rowid DESC`,
    ),
    reader.selectRows<DeletedMarker>(
      `WITH map_statuses (map_id, status) AS MATERIALIZED (
         SELECT id, iif(
           (SELECT count(*) FROM markers WHERE map_id = map_books.id) < ?,
           'available', 'full')
         FROM map_books
         UNION ALL
         SELECT id, 'deleted' FROM deleted_map_books)
       SELECT 'marker' AS kind, id, map_id AS mapId, title,
         icon_id AS iconId, icon_colour AS iconColour,
         image_count AS imageCount, deleted_at AS deletedAt,
         coalesce(${MAP_NAME_SUBQUERY}, map_name) AS mapName,
         coalesce(status, 'purged') AS mapStatus
       FROM deleted_markers LEFT JOIN map_statuses USING (map_id)
       WHERE deleted_with_map_id IS NULL ORDER BY deleted_markers.rowid DESC`,
      [MAX_MARKERS_PER_MAP],
    ),
  ]);
  return [...mapBooks, ...markers].sort(
    (a, b) => Date.parse(b.deletedAt) - Date.parse(a.deletedAt),
  );
}

/** Returns the ids of the items that were deleted at or before `cutoffTimestamp`. */
export async function listExpiredItemIds(
  reader: DatabaseReader,
  cutoffTimestamp: string,
): Promise<string[]> {
  const rows = await reader.selectRows<{id: string}>(
    `SELECT id FROM deleted_map_books WHERE deleted_at <= ?
     UNION ALL
     SELECT id FROM deleted_markers
     WHERE deleted_with_map_id IS NULL AND deleted_at <= ?`,
    [cutoffTimestamp, cutoffTimestamp],
  );
  return rows.map(row => row.id);
}

/** `itemIds` can mix maps and markers. Resolves with the paths of their images. */
export async function purgeDeletedRows(
  transaction: Transaction,
  itemIds: readonly string[],
): Promise<string[]> {
  const idsJson = JSON.stringify(itemIds);
  const images = await transaction.selectRows<{relativePath: string}>(
    `SELECT relative_path AS relativePath FROM deleted_marker_images
     WHERE marker_id IN (SELECT id FROM deleted_markers
       WHERE id ${IN_JSON_ARRAY} OR deleted_with_map_id ${IN_JSON_ARRAY})`,
    [idsJson, idsJson],
  );
  await transaction.execute(
    `DELETE FROM deleted_markers WHERE id ${IN_JSON_ARRAY}`,
    [idsJson],
  );
  await transaction.execute(
    `DELETE FROM deleted_map_books WHERE id ${IN_JSON_ARRAY}`,
    [idsJson],
  );
  return images.map(image => image.relativePath);
}

export async function purgeAllDeletedRows(
  transaction: Transaction,
): Promise<void> {
  await transaction.execute('DELETE FROM deleted_markers');
  await transaction.execute('DELETE FROM deleted_map_books');
}
