import clsx from 'clsx';
import {View} from 'react-native';

import {getRegionForCoordinates} from '@/models/geometry';
import type {MapCanvasMarker} from '@/services/MapCanvas';
import {useServices} from '@/services/ServicesContext';

import {MapGrid} from './MapGrid';
import {renderMarkerPin} from './MarkerPin';

interface MapPreviewProps {
  marker: MapCanvasMarker;
  isOnline: boolean;
  /** The preview's size. */
  className: string;
}

/** A static map around one marker, or the marker on a grid where no map is available. */
export function MapPreview({marker, isOnline, className}: MapPreviewProps) {
  const {MapCanvas, configuration} = useServices();

  return (
    <View
      aria-hidden
      className={clsx(
        'pointer-events-none overflow-hidden rounded-xl bg-mapLand',
        className,
      )}>
      {configuration.hasMapsKey && isOnline ? (
        <MapCanvas
          key={`${marker.latitude},${marker.longitude}`}
          isStatic
          initialRegion={getRegionForCoordinates([marker])}
          markers={[marker]}
          selectedMarkerId={marker.id}
          renderMarker={renderMarkerPin}
        />
      ) : (
        <View className="flex-1 items-center justify-center pb-10">
          <MapGrid />
          {renderMarkerPin(marker, true)}
        </View>
      )}
    </View>
  );
}
