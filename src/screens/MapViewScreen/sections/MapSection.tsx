import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useCallback, useEffect, useState} from 'react';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@/components/IconButton';
import {LightStatusBar} from '@/components/LightStatusBar';
import {renderMarkerPin} from '@/components/MarkerPin';
import {useFloatingActionsHeight} from '@/components/useFloatingActionsHeight';
import type {Coordinate} from '@/models/coordinate';
import {getRegionForCoordinates} from '@/models/geometry';
import {useServices} from '@/services/ServicesContext';

import {MapHint} from '../components/MapHint';
import {MarkerCarousel} from '../components/MarkerCarousel';
import {useCenterEmptyMap} from '../hooks/useCenterEmptyMap';
import type {MapCamera} from '../hooks/useMapCamera';
import type {MapLocation} from '../hooks/useMapLocation';
import type {MarkerFilterState} from '../hooks/useMarkerFilter';
import {useViewPreferences} from '../hooks/useViewPreferences';

const SEARCH_BAR_HEIGHT = 56;
const TAG_CHIPS_HEIGHT = 44;
/** With the margin of a fitted region, this keeps markers clear of the round buttons. */
const MAP_BUTTONS_PADDING = 36;

interface MapSectionProps {
  filter: MarkerFilterState;
  camera: MapCamera;
  location: MapLocation;
  /** The list covers the map, which stays mounted and keeps its position. */
  isCovered: boolean;
  selectedMarkerId: string | null;
  onSelectMarker: (markerId: string | null) => void;
  onLongPress: (coordinate: Coordinate) => void;
  onChangeMapType: () => void;
}

export function MapSection({
  filter,
  camera,
  location,
  isCovered,
  selectedMarkerId,
  onSelectMarker,
  onLongPress,
  onChangeMapType,
}: MapSectionProps) {
  const {MapCanvas} = useServices();
  const {mapType} = useViewPreferences();
  const insets = useSafeAreaInsets();
  const actionsHeight = useFloatingActionsHeight();
  const {matchingMarkers} = filter;
  const {canvasRef, revealCoordinate, showCoordinate} = camera;
  const [initialRegion] = useState(() =>
    getRegionForCoordinates(matchingMarkers),
  );
  const [cardHeight, setCardHeight] = useState(0);
  const selectedMarker = matchingMarkers.find(
    ({id}) => id === selectedMarkerId,
  );
  useCenterEmptyMap(filter.totalMarkerCount === 0, camera);

  // The card can cover the selected marker, so this waits for the card's height.
  useEffect(() => {
    if (selectedMarker && cardHeight > 0) {
      revealCoordinate(selectedMarker);
    }
  }, [selectedMarker, cardHeight, revealCoordinate]);

  const selectMarker = useCallback(
    (markerId: string | null) => {
      Keyboard.dismiss();
      onSelectMarker(markerId);
    },
    [onSelectMarker],
  );

  return (
    <View
      // A flattened view would reparent the map whenever isCovered changes, and Android then recreates it.
      collapsable={false}
      aria-hidden={isCovered}
      className="absolute inset-0">
      {mapType === 'satellite' && !isCovered && <LightStatusBar />}
      <MapCanvas
        ref={canvasRef}
        initialRegion={initialRegion}
        padding={{
          top:
            insets.top +
            SEARCH_BAR_HEIGHT +
            (filter.tags.length > 0 ? TAG_CHIPS_HEIGHT : 0),
          bottom: actionsHeight + cardHeight,
          left: 8,
          right: MAP_BUTTONS_PADDING,
        }}
        mapType={mapType}
        markers={matchingMarkers}
        selectedMarkerId={selectedMarkerId}
        renderMarker={renderMarkerPin}
        showsUserLocation={
          location.isPermissionGranted &&
          location.failure !== 'servicesDisabled'
        }
        onPress={() => selectMarker(null)}
        onLongPress={onLongPress}
        onMarkerPress={selectMarker}
      />
      <View
        pointerEvents="box-none"
        style={{bottom: actionsHeight}}
        className="absolute inset-x-0">
        <View className="mb-3 mr-3 gap-2 self-end">
          <IconButton
            glyph={Layers}
            glyphSize={20}
            label="Map type"
            isFloating
            onPress={onChangeMapType}
          />
          <IconButton
            glyph={LocateFixed}
            label="My location"
            isFloating
            isBusy={location.pendingPurpose === 'centerMap'}
            onPress={() =>
              location.requestLocation('centerMap', showCoordinate)
            }
          />
        </View>
        <View
          pointerEvents="box-none"
          onLayout={event => setCardHeight(event.nativeEvent.layout.height)}>
          {selectedMarker ? (
            <MarkerCarousel
              markers={matchingMarkers}
              selectedMarker={selectedMarker}
              onSelect={onSelectMarker}
            />
          ) : (
            <MapHint filter={filter} />
          )}
        </View>
      </View>
    </View>
  );
}
