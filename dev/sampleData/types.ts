import type {MarkerIconId} from '@/models/markerIcons';
import type {PALETTE} from '@/models/palette';

import type {SampleImageName} from './images';

export type ColorLabel = (typeof PALETTE)[number]['label'];

export interface SampleMarker {
  title: string;
  position: [latitude: number, longitude: number];
  icon: [iconId: MarkerIconId, color: ColorLabel];
  note?: string;
  tags?: string[];
  imageNames?: SampleImageName[];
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
