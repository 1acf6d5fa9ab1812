import {useNavigation} from '@react-navigation/native';
import {Keyboard} from 'react-native';

import type {Coordinate} from '@/models/coordinate';
import {suggestMarkerTitle} from '@/models/locationFix';
import type {NewMarkerParams} from '@/routes/routes';
import {useServices} from '@/services/ServicesContext';

import type {MapCamera} from './useMapCamera';
import type {MapLocation} from './useMapLocation';

interface AddMarkerOptions {
  mapId: string;
  isFull: boolean;
  camera: MapCamera;
  location: MapLocation;
  onEditorOpen: () => void;
  onLimitReached: () => void;
}

interface AddMarkerActions {
  addAtPressedPosition: (coordinate: Coordinate) => void;
  addAtEnteredPosition: (coordinate: Coordinate, title: string | null) => void;
  addAtCurrentLocation: () => void;
}

/** The three ways to open the editor on a new marker. */
export function useAddMarker({
  mapId,
  isFull,
  camera,
  location,
  onEditorOpen,
  onLimitReached,
}: AddMarkerOptions): AddMarkerActions {
  const navigation = useNavigation();
  const {clock} = useServices();

  function openEditor(params: Omit<NewMarkerParams, 'mapId'>) {
    if (isFull) {
      onLimitReached();
      return;
    }
    Keyboard.dismiss();
    onEditorOpen();
    navigation.navigate('MarkerEditor', {mapId, ...params});
  }

  return {
    addAtPressedPosition: coordinate => openEditor({coordinate}),
    addAtEnteredPosition: (coordinate, title) => {
      camera.showCoordinate(coordinate);
      openEditor({coordinate, suggestedTitle: title ?? undefined});
    },
    addAtCurrentLocation: () =>
      location.requestLocation('addMarker', (coordinate, accuracyMeters) => {
        camera.showCoordinate(coordinate);
        openEditor({
          coordinate,
          accuracyMeters,
          suggestedTitle: suggestMarkerTitle(clock.getCurrentDate()),
        });
      }),
  };
}
