import {
  Map as MapLibreMap,
  type StyleSpecification,
  setWorkerUrl,
} from 'maplibre-gl';
import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
} from 'react';

import type {MapCanvasProps} from '@/services/MapCanvas';

import {fitRegion, updatePadding} from './viewport';

setWorkerUrl(
  new URL('maplibre-gl/dist/maplibre-gl-worker.mjs', import.meta.url).href,
);

type MapOptions = Required<
  Pick<MapCanvasProps, 'initialRegion' | 'padding' | 'isStatic'>
>;

/** Sets the attributes that the style sheet and screenshots wait for. */
function exposeLoadingState(map: MapLibreMap): void {
  const container = map.getContainer();
  const setIsBusy = (isBusy: boolean) =>
    container.toggleAttribute('data-map-busy', isBusy);

  setIsBusy(true);
  map.on('render', () => setIsBusy(true));
  map.on('idle', () => setIsBusy(false));
  map.on('load', () => container.toggleAttribute('data-map-loaded', true));
}

/** Creates a map in the container, and keeps its style and padding current. */
export function useMapLibre(
  containerRef: RefObject<HTMLElement | null>,
  style: StyleSpecification,
  {initialRegion, padding, isStatic}: MapOptions,
): MapLibreMap | null {
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const {top, right, bottom, left} = padding;

  const createMap = useEffectEvent((container: HTMLElement) => {
    const newMap = new MapLibreMap({
      container,
      interactive: !isStatic,
      attributionControl: false,
      dragRotate: false,
      maxPitch: 0,
      minZoom: -2,
      maxZoom: 18,
      fadeDuration: 0,
      locale: {'Map.Title': 'Map canvas'},
    });
    newMap.touchZoomRotate.disableRotation();
    newMap.setPadding(padding);
    fitRegion(newMap, initialRegion, 0);
    exposeLoadingState(newMap);
    return newMap;
  });

  useLayoutEffect(() => {
    if (containerRef.current === null) {
      return;
    }
    const newMap = createMap(containerRef.current);
    setMap(newMap);
    return () => newMap.remove();
  }, [containerRef]);

  useEffect(() => {
    map?.setStyle(style);
  }, [map, style]);

  useLayoutEffect(() => {
    if (map === null) {
      return;
    }
    const applyPadding = () => updatePadding(map, {top, right, bottom, left});
    // A padding change would stop the camera's animation short of its target.
    if (map.isMoving()) {
      map.once('moveend', applyPadding);
    } else {
      applyPadding();
    }
  }, [map, top, right, bottom, left]);

  return map;
}
