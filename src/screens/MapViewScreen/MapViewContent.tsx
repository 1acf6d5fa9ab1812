import clsx from 'clsx';
import {useState} from 'react';
import {Keyboard, View} from 'react-native';

import {BottomFade} from '@/components/BottomFade';
import {Screen} from '@/components/Screen';
import {MAX_MARKERS_PER_MAP} from '@/models/limits';
import type {MapBookSummary} from '@/models/mapBook';
import type {Marker} from '@/models/marker';
import {useServices} from '@/services/ServicesContext';

import {FilterSummaryPill} from './components/FilterSummaryPill';
import {useAddMarker} from './hooks/useAddMarker';
import {useMapCamera} from './hooks/useMapCamera';
import {useMapLocation} from './hooks/useMapLocation';
import {useMapNotice} from './hooks/useMapNotice';
import {useMarkerFilter} from './hooks/useMarkerFilter';
import {useMarkerSelection} from './hooks/useMarkerSelection';
import {ActionsSection} from './sections/ActionsSection';
import {HeaderSection} from './sections/HeaderSection';
import {ListSection} from './sections/ListSection';
import {MapSection} from './sections/MapSection';
import {NoticeSection} from './sections/NoticeSection';
import {SelectionActionsSection} from './sections/SelectionActionsSection';
import {MapViewSheet, type SheetName} from './sheets/MapViewSheet';
import {SelectionSheet} from './sheets/SelectionSheet';

interface MapViewContentProps {
  mapId: string;
  /** Undefined while loading, as is `markers`. */
  mapBook: MapBookSummary | undefined;
  markers: Marker[] | undefined;
}

export function MapViewContent({mapId, mapBook, markers}: MapViewContentProps) {
  const {hasMapsKey} = useServices().configuration;
  const [isListMode, setIsListMode] = useState(!hasMapsKey);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const [selectedMarkerId, setSelectedMarkerId] = useState<string | null>(null);
  const isFull = (mapBook?.markerCount ?? 0) >= MAX_MARKERS_PER_MAP;
  const filter = useMarkerFilter(markers);
  const selection = useMarkerSelection(filter.matchingMarkers);
  const location = useMapLocation();
  const camera = useMapCamera(filter);
  const {notice, dismissNotice, restoreLimitNotice} = useMapNotice({
    isFull,
    isListMode,
    location,
    coordinateInput: filter.coordinateInput,
  });
  const {addAtPressedPosition, addAtEnteredPosition, addAtCurrentLocation} =
    useAddMarker({
      mapId,
      isFull,
      camera,
      location,
      onEditorOpen: resetView,
      onLimitReached: restoreLimitNotice,
    });

  /** A filter could hide a new marker, and a selected marker would pull the map away from it. */
  function resetView() {
    filter.clearFilter();
    setSelectedMarkerId(null);
  }

  function openSheet(name: SheetName) {
    Keyboard.dismiss();
    setSheetName(name);
  }

  return (
    <Screen
      className="bg-mapLand"
      overlay={
        mapBook && (
          <>
            <MapViewSheet
              name={sheetName}
              mapBook={mapBook}
              location={location}
              onClose={() => setSheetName(null)}
            />
            <SelectionSheet mapId={mapId} selection={selection} />
          </>
        )
      }>
      {hasMapsKey && markers && (
        <MapSection
          filter={filter}
          camera={camera}
          location={location}
          isCovered={isListMode}
          selectedMarkerId={selectedMarkerId}
          onSelectMarker={setSelectedMarkerId}
          onLongPress={addAtPressedPosition}
          onChangeMapType={() => openSheet('mapType')}
        />
      )}
      <View
        pointerEvents={isListMode ? 'auto' : 'box-none'}
        className={clsx(
          'flex-1',
          isListMode ? 'bg-background' : 'bg-transparent',
        )}>
        <HeaderSection
          mapBook={mapBook}
          filter={filter}
          selection={selection}
          isFloating={!isListMode}
          onEditMap={() => openSheet('editMap')}
          onAddMarker={addAtEnteredPosition}
        />
        {notice && (
          <NoticeSection
            notice={notice}
            isFloating={!isListMode}
            onDismiss={dismissNotice}
            onShowList={() => setIsListMode(true)}
          />
        )}
        {isListMode ? (
          <ListSection
            filter={filter}
            selection={selection}
            isLoading={markers === undefined}
            isLocating={location.pendingPurpose === 'sortList'}
            onChangeSort={() => openSheet('sort')}
          />
        ) : (
          <FilterSummaryPill filter={filter} />
        )}
      </View>
      {isListMode && !selection.isActive && <BottomFade />}
      {selection.isActive ? (
        <SelectionActionsSection
          isDisabled={selection.selectedMarkers.length === 0}
          onSelect={selection.setAction}
        />
      ) : (
        <ActionsSection
          isListMode={isListMode}
          isAddDisabled={isFull}
          isLocating={location.pendingPurpose === 'addMarker'}
          onToggleMode={
            hasMapsKey ? () => setIsListMode(!isListMode) : undefined
          }
          onAddAtLocation={addAtCurrentLocation}
        />
      )}
    </Screen>
  );
}
