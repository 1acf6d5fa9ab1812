import type {Map as MapLibreMap} from 'maplibre-gl';
import {useEffect, useEffectEvent} from 'react';

import type {Coordinate} from '@/models/coordinate';
import type {MapCanvasProps} from '@/services/MapCanvas';

import {convertToCoordinate} from './viewport';

const LONG_PRESS_DURATION_MS = 500;
const SECONDARY_BUTTON = 2;

type PressListener = (coordinate: Coordinate) => void;

/** MapLibre has no long press. A held pointer or a right click counts as one. */
function subscribeToPresses(
  map: MapLibreMap,
  onPress: PressListener,
  onLongPress: PressListener,
): () => void {
  // Markers are siblings of the canvas, so their events never reach it.
  const canvas = map.getCanvas();
  let pendingPress: {coordinate: Coordinate; startMs: number} | null = null;
  let timerId: number | undefined;
  let isLongPress = false;

  function cancelLongPress() {
    window.clearTimeout(timerId);
    pendingPress = null;
  }

  function completeLongPress() {
    if (pendingPress !== null) {
      isLongPress = true;
      onLongPress(pendingPress.coordinate);
    }
    cancelLongPress();
  }

  function handlePointerDown(event: PointerEvent) {
    cancelLongPress();
    isLongPress = false;
    const coordinate = convertToCoordinate(
      map.unproject([event.offsetX, event.offsetY]),
    );
    if (event.button === SECONDARY_BUTTON) {
      onLongPress(coordinate);
    } else if (event.isPrimary) {
      pendingPress = {coordinate, startMs: event.timeStamp};
      timerId = window.setTimeout(completeLongPress, LONG_PRESS_DURATION_MS);
    }
  }

  // A busy page handles the release before a timer that is already due.
  function handlePointerUp({timeStamp}: PointerEvent) {
    if (
      pendingPress !== null &&
      timeStamp - pendingPress.startMs >= LONG_PRESS_DURATION_MS
    ) {
      completeLongPress();
    } else {
      cancelLongPress();
    }
  }

  // Otherwise the release clicks whatever the long press has opened.
  function handleTouchEnd(event: TouchEvent) {
    if (isLongPress && event.cancelable) {
      event.preventDefault();
    }
  }

  const controller = new AbortController();
  const options = {signal: controller.signal};
  canvas.addEventListener('pointerdown', handlePointerDown, options);
  canvas.addEventListener('touchend', handleTouchEnd, options);
  canvas.addEventListener(
    'contextmenu',
    event => event.preventDefault(),
    options,
  );
  window.addEventListener('pointerup', handlePointerUp, options);
  window.addEventListener('pointercancel', cancelLongPress, options);
  const subscriptions = [
    map.on('dragstart', cancelLongPress),
    // Unlike the DOM's click event, MapLibre's does not follow a drag.
    map.on('click', ({originalEvent, lngLat}) => {
      if (originalEvent.target === canvas && !isLongPress) {
        onPress(convertToCoordinate(lngLat));
      }
    }),
  ];

  return () => {
    cancelLongPress();
    controller.abort();
    subscriptions.forEach(subscription => subscription.unsubscribe());
  };
}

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
    if (map !== null) {
      return subscribeToPresses(map, emitPress, emitLongPress);
    }
  }, [map]);
}
