import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@/components/AppText';
import {formatCount, formatNumber} from '@/models/formatting';
import type {MapBookSummary} from '@/models/mapBook';
import type {MarkerSearchResult, SearchResults} from '@/models/search';

import {MapResultRow} from './MapResultRow';
import {MarkerResultRow} from './MarkerResultRow';

type ListItem = {key: string} & (
  | {kind: 'heading'; resultCount: number}
  | {kind: 'mapBook'; mapBook: MapBookSummary}
  | {kind: 'marker'; marker: MarkerSearchResult}
);

interface SearchResultListProps {
  results: SearchResults;
  onOpenMap: (mapId: string) => void;
}

export function SearchResultList({results, onOpenMap}: SearchResultListProps) {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = useMemo(() => createListItems(results), [results]);
  const {searchText, markers, markerCount} = results;

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [searchText]);

  function renderItem({item}: {item: ListItem}) {
    switch (item.kind) {
      case 'heading':
        return (
          <AppText
            role="heading"
            variant="label"
            color="textSecondary"
            className="px-5 pb-1 pt-4">
            {item.key} · {formatNumber(item.resultCount)}
          </AppText>
        );
      case 'mapBook':
        return (
          <MapResultRow
            mapBook={item.mapBook}
            searchText={searchText}
            onPress={() => onOpenMap(item.mapBook.id)}
          />
        );
      case 'marker':
        return <MarkerResultRow marker={item.marker} searchText={searchText} />;
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      renderItem={renderItem}
      ListFooterComponent={
        markerCount > markers.length ? (
          <AppText
            variant="caption"
            color="textTertiary"
            className="px-5 pt-4 text-center">
            Showing {markers.length} of {formatCount(markerCount, 'marker')}.
            Keep typing to narrow them down.
          </AppText>
        ) : null
      }
      contentContainerStyle={{paddingBottom: insets.bottom + 16}}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

function createListItems({
  mapBooks,
  markers,
  markerCount,
}: SearchResults): ListItem[] {
  const items: ListItem[] = [];
  if (mapBooks.length > 0) {
    items.push({kind: 'heading', key: 'Maps', resultCount: mapBooks.length});
  }
  for (const mapBook of mapBooks) {
    items.push({kind: 'mapBook', key: mapBook.id, mapBook});
  }
  if (markers.length > 0) {
    items.push({kind: 'heading', key: 'Markers', resultCount: markerCount});
  }
  for (const marker of markers) {
    items.push({kind: 'marker', key: marker.id, marker});
  }
  return items;
}
