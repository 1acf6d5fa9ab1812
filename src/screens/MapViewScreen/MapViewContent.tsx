import clsx from 'clsx';
import {useState} from 'react';
import {View} from 'react-native';

import type {Coordinate} from '@/models/coordinate';
import {MAX_MARKERS_PER_MAP} from '@/models/limits';
import type {MapBook} from '@/models/mapBook';
import type {Marker} from '@/models/marker';
import {useServices} from '@/services/ServicesContext';

import {FilterSummaryPill} from './components/FilterSummaryPill';
import {useMapCamera} from './hooks/useMapCamera';
import {useMapLocation} from './hooks/useMapLocation';
import {useMapNotice} from './hooks/useMapNotice';
import {useMarkerFilter} from './hooks/useMarkerFilter';
import {ActionsSection} from './sections/ActionsSection';
import {ListSection} from './sections/ListSection';
import {MapSection} from './sections/MapSection';
import {NoticeSection} from './sections/NoticeSection';
import {SearchSection} from './sections/SearchSection';

interface MapViewContentProps {
  /** Undefined while loading, as is `markers`. */
  mapBook: MapBook | undefined;
  markers: Marker[] | undefined;
  onAddMarker: (coordinate: Coordinate) => void;
  onEditMap: () => void;
}

export function MapViewContent({
  mapBook,
  markers,
  onAddMarker,
  onEditMap,
}: MapViewContentProps) {
  const {hasMapsKey} = useServices().configuration;
  const [isListMode, setIsListMode] = useState(!hasMapsKey);
  const isFull = (markers?.length ?? 0) >= MAX_MARKERS_PER_MAP;
  const filter = useMarkerFilter(markers);
  const location = useMapLocation();
  const camera = useMapCamera(filter);
  const {notice, dismissNotice, restoreLimitNotice} = useMapNotice(
    isFull,
    location,
  );

  function addMarker(coordinate: Coordinate) {
    if (isFull) {
      restoreLimitNotice();
      return;
    }
    // An active filter could hide the new marker.
    filter.clearFilter();
    onAddMarker(coordinate);
  }

  function addMarkerAtLocation() {
    location.requestLocation('addMarker', coordinate => {
      camera.showCoordinate(coordinate);
      addMarker(coordinate);
    });
  }

  return (
    <>
      {hasMapsKey && markers && (
        <MapSection
          filter={filter}
          camera={camera}
          location={location}
          isCovered={isListMode}
          onLongPress={addMarker}
        />
      )}
      <View
        pointerEvents={isListMode ? 'auto' : 'box-none'}
        className={clsx(
          'flex-1',
          isListMode ? 'bg-background' : 'bg-transparent',
        )}>
        <SearchSection
          mapBook={mapBook}
          filter={filter}
          isFloating={!isListMode}
          onEditMap={onEditMap}
        />
        {notice && (
          <NoticeSection
            notice={notice}
            isListMode={isListMode}
            onDismiss={dismissNotice}
            onShowList={() => setIsListMode(true)}
          />
        )}
        {isListMode ? (
          <ListSection filter={filter} isLoading={markers === undefined} />
        ) : (
          <FilterSummaryPill filter={filter} />
        )}
      </View>
      <ActionsSection
        isListMode={isListMode}
        isAddDisabled={isFull}
        isLocating={location.pendingPurpose === 'addMarker'}
        onToggleMode={hasMapsKey ? () => setIsListMode(!isListMode) : undefined}
        onAddAtLocation={addMarkerAtLocation}
      />
    </>
  );
}
