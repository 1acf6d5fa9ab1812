export type DistanceUnits = 'km' | 'mi';
export type MarkerSort = 'newest' | 'name' | 'distance';
export type MapType = 'standard' | 'satellite' | 'terrain';

export interface Preferences {
  units: DistanceUnits;
  markerSort: MarkerSort;
  mapType: MapType;
  /** The map to reopen at launch. */
  lastMapId: string | null;
}
