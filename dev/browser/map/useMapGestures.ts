import type {Map as MapLibreMap} from 'maplibre-gl';
import {useEffect, useEffectEvent} from 'react';

import type {Coordinate} from '@/models/coordinate';
import type {MapCanvasProps} from '@/services/MapCanvas';

import {convertToCoordinate} from './viewport';

const LONG_PRESS_DURATION_MS = 500;
const SECONDARY_BUTTON = 2;

/** MapLibre has no long press. A held pointer or a right click counts as one. */
export function useMapGestures(
  map: MapLibreMap | null,
  {onPress, onLongPress}: Pick<MapCanvasProps, 'onPress' | 'onLongPress'>,
): void {
  const emitPress = useEffectEvent((coordinate: Coordinate) =>
    onPress?.(coordinate),
  );
  const emitLongPress = useEffectEvent((coordinate: Coordinate) =>
    onLongPress?.(coordinate),
  );

  useEffect(() => {
    if (map === null) {
      return;
    }
    // Markers are siblings of the canvas, so their events never reach it.
    const canvas = map.getCanvas();
    const controller = new AbortController();
    const options = {signal: controller.signal};
    let timerId: number | undefined;
    let isLongPress = false;

    const getCoordinate = ({offsetX, offsetY}: MouseEvent) =>
      convertToCoordinate(map.unproject([offsetX, offsetY]));
    const cancelTimer = () => window.clearTimeout(timerId);
    const handlePointerDown = (event: PointerEvent) => {
      cancelTimer();
      isLongPress = false;
      const coordinate = getCoordinate(event);
      if (event.button === SECONDARY_BUTTON) {
        emitLongPress(coordinate);
      } else if (event.isPrimary) {
        timerId = window.setTimeout(() => {
          isLongPress = true;
          emitLongPress(coordinate);
        }, LONG_PRESS_DURATION_MS);
      }
    };
    const handleClick = (event: MouseEvent) => {
      if (!isLongPress) {
        emitPress(getCoordinate(event));
      }
    };
    // Otherwise the release clicks whatever the long press has opened.
    const handleTouchEnd = (event: TouchEvent) => {
      if (isLongPress && event.cancelable) {
        event.preventDefault();
      }
    };

    canvas.addEventListener('pointerdown', handlePointerDown, options);
    canvas.addEventListener('touchend', handleTouchEnd, options);
    canvas.addEventListener(
      'contextmenu',
      event => event.preventDefault(),
      options,
    );
    window.addEventListener('pointerup', cancelTimer, options);
    window.addEventListener('pointercancel', cancelTimer, options);
    const subscriptions = [
      map.on('dragstart', cancelTimer),
      // Unlike the DOM's click event, MapLibre's does not follow a drag.
      map.on('click', ({originalEvent}) => {
        if (originalEvent.target === canvas) {
          handleClick(originalEvent);
        }
      }),
    ];

    return () => {
      cancelTimer();
      controller.abort();
      subscriptions.forEach(subscription => subscription.unsubscribe());
    };
  }, [map]);
}
