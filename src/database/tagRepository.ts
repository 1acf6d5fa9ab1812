import {type Tag, getTagName} from '@/models/tag';

import type {DatabaseReader, Transaction} from './database';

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
 * Replaces a marker's tags. A tag that another marker uses keeps its stored
 * spelling; any other takes the spelling in `displayNames`.
 */
export async function setMarkerTags(
  transaction: Transaction,
  markerId: string,
  displayNames: readonly string[],
): Promise<void> {
  await transaction.execute('DELETE FROM marker_tags WHERE marker_id = ?', [
    markerId,
  ]);
  for (const [sortIndex, displayName] of displayNames.entries()) {
    const tagName = getTagName(displayName);
    await transaction.execute(
      `INSERT INTO tags (name, display_name)
       VALUES (?, ?) ON CONFLICT DO NOTHING`,
      [tagName, displayName],
    );
    await transaction.execute(
      `INSERT INTO marker_tags (marker_id, tag_name, sort_index)
       VALUES (?, ?, ?) ON CONFLICT DO NOTHING`,
      [markerId, tagName, sortIndex],
    );
  }
}
