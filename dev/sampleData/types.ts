import type {MarkerIconId} from '@/models/markerIcons';
import type {PALETTE} from '@/models/palette';

import type {SamplePhotoName} from './photos';

export type ColorLabel = (typeof PALETTE)[number]['label'];

export interface SampleMarker {
  title: string;
  position: [latitude: number, longitude: number];
  icon: [iconId: MarkerIconId, color: ColorLabel];
  note?: string;
  tags?: string[];
  photoNames?: SamplePhotoName[];
  phone?: string;
  website?: string;
}

export interface SampleMapBook {
  name: string;
  purpose?: string;
  color: ColorLabel;
  hoursSinceUpdate: number;
  /** Newest first, as the marker list shows them. */
  markers: SampleMarker[];
}
