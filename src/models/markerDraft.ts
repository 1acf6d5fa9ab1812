import type {MarkerFormValues} from './markerForm';

/** The map of a new marker, or the marker that is being edited. */
export type MarkerDraftTarget = {mapId: string} | {markerId: string};

export interface MarkerDraft {
  target: MarkerDraftTarget;
  /** As typed, so they may be invalid. */
  values: MarkerFormValues;
}
