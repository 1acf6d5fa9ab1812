import {
  type Ref,
  type RefObject,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import type MapView from 'react-native-maps';

import type {Region} from '@/models/coordinate';
import type {MapCanvasHandle} from '@/services/MapCanvas';

import {useLatestRef} from './useLatestRef';
import {type Viewport, getCameraForRegion, isPointInViewport} from './viewport';

const CAMERA_ANIMATION = {duration: 300};

type MapCommand = (map: MapView) => void;

interface NativeCamera {
  mapRef: RefObject<MapView | null>;
  handleMapReady: () => void;
  handleCameraIdle: () => void;
}

/** Fits `initialRegion` and implements the canvas handle. */
export function useNativeCamera(
  handleRef: Ref<MapCanvasHandle> | undefined,
  initialRegion: Region,
  viewport: Viewport,
): NativeCamera {
  const mapRef = useRef<MapView>(null);
  const viewportRef = useLatestRef(viewport);
  const isReadyRef = useRef(false);
  // The native map drops commands that arrive before onMapReady.
  const pendingCommandsRef = useRef<MapCommand[]>([]);
  const unfinishedAnimationRef = useRef<MapCommand>(null);

  const runWhenReady = useCallback((command: MapCommand) => {
    if (isReadyRef.current && mapRef.current !== null) {
      command(mapRef.current);
    } else {
      pendingCommandsRef.current.push(command);
    }
  }, []);

  function startAnimation(animation: MapCommand) {
    unfinishedAnimationRef.current = animation;
    runWhenReady(animation);
  }

  useImperativeHandle(handleRef, () => ({
    showRegion: region =>
      startAnimation(map =>
        map.animateCamera(
          getCameraForRegion(region, viewportRef.current),
          CAMERA_ANIMATION,
        ),
      ),
    panToCoordinate: ({latitude, longitude}) =>
      startAnimation(map =>
        map.animateCamera({center: {latitude, longitude}}, CAMERA_ANIMATION),
      ),
    async isCoordinateVisible({latitude, longitude}) {
      const map = await new Promise<MapView>(runWhenReady);
      const point = await map.pointForCoordinate({latitude, longitude});
      return isPointInViewport(point, viewportRef.current);
    },
  }));

  // Android cancels an animation when it applies a new mapPadding.
  const {top, right, bottom, left} = viewport.padding;
  useEffect(() => {
    const frameId = requestAnimationFrame(() => {
      if (unfinishedAnimationRef.current !== null) {
        runWhenReady(unfinishedAnimationRef.current);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [top, right, bottom, left, runWhenReady]);

  function handleMapReady() {
    const map = mapRef.current;
    if (map === null) {
      return;
    }
    // When a covered screen returns, Android restores the camera that it had
    // when it was covered, and repeats onMapReady.
    if (isReadyRef.current) {
      unfinishedAnimationRef.current?.(map);
      return;
    }
    isReadyRef.current = true;
    // The native map applies initialCamera before mapPadding.
    map.setCamera(getCameraForRegion(initialRegion, viewportRef.current));
    pendingCommandsRef.current.forEach(command => command(map));
    pendingCommandsRef.current = [];
  }

  function handleCameraIdle() {
    unfinishedAnimationRef.current = null;
  }

  return {mapRef, handleMapReady, handleCameraIdle};
}
