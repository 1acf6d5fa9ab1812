import type {Marker} from '@/models/marker';
import {normalizeSearchText} from '@/models/search';

import {type Transaction, insertRows} from './database';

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
