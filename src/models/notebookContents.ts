import type {MapBook} from './mapBook';
import type {MapBookFields} from './mapBookForm';
import type {MarkerWithImages} from './marker';
import type {MarkerFields} from './markerForm';
import type {ImageFile} from './markerImage';
import type {Tag} from './tag';

/** Maps and markers are oldest first, so inserting them again keeps their order. */
export interface NotebookContents {
  mapBooks: MapBook[];
  markers: MarkerWithImages[];
  tags: Tag[];
}

export interface NotebookCounts {
  mapCount: number;
  markerCount: number;
  imageCount: number;
}

/** An insertion generates the values that are absent. */
interface RowMetadata {
  id?: string;
  createdAt?: string;
  updatedAt?: string;
}

export type NewMapBook = MapBookFields & RowMetadata;

export type NewMarkerImage = ImageFile & Omit<RowMetadata, 'updatedAt'>;

export interface NewMarker extends MarkerFields, RowMetadata {
  mapId: string;
  images: NewMarkerImage[];
}
