import {useEffect, useMemo, useRef} from 'react';
import {View} from 'react-native';

import {renderMarkerPin} from '@/components/MarkerPin';
import type {Coordinate} from '@/models/coordinate';
import {getRegionForCoordinates} from '@/models/geometry';
import type {Marker} from '@/models/marker';
import type {MapCanvasHandle} from '@/services/MapCanvas';
import {useServices} from '@/services/ServicesContext';

import type {RouteOrigin} from '../hooks/useRouteOrigin';
import {sampleCoordinates} from '../sampleCoordinates';

/** The destination's pin stands above its coordinate, past the margin of a fitted region. */
const PIN_CLEARANCE = 40;

interface MapSectionProps {
  origin: RouteOrigin;
  destination: Marker;
  routeCoordinates: Coordinate[] | undefined;
  /** The height that controls cover at the top edge. */
  topPadding: number;
  bottomPadding: number;
}

export function MapSection({
  origin,
  destination,
  routeCoordinates,
  topPadding,
  bottomPadding,
}: MapSectionProps) {
  const {MapCanvas} = useServices();
  const canvasRef = useRef<MapCanvasHandle>(null);
  const region = useMemo(
    () =>
      getRegionForCoordinates([
        origin.coordinate ?? destination,
        ...sampleCoordinates(routeCoordinates ?? []),
        destination,
      ]),
    [origin.coordinate, routeCoordinates, destination],
  );

  // A change of padding resizes the viewport, so the region is fitted again.
  useEffect(() => {
    canvasRef.current?.showRegion(region);
  }, [region, topPadding, bottomPadding]);

  return (
    <View className="absolute inset-0">
      <MapCanvas
        ref={canvasRef}
        initialRegion={region}
        padding={{
          top: topPadding + PIN_CLEARANCE,
          bottom: bottomPadding,
          left: 8,
          right: 8,
        }}
        markers={origin.marker ? [origin.marker, destination] : [destination]}
        selectedMarkerId={destination.id}
        renderMarker={renderMarkerPin}
        routeCoordinates={routeCoordinates}
        showsUserLocation={origin.marker === null && origin.coordinate !== null}
      />
    </View>
  );
}
