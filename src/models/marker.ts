import type {Coordinate} from './coordinate';
import type {MarkerIconId} from './markerIcons';
import type {MarkerImage} from './markerImage';

export interface Marker extends Coordinate {
  id: string;
  mapId: string;
  title: string;
  note: string;
  phone: string | null;
  website: string | null;
  iconId: MarkerIconId;
  iconColour: string;
  /** Display names, in the order that the user entered them. */
  tags: string[];
  imageCount: number;
  /** The `relativePath` of the first image. */
  coverImagePath: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface MarkerWithImages extends Marker {
  images: MarkerImage[];
}
