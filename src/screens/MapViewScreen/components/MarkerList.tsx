import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';

import {FloatingButtonSpacer} from '@/components/FloatingButtonSpacer';
import {useDistanceFormatter} from '@/hooks/useDistanceFormatter';
import {useKnownLocation} from '@/hooks/useKnownLocation';
import {getEffectiveSort, sortMarkers} from '@/models/markerSort';

import type {MarkerFilterState} from '../hooks/useMarkerFilter';
import type {MarkerSelection} from '../hooks/useMarkerSelection';
import {useViewPreferences} from '../hooks/useViewPreferences';
import {MarkerListHeader} from './MarkerListHeader';
import {MarkerRow} from './MarkerRow';

export interface MarkerListProps {
  filter: MarkerFilterState;
  selection: MarkerSelection;
  onChangeSort: () => void;
}

export function MarkerList({filter, selection, onChangeSort}: MarkerListProps) {
  const origin = useKnownLocation();
  const formatDistanceTo = useDistanceFormatter();
  const sort = getEffectiveSort(useViewPreferences().markerSort, origin);
  const sortedMarkers = useMemo(
    () => sortMarkers(filter.matchingMarkers, sort, origin),
    [filter.matchingMarkers, sort, origin],
  );

  return (
    <FlashList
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
