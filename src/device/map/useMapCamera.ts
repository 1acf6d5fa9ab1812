import {type Ref, type RefObject, useImperativeHandle, useRef} from 'react';
import type MapView from 'react-native-maps';

import type {Region} from '@/models/coordinate';
import type {MapCanvasHandle} from '@/services/MapCanvas';

import {useLatestRef} from './useLatestRef';
import {type Viewport, getCameraForRegion, isPointInViewport} from './viewport';

const CAMERA_ANIMATION = {duration: 300};

type MapCommand = (map: MapView) => void;

interface MapCamera {
  mapRef: RefObject<MapView | null>;
  handleMapReady: () => void;
}

/** Fits `initialRegion` and implements the canvas handle. */
export function useMapCamera(
  handleRef: Ref<MapCanvasHandle> | undefined,
  initialRegion: Region,
  viewport: Viewport,
): MapCamera {
  const mapRef = useRef<MapView>(null);
  const viewportRef = useLatestRef(viewport);
  const isReadyRef = useRef(false);
  // The native map drops commands that arrive before onMapReady.
  const pendingCommandsRef = useRef<MapCommand[]>([]);

  useImperativeHandle(handleRef, () => {
    function runWhenReady(command: MapCommand) {
      if (isReadyRef.current && mapRef.current !== null) {
        command(mapRef.current);
      } else {
        pendingCommandsRef.current.push(command);
      }
    }

    return {
      showRegion: region =>
        runWhenReady(map =>
          map.animateCamera(
            getCameraForRegion(region, viewportRef.current),
            CAMERA_ANIMATION,
          ),
        ),
      panToCoordinate: ({latitude, longitude}) =>
        runWhenReady(map =>
          map.animateCamera({center: {latitude, longitude}}, CAMERA_ANIMATION),
        ),
      async isCoordinateVisible({latitude, longitude}) {
        const map = await new Promise<MapView>(runWhenReady);
        const point = await map.pointForCoordinate({latitude, longitude});
        return isPointInViewport(point, viewportRef.current);
      },
    };
  }, [viewportRef]);

  function handleMapReady() {
    const map = mapRef.current;
    // Android repeats onMapReady when a covered screen is attached again.
    if (isReadyRef.current || map === null) {
      return;
    }
    isReadyRef.current = true;
    // The native map applies initialCamera before mapPadding.
    map.setCamera(getCameraForRegion(initialRegion, viewportRef.current));
    pendingCommandsRef.current.forEach(command => command(map));
    pendingCommandsRef.current = [];
  }

  return {mapRef, handleMapReady};
}
