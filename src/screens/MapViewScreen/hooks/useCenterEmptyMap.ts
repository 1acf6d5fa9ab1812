import {useEffect, useRef} from 'react';

import {useKnownLocation} from '@/hooks/useKnownLocation';

import type {MapCamera} from './useMapCamera';

/** Centers a map without markers on the user once, if that needs no prompt. */
export function useCenterEmptyMap(
  isEmpty: boolean,
  {showCoordinate}: MapCamera,
): void {
  const coordinate = useKnownLocation();
  const hasCenteredRef = useRef(false);

  useEffect(() => {
    if (isEmpty && coordinate !== null && !hasCenteredRef.current) {
      hasCenteredRef.current = true;
      showCoordinate(coordinate);
    }
  }, [isEmpty, coordinate, showCoordinate]);
}
