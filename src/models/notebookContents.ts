import type {MapBookFields} from './mapBookForm';
import type {MarkerFields} from './markerForm';
import type {StoredImage} from './markerImage';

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

export type NewMarkerImage = StoredImage & Omit<RowMetadata, 'updatedAt'>;

export interface NewMarker extends MarkerFields, RowMetadata {
  mapId: string;
  images: NewMarkerImage[];
}
