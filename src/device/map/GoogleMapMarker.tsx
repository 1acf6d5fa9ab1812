import {memo, useEffect, useState} from 'react';
import {Platform, View} from 'react-native';
import {type MapMarkerProps, Marker} from 'react-native-maps';

import type {Coordinate} from '@/models/coordinate';
import type {MapCanvasMarker, MapCanvasProps} from '@/services/MapCanvas';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
const BOTTOM_ANCHOR = {x: 0.5, y: 1};
const RASTERIZATION_DELAY_MS = 500;

interface GoogleMapMarkerProps {
  marker: MapCanvasMarker;
  isSelected: boolean;
  isDraggable: boolean;
  renderMarker: MapCanvasProps['renderMarker'];
  onPress: (markerId: string) => void;
  onDragEnd: (coordinate: Coordinate) => void;
}

/** The map rasterizes a marker once, so a change of appearance needs a new key. */
export function getMarkerKey(
  {id, iconId, iconColour}: MapCanvasMarker,
  isSelected: boolean,
): string {
  return [id, iconId, iconColour, isSelected].join(':');
}

export const GoogleMapMarker = memo(function GoogleMapMarkerContent({
  marker,
  isSelected,
  isDraggable,
  renderMarker,
  onPress,
  onDragEnd,
}: GoogleMapMarkerProps) {
  // A `title` prop would open a native callout, which takes no taps on iOS.
  return (
    <RasterizedMarker
      accessibilityLabel={marker.title}
      coordinate={{latitude: marker.latitude, longitude: marker.longitude}}
      anchor={isSelected ? BOTTOM_ANCHOR : CENTER_ANCHOR}
      zIndex={isSelected ? 1 : 0}
      draggable={isDraggable}
      stopPropagation
      onPress={() => onPress(marker.id)}
      onDragEnd={event => onDragEnd(event.nativeEvent.coordinate)}>
      {renderMarker(marker, isSelected)}
    </RasterizedMarker>
  );
});

/**
 * iOS redraws a tracked marker on every frame, and keeps a partial bitmap if
 * tracking ends too early. Android ends tracking by itself.
 */
function RasterizedMarker({children, ...markerProps}: MapMarkerProps) {
  const [hasLayout, setHasLayout] = useState(false);
  const [tracksViewChanges, setTracksViewChanges] = useState(true);

  useEffect(() => {
    if (Platform.OS !== 'ios' || !hasLayout) {
      return;
    }
    const timer = setTimeout(
      () => setTracksViewChanges(false),
      RASTERIZATION_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [hasLayout]);

  return (
    <Marker {...markerProps} tracksViewChanges={tracksViewChanges}>
      <View
        testID="marker-content"
        collapsable={false}
        onLayout={() => setHasLayout(true)}>
        {children}
      </View>
    </Marker>
  );
}
