import type {Map as MapLibreMap} from 'maplibre-gl';
import {memo} from 'react';

import type {MapCanvasMarker, MapCanvasProps} from '@/services/MapCanvas';

import {MapOverlay} from './MapOverlay';

interface BrowserMapMarkerProps {
  map: MapLibreMap;
  marker: MapCanvasMarker;
  isSelected: boolean;
  renderMarker: MapCanvasProps['renderMarker'];
  onPress: MapCanvasProps['onMarkerPress'];
  onDragEnd: MapCanvasProps['onMarkerDragEnd'];
}

export const BrowserMapMarker = memo(function BrowserMapMarkerContent({
  map,
  marker,
  isSelected,
  renderMarker,
  onPress,
  onDragEnd,
}: BrowserMapMarkerProps) {
  return (
    <MapOverlay map={map} coordinate={marker} onDragEnd={onDragEnd}>
      <button
        type="button"
        aria-label={`${marker.title} marker`}
        aria-pressed={isSelected}
        className="map-marker"
        onClick={() => onPress?.(marker.id)}>
        {renderMarker(marker, isSelected)}
      </button>
    </MapOverlay>
  );
});
