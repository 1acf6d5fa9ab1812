import type {MarkerFields} from '@/models/markerForm';

export interface ExportedMarker extends Omit<MarkerFields, 'images'> {
  /** For KMZ: the marker's archive entries in display order, relative to doc.kml. */
  imagePaths?: readonly string[];
}
