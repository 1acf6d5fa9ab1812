export interface Coordinate {
  latitude: number;
  longitude: number;
}

/** A center and the full span around it, in degrees. */
export interface Region extends Coordinate {
  latitudeDelta: number;
  longitudeDelta: number;
}
