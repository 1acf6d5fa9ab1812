import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef} from 'react';

import {FloatingButtonSpacer} from '@/components/FloatingButtonSpacer';
import {useDistanceFormatter} from '@/hooks/useDistanceFormatter';
import {useKnownLocation} from '@/hooks/useKnownLocation';
import type {Marker} from '@/models/marker';
import {getEffectiveSort, sortMarkers} from '@/models/markerSort';

import type {MarkerFilterState} from '../hooks/useMarkerFilter';
import type {MarkerSelection} from '../hooks/useMarkerSelection';
import {useViewPreferences} from '../hooks/useViewPreferences';
import {MarkerListHeader} from './MarkerListHeader';
import {MarkerRow} from './MarkerRow';

export interface MarkerListProps {
  filter: MarkerFilterState;
  selection: MarkerSelection;
  /** True while the distance sort waits for a fix. */
  isLocating: boolean;
  onChangeSort: () => void;
}

export function MarkerList({
  filter,
  selection,
  isLocating,
  onChangeSort,
}: MarkerListProps) {
  const listRef = useRef<FlashListRef<Marker>>(null);
  const origin = useKnownLocation();
  const formatDistanceTo = useDistanceFormatter();
  const sort = getEffectiveSort(useViewPreferences().markerSort, origin);
  const sortedMarkers = useMemo(
    () => sortMarkers(filter.matchingMarkers, sort, origin),
    [filter.matchingMarkers, sort, origin],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filter.filterText, filter.selectedTagNames]);

  return (
    <FlashList
      ref={listRef}
      data={sortedMarkers}
      keyExtractor={marker => marker.id}
      renderItem={({item: marker}) => (
        <MarkerRow
          marker={marker}
          distanceText={formatDistanceTo(marker)}
          isSelected={
            selection.isActive
              ? selection.selectedMarkers.includes(marker)
              : undefined
          }
          onToggle={() => selection.toggleMarker(marker.id)}
        />
      )}
      ListHeaderComponent={
        <MarkerListHeader
          filter={filter}
          selection={selection}
          sort={sort}
          isLocating={isLocating}
          onChangeSort={onChangeSort}
        />
      }
      ListFooterComponent={selection.isActive ? null : FloatingButtonSpacer}
      // Otherwise a new marker is inserted above the viewport.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
