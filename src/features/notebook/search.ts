import type {DatabaseReader} from '@/database/database';
import {listMapBooks} from '@/database/mapBookRepository';
import {searchMarkers} from '@/database/searchRepository';
import {
  type SearchResults,
  matchesSearchText,
  normalizeSearchText,
} from '@/models/search';

/** Finds maps by name, and markers by title, note or tag. Blank text matches nothing. */
export async function searchNotebook(
  reader: DatabaseReader,
  searchText: string,
): Promise<SearchResults> {
  if (normalizeSearchText(searchText) === '') {
    return {searchText, mapBooks: [], markers: [], markerCount: 0};
  }
  const [mapBooks, markerResults] = await Promise.all([
    listMapBooks(reader),
    searchMarkers(reader, searchText),
  ]);
  return {
    searchText,
    mapBooks: mapBooks.filter(({name}) => matchesSearchText(name, searchText)),
    ...markerResults,
  };
}
