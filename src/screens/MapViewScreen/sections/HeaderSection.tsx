import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Coordinate} from '@/models/coordinate';
import type {MapBook} from '@/models/mapBook';

import {CoordinateInputResult} from '../components/CoordinateInputResult';
import {SearchBar} from '../components/SearchBar';
import {SelectionBar} from '../components/SelectionBar';
import {TagFilterChips} from '../components/TagFilterChips';
import type {MarkerFilterState} from '../hooks/useMarkerFilter';
import type {MarkerSelection} from '../hooks/useMarkerSelection';

interface HeaderSectionProps {
  mapBook: MapBook | undefined;
  filter: MarkerFilterState;
  selection: MarkerSelection;
  isFloating: boolean;
  onEditMap: () => void;
  onAddMarker: (coordinate: Coordinate, title: string | null) => void;
}

export function HeaderSection({
  mapBook,
  filter,
  selection,
  isFloating,
  onEditMap,
  onAddMarker,
}: HeaderSectionProps) {
  const insets = useSafeAreaInsets();

  return (
    <View pointerEvents="box-none" style={{marginTop: insets.top}}>
      {selection.isActive ? (
        <SelectionBar selection={selection} />
      ) : (
        <>
          <SearchBar
            mapBook={mapBook}
            filter={filter}
            isFloating={isFloating}
            onEditMap={onEditMap}
          />
          <CoordinateInputResult
            input={filter.coordinateInput}
            isFloating={isFloating}
            onAddMarker={onAddMarker}
          />
        </>
      )}
      {filter.coordinateInput.kind === 'notPosition' && (
        <TagFilterChips filter={filter} isFloating={isFloating} />
      )}
    </View>
  );
}
