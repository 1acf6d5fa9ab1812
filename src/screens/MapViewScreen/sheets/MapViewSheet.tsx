import {useNavigation} from '@react-navigation/native';

import {EditMapSheet} from '@/modals/MapEditorSheet';
import type {MapBookSummary} from '@/models/mapBook';
import type {MarkerSort} from '@/models/preferences';
import type {RouteProps} from '@/routes/routes';

import type {MapLocation} from '../hooks/useMapLocation';
import {useViewPreferences} from '../hooks/useViewPreferences';
import {MAP_TYPE_OPTIONS, SORT_OPTIONS} from '../viewOptions';
import {ViewOptionSheet} from './ViewOptionSheet';

export type SheetName = 'editMap' | 'sort' | 'mapType';

interface MapViewSheetProps {
  name: SheetName | null;
  mapBook: MapBookSummary;
  location: MapLocation;
  onClose: () => void;
}

/** The sheet that edits the map or one of its view options. */
export function MapViewSheet({
  name,
  mapBook,
  location,
  onClose,
}: MapViewSheetProps) {
  const navigation = useNavigation<RouteProps<'MapView'>['navigation']>();
  const {markerSort, mapType, savePreferences} = useViewPreferences();

  function selectSort(sort: MarkerSort) {
    savePreferences({markerSort: sort});
    if (sort === 'distance') {
      location.requestLocation('sortList');
    }
  }

  switch (name) {
    case 'editMap':
      return (
        <EditMapSheet
          mapBook={mapBook}
          onDeleted={navigation.popToTop}
          onClose={onClose}
        />
      );
    case 'sort':
      return (
        <ViewOptionSheet
          title="Sort by"
          options={SORT_OPTIONS}
          selectedValue={markerSort}
          onSelect={selectSort}
          onClose={onClose}
        />
      );
    case 'mapType':
      return (
        <ViewOptionSheet
          title="Map type"
          options={MAP_TYPE_OPTIONS}
          selectedValue={mapType}
          onSelect={value => savePreferences({mapType: value})}
          onClose={onClose}
        />
      );
    case null:
      return null;
  }
}
