import {useFocusEffect, usePreventRemove} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';

import type {Marker} from '@/models/marker';

export type SelectionAction = 'move' | 'copy' | 'tag' | 'icon' | 'delete';

export interface MarkerSelection {
  isActive: boolean;
  /** Excludes markers that the filter hides, so no action changes an unseen marker. */
  selectedMarkers: Marker[];
  isAllSelected: boolean;
  /** The action whose sheet is open. It ends with the selection. */
  action: SelectionAction | null;
  setAction: (action: SelectionAction | null) => void;
  startSelection: () => void;
  /** Also starts the selection. */
  toggleMarker: (markerId: string) => void;
  toggleAllMarkers: () => void;
  endSelection: () => void;
}

export function useMarkerSelection(listedMarkers: Marker[]): MarkerSelection {
  const [markerIds, setMarkerIds] = useState<string[] | null>(null);
  const [action, setAction] = useState<SelectionAction | null>(null);
  const isActive = markerIds !== null;
  const selectedMarkers = listedMarkers.filter(({id}) =>
    markerIds?.includes(id),
  );
  const isAllSelected =
    selectedMarkers.length > 0 &&
    selectedMarkers.length === listedMarkers.length;
  const endSelection = useCallback(() => {
    setMarkerIds(null);
    setAction(null);
  }, []);

  // Android Back and the iOS swipe end the selection instead of the screen.
  usePreventRemove(isActive, endSelection);
  // Beneath another screen, a selection would block that screen's navigation.
  useFocusEffect(useCallback(() => endSelection, [endSelection]));

  function selectMarkers(nextMarkerIds: string[]) {
    Keyboard.dismiss();
    setMarkerIds(nextMarkerIds);
  }

  function toggleMarker(markerId: string) {
    const otherIds = (markerIds ?? []).filter(id => id !== markerId);
    selectMarkers(
      markerIds?.includes(markerId) ? otherIds : [...otherIds, markerId],
    );
  }

  return {
    isActive,
    selectedMarkers,
    isAllSelected,
    action,
    setAction,
    startSelection: () => selectMarkers([]),
    toggleMarker,
    toggleAllMarkers: () =>
      selectMarkers(isAllSelected ? [] : listedMarkers.map(({id}) => id)),
    endSelection,
  };
}
