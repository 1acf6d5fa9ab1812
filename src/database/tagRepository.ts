import {NotFoundError} from '@/models/errors';
import {normalizeSearchText} from '@/models/search';
import {type Tag, getTagName} from '@/models/tag';
import type {SqlValue} from '@/services/DatabaseService';

import {type DatabaseReader, type Transaction, insertRows} from './database';

/** Returns the tags of all maps, most used first. */
export function listTags(reader: DatabaseReader): Promise<Tag[]> {
  return reader.selectRows(
    `SELECT name, display_name AS displayName,
       (SELECT count(*) FROM marker_tags WHERE tag_name = tags.name) AS useCount
     FROM tags
     ORDER BY useCount DESC, name`,
  );
}

/**
 * Stores the tags of markers that have none. A tag that is already in use
 * keeps its stored spelling; any other takes its first spelling in `markers`.
 */
export async function insertMarkerTags(
  transaction: Transaction,
  markers: readonly {id: string; tags: readonly string[]}[],
): Promise<void> {
  const namesByDisplayName = new Map<string, string>();
  const markerTagRows: SqlValue[][] = [];
  for (const {id, tags} of markers) {
    tags.forEach((displayName, sortIndex) => {
      const name =
        namesByDisplayName.get(displayName) ?? getTagName(displayName);
      namesByDisplayName.set(displayName, name);
      markerTagRows.push([id, name, sortIndex]);
    });
  }
  await insertMissingTags(transaction, [...namesByDisplayName.keys()]);
  await insertRows(
    transaction,
    'INSERT OR IGNORE INTO marker_tags (marker_id, tag_name, sort_index)',
    markerTagRows,
  );
}

export async function setMarkerTags(
  transaction: Transaction,
  markerId: string,
  displayNames: readonly string[],
): Promise<void> {
  await transaction.execute('DELETE FROM marker_tags WHERE marker_id = ?', [
    markerId,
  ]);
  await insertMarkerTags(transaction, [{id: markerId, tags: displayNames}]);
}

/** The caller must give each tag to a marker, or it would stay with no uses. */
export function insertMissingTags(
  transaction: Transaction,
  displayNames: readonly string[],
): Promise<void> {
  return insertRows(
    transaction,
    'INSERT OR IGNORE INTO tags (name, display_name, search_name)',
    displayNames.map(displayName => [
      getTagName(displayName),
      displayName,
      normalizeSearchText(displayName),
    ]),
  );
}

/** Renames a tag on every marker, and merges it if `displayName` is in use. */
export async function renameTagRows(
  transaction: Transaction,
  tagName: string,
  displayName: string,
): Promise<void> {
  const [tag] = await transaction.selectRows(
    'SELECT 1 FROM tags WHERE name = ?',
    [tagName],
  );
  if (tag === undefined) {
    throw new NotFoundError(`No Tag has name ${tagName}`);
  }
  const newTagName = getTagName(displayName);
  if (newTagName !== tagName) {
    await insertMissingTags(transaction, [displayName]);
    // IGNORE skips the markers that have both tags.
    await transaction.execute(
      'UPDATE OR IGNORE marker_tags SET tag_name = ? WHERE tag_name = ?',
      [newTagName, tagName],
    );
    await transaction.execute('DELETE FROM marker_tags WHERE tag_name = ?', [
      tagName,
    ]);
    await transaction.execute('DELETE FROM tags WHERE name = ?', [tagName]);
  }
  await transaction.execute(
    'UPDATE tags SET display_name = ?, search_name = ? WHERE name = ?',
    [displayName, normalizeSearchText(displayName), newTagName],
  );
}
