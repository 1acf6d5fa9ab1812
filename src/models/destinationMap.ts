import type {TitledCoordinate} from './mapAppLinks';
import type {MapBook} from './mapBook';

/** An existing map, with what an import needs to find its duplicates. */
export interface DestinationMap extends MapBook {
  markers: TitledCoordinate[];
}
