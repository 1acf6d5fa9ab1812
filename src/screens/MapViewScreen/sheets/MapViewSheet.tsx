import {useNavigation} from '@react-navigation/native';

import {useShowToast} from '@/hooks/useShowToast';
import {DeleteMarkersSheet} from '@/modals/DeleteMarkersSheet';
import {EditMapSheet} from '@/modals/MapEditorSheet';
import type {MapBookSummary} from '@/models/mapBook';
import type {MarkerSort} from '@/models/preferences';
import type {RouteProps} from '@/routes/routes';

import type {MapLocation} from '../hooks/useMapLocation';
import type {MarkerSelection} from '../hooks/useMarkerSelection';
import {useViewPreferences} from '../hooks/useViewPreferences';
import {MAP_TYPE_OPTIONS, SORT_OPTIONS} from '../viewOptions';
import {MarkerIconsSheet} from './MarkerIconsSheet';
import type {SelectionSheetProps} from './SelectionSheetProps';
import {TagMarkersSheet} from './TagMarkersSheet';
import {TransferMarkersSheet} from './TransferMarkersSheet';
import {ViewOptionSheet} from './ViewOptionSheet';

export type SelectionAction = 'move' | 'copy' | 'tag' | 'icon' | 'delete';
export type SheetName = 'editMap' | 'sort' | 'mapType' | SelectionAction;

interface MapViewSheetProps {
  name: SheetName | null;
  mapBook: MapBookSummary;
  selection: MarkerSelection;
  location: MapLocation;
  onClose: () => void;
}

/** The one sheet that is open over the map or the list. */
export function MapViewSheet({
  name,
  mapBook,
  selection,
  location,
  onClose,
}: MapViewSheetProps) {
  const navigation = useNavigation<RouteProps<'MapView'>['navigation']>();
  const showToast = useShowToast();
  const {markerSort, mapType, savePreferences} = useViewPreferences();

  function selectSort(sort: MarkerSort) {
    savePreferences({markerSort: sort});
    if (sort === 'distance') {
      location.requestLocation('sortList');
    }
  }

  function completeSelection() {
    selection.endSelection();
    onClose();
  }

  const selectionProps: SelectionSheetProps = {
    markers: selection.selectedMarkers,
    onComplete: message => {
      showToast(message);
      completeSelection();
    },
    onClose,
  };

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
    case 'move':
    case 'copy':
      return (
        <TransferMarkersSheet
          operation={name}
          sourceMapId={mapBook.id}
          {...selectionProps}
        />
      );
    case 'tag':
      return <TagMarkersSheet {...selectionProps} />;
    case 'icon':
      return <MarkerIconsSheet {...selectionProps} />;
    case 'delete':
      return (
        <DeleteMarkersSheet
          markers={selection.selectedMarkers}
          onDeleted={completeSelection}
          onCancel={onClose}
        />
      );
    case null:
      return null;
  }
}
