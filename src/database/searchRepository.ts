import type {Marker} from '@/models/marker';
import {
  MAX_SEARCH_RESULTS,
  type SearchResults,
  normalizeSearchText,
} from '@/models/search';

import {type DatabaseReader, type Transaction, insertRows} from './database';
import {
  MAP_NAME_SUBQUERY,
  MARKER_COLUMNS,
  type MarkerRow,
  TAGS_SUBQUERY,
  parseMarkerRow,
} from './markerRows';

// One scan gives both the count and the best matches. Only those are joined.
const SEARCH_MARKERS = `
  WITH matches AS MATERIALIZED (
    SELECT rowid AS save_order, marker_id AS match_id,
      CASE instr(search_title, ?)
        WHEN 0 THEN 0
        WHEN 1 THEN 2 + (search_title = ?)
        ELSE 1
      END AS title_rank
    FROM marker_search_texts
    WHERE instr(search_title, ?) OR instr(search_note, ?) OR marker_id IN (
      SELECT marker_id FROM marker_tags
      WHERE tag_name IN (SELECT name FROM tags WHERE instr(search_name, ?)))
  ), best_matches AS (
    SELECT * FROM matches
    ORDER BY title_rank DESC, save_order DESC LIMIT ${MAX_SEARCH_RESULTS}
  )
  SELECT ${MARKER_COLUMNS}, ${TAGS_SUBQUERY} AS tags,
    ${MAP_NAME_SUBQUERY} AS mapName,
    (SELECT count(*) FROM matches) AS matchCount
  FROM best_matches JOIN markers ON id = match_id
  ORDER BY title_rank DESC, save_order DESC`;

/**
 * Orders by how the title matches (whole, at its start, elsewhere, not at all),
 * and then by the latest save.
 */
export async function searchMarkers(
  reader: DatabaseReader,
  searchText: string,
): Promise<Pick<SearchResults, 'markers' | 'markerCount'>> {
  const text = normalizeSearchText(searchText);
  const rows = await reader.selectRows<
    MarkerRow & {mapName: string; matchCount: number}
  >(SEARCH_MARKERS, [text, text, text, text, text]);
  return {
    markers: rows.map(row => ({...parseMarkerRow(row), mapName: row.mapName})),
    markerCount: rows[0]?.matchCount ?? 0,
  };
}

/** Must follow every write of a marker's title or note. */
export function saveSearchTexts(
  transaction: Transaction,
  markers: readonly Pick<Marker, 'id' | 'title' | 'note'>[],
): Promise<void> {
  return insertRows(
    transaction,
    'REPLACE INTO marker_search_texts (marker_id, search_title, search_note)',
    markers.map(({id, title, note}) => [
      id,
      normalizeSearchText(title),
      normalizeSearchText(note),
    ]),
  );
}
