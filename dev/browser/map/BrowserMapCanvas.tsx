import {useImperativeHandle, useRef} from 'react';

import {type MapCanvasProps, NO_PADDING} from '@/services/MapCanvas';

import {USER_COORDINATE} from '../services/FakeLocationService';
import {BrowserMapMarker} from './BrowserMapMarker';
import {MapOverlay} from './MapOverlay';

import './map.css';

import {useMapGestures} from './useMapGestures';
import {useMapLibre} from './useMapLibre';
import {useMapStyle} from './useMapStyle';
import {
  CAMERA_DURATION_MS,
  convertToLngLat,
  fitRegion,
  isInViewport,
} from './viewport';

export function BrowserMapCanvas({
  ref,
  initialRegion,
  padding = NO_PADDING,
  markers,
  selectedMarkerId,
  renderMarker,
  routeCoordinates,
  mapType = 'standard',
  isStatic = false,
  showsUserLocation = false,
  onPress,
  onLongPress,
  onMarkerPress,
  onMarkerDragEnd,
}: MapCanvasProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const style = useMapStyle(mapType, routeCoordinates);
  const map = useMapLibre(containerRef, style, {
    initialRegion,
    padding,
    isStatic,
  });
  useMapGestures(isStatic ? null : map, {onPress, onLongPress});

  useImperativeHandle(
    ref,
    () => ({
      showRegion: region => map && fitRegion(map, region, CAMERA_DURATION_MS),
      panToCoordinate: coordinate =>
        map?.panTo(convertToLngLat(coordinate), {duration: CAMERA_DURATION_MS}),
      isCoordinateVisible: async coordinate =>
        map !== null && isInViewport(map, coordinate),
    }),
    [map],
  );

  return (
    <div className="map-canvas" inert={isStatic}>
      <div ref={containerRef} />
      {map && showsUserLocation && (
        <MapOverlay map={map} coordinate={USER_COORDINATE}>
          <div
            role="img"
            aria-label="Your location"
            className="map-user-location"
          />
        </MapOverlay>
      )}
      {map &&
        markers.map(marker => (
          <BrowserMapMarker
            key={marker.id}
            map={map}
            marker={marker}
            isSelected={marker.id === selectedMarkerId}
            renderMarker={renderMarker}
            onPress={onMarkerPress}
            onDragEnd={onMarkerDragEnd}
          />
        ))}
      <small
        className="map-credit"
        style={{left: padding.left, bottom: padding.bottom}}>
        © OpenStreetMap contributors
      </small>
    </div>
  );
}
