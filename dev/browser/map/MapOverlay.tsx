import {type Map as MapLibreMap, Marker} from 'maplibre-gl';
import {type ReactNode, useEffect, useState} from 'react';
import {createPortal} from 'react-dom';

import type {Coordinate} from '@/models/coordinate';

import {convertToCoordinate, convertToLngLat} from './viewport';

interface MapOverlayProps {
  map: MapLibreMap;
  coordinate: Coordinate;
  /** The overlay is draggable when this is set. */
  onDragEnd?: (coordinate: Coordinate) => void;
  children: ReactNode;
}

/** Keeps `children` centered on `coordinate`. */
export function MapOverlay({
  map,
  coordinate,
  onDragEnd,
  children,
}: MapOverlayProps) {
  const {latitude, longitude} = coordinate;
  const [marker] = useState(
    () => new Marker({element: document.createElement('div')}),
  );

  useEffect(() => {
    marker.setLngLat(convertToLngLat({latitude, longitude}));
  }, [marker, latitude, longitude]);

  useEffect(() => {
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [marker, map]);

  useEffect(() => {
    marker.setDraggable(onDragEnd !== undefined);
    return marker.on('dragend', () =>
      onDragEnd?.(convertToCoordinate(marker.getLngLat())),
    ).unsubscribe;
  }, [marker, onDragEnd]);

  return createPortal(children, marker.getElement());
}
