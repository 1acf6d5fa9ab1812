export type DistanceUnits = 'km' | 'mi';

export interface Preferences {
  units: DistanceUnits;
  /** The map to reopen at launch. */
  lastMapId: string | null;
}
