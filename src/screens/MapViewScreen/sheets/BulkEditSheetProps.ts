import type {Marker} from '@/models/marker';

/** The props of a sheet that changes the selected markers. */
export interface BulkEditSheetProps {
  markers: Marker[];
  /** Called after the commit, with the text of the confirmation toast. */
  onComplete: (message: string) => void;
  onClose: () => void;
}
