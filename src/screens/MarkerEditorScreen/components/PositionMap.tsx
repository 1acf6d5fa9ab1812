import type {Ref} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {MapGrid} from '@/components/MapGrid';
import {renderMarkerPin} from '@/components/MarkerPin';
import {useIsOnline} from '@/hooks/useIsOnline';
import type {Coordinate} from '@/models/coordinate';
import {getRegionForCoordinates} from '@/models/geometry';
import type {MapCanvasHandle, MapCanvasMarker} from '@/services/MapCanvas';
import {useServices} from '@/services/ServicesContext';
import {FLOATING_SHADOW} from '@/theme/shadows';

import {MapUnavailableBanner} from './MapUnavailableBanner';

/** The hint covers the top edge, and the panel's rounded corners the bottom edge. */
const MAP_PADDING = {top: 48, right: 0, bottom: 20, left: 0};

interface PositionMapProps {
  mapRef: Ref<MapCanvasHandle>;
  marker: MapCanvasMarker;
  onMove: (coordinate: Coordinate) => void;
}

export function PositionMap({mapRef, marker, onMove}: PositionMapProps) {
  const {MapCanvas, configuration} = useServices();
  const isOnline = useIsOnline();

  if (!configuration.hasMapsKey || !isOnline) {
    return (
      <View className="flex-1 items-center justify-center">
        <MapGrid />
        {renderMarkerPin(marker, true)}
        <View className="absolute inset-x-5 top-3">
          <MapUnavailableBanner isFloating />
        </View>
      </View>
    );
  }
  return (
    <View className="flex-1 bg-mapLand">
      <MapCanvas
        ref={mapRef}
        initialRegion={getRegionForCoordinates([marker])}
        padding={MAP_PADDING}
        markers={[marker]}
        selectedMarkerId={marker.id}
        renderMarker={renderMarkerPin}
        onPress={onMove}
        onMarkerDragEnd={onMove}
      />
      <View className="pointer-events-none absolute inset-x-5 top-3 items-center">
        <View
          style={FLOATING_SHADOW}
          className="max-w-full rounded-sheet border border-floatingBorder bg-surface px-3.5 py-2">
          <AppText
            variant="caption"
            color="textSecondary"
            className="text-center">
            Tap the map, or hold and drag the pin
          </AppText>
        </View>
      </View>
    </View>
  );
}
