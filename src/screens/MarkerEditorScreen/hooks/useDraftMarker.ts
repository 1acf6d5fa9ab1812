import {useWatch} from 'react-hook-form';

import type {MapCanvasMarker} from '@/services/MapCanvas';

import {useMarkerForm} from './useMarkerForm';

/** The form's current position and icon, in the shape that a map draws. */
export function useDraftMarker(): MapCanvasMarker {
  const {control} = useMarkerForm();
  const [coordinate, iconId, iconColour] = useWatch({
    control,
    name: ['coordinate', 'iconId', 'iconColour'],
  });

  return {id: 'draft', title: 'Position', ...coordinate, iconId, iconColour};
}
