import {
  type RefObject,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';

import type {Coordinate} from '@/models/coordinate';
import {getRegionForCoordinates} from '@/models/geometry';
import type {MapCanvasHandle} from '@/services/MapCanvas';

import type {MarkerFilterState} from './useMarkerFilter';

export interface MapCamera {
  canvasRef: RefObject<MapCanvasHandle | null>;
  /** Centers `coordinate` at street zoom. */
  showCoordinate: (coordinate: Coordinate) => void;
  /** Pans only if `coordinate` is out of view. */
  revealCoordinate: (coordinate: Coordinate) => Promise<void>;
}

/** Moves the map on request, and frames the matches of each text search. */
export function useMapCamera({
  filterText,
  matchingMarkers,
}: MarkerFilterState): MapCamera {
  const canvasRef = useRef<MapCanvasHandle>(null);

  const showMatches = useEffectEvent(() => {
    if (matchingMarkers.length > 0) {
      canvasRef.current?.showRegion(getRegionForCoordinates(matchingMarkers));
    }
  });

  useEffect(() => {
    if (filterText.trim() !== '') {
      showMatches();
    }
  }, [filterText]);

  const showCoordinate = useCallback((coordinate: Coordinate) => {
    canvasRef.current?.showRegion(getRegionForCoordinates([coordinate]));
  }, []);

  const revealCoordinate = useCallback(async (coordinate: Coordinate) => {
    const isVisible = await canvasRef.current?.isCoordinateVisible(coordinate);
    if (!isVisible) {
      canvasRef.current?.panToCoordinate(coordinate);
    }
  }, []);

  return {canvasRef, showCoordinate, revealCoordinate};
}
