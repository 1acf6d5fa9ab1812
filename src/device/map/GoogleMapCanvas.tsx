import {useCallback, useState} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import MapView, {PROVIDER_GOOGLE} from 'react-native-maps';

import type {Coordinate} from '@/models/coordinate';
import {type MapCanvasProps, NO_PADDING} from '@/services/MapCanvas';
import {useThemeColors} from '@/theme/useThemeColors';

import {GoogleMapMarker, getMarkerKey} from './GoogleMapMarker';
import {GoogleMapRoute} from './GoogleMapRoute';
import {createMapStyle} from './mapStyle';
import {useLatestRef} from './useLatestRef';
import {useNativeCamera} from './useNativeCamera';
import {getCameraForRegion} from './viewport';

export function GoogleMapCanvas({
  ref,
  initialRegion,
  padding = NO_PADDING,
  markers,
  selectedMarkerId,
  renderMarker,
  routeCoordinates = [],
  mapType = 'standard',
  isStatic = false,
  showsUserLocation = false,
  onPress,
  onLongPress,
  onMarkerPress,
  onMarkerDragEnd,
}: MapCanvasProps) {
  const colors = useThemeColors();
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const viewport = {width, height, padding};
  const {mapRef, handleMapReady, handleCameraIdle} = useNativeCamera(
    ref,
    initialRegion,
    viewport,
  );

  // Stable handlers keep the markers memoized when a caller passes inline functions.
  const callbacksRef = useLatestRef({onMarkerPress, onMarkerDragEnd});
  const handleMarkerPress = useCallback(
    (markerId: string) => callbacksRef.current.onMarkerPress?.(markerId),
    [callbacksRef],
  );
  const handleMarkerDragEnd = useCallback(
    (coordinate: Coordinate) =>
      callbacksRef.current.onMarkerDragEnd?.(coordinate),
    [callbacksRef],
  );

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A hidden canvas has a zero size; unmounting the map would lose its camera.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  return (
    <View
      testID="map-canvas"
      className="absolute inset-0 bg-mapLand"
      pointerEvents={isStatic ? 'none' : 'auto'}
      onLayout={handleLayout}>
      {width > 0 && (
        <MapView
          ref={mapRef}
          provider={PROVIDER_GOOGLE}
          style={StyleSheet.absoluteFill}
          initialCamera={getCameraForRegion(initialRegion, viewport)}
          mapPadding={padding}
          // Google's `hybrid` is satellite imagery with street names.
          mapType={mapType === 'satellite' ? 'hybrid' : mapType}
          // Android reads userInterfaceStyle only at creation, so it stays fixed
          // and customMapStyle carries the color scheme.
          userInterfaceStyle="light"
          customMapStyle={createMapStyle(colors)}
          loadingBackgroundColor={colors.mapLand}
          showsUserLocation={showsUserLocation}
          showsMyLocationButton={false}
          showsIndoors={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          pitchEnabled={false}
          rotateEnabled={false}
          scrollEnabled={!isStatic}
          zoomEnabled={!isStatic}
          onMapReady={handleMapReady}
          onRegionChangeComplete={handleCameraIdle}
          onPress={event => onPress?.(event.nativeEvent.coordinate)}
          // A tap on the label of a park or landmark does not fire onPress.
          onPoiClick={event => onPress?.(event.nativeEvent.coordinate)}
          onLongPress={event => onLongPress?.(event.nativeEvent.coordinate)}>
          {routeCoordinates.length > 1 && (
            <GoogleMapRoute coordinates={routeCoordinates} />
          )}
          {markers.map(marker => {
            const isSelected = marker.id === selectedMarkerId;
            return (
              <GoogleMapMarker
                key={getMarkerKey(marker, isSelected)}
                marker={marker}
                isSelected={isSelected}
                isDraggable={onMarkerDragEnd !== undefined}
                renderMarker={renderMarker}
                onPress={handleMarkerPress}
                onDragEnd={handleMarkerDragEnd}
              />
            );
          })}
        </MapView>
      )}
    </View>
  );
}
