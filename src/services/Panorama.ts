import type {Coordinate} from '@/models/coordinate';

/** The panorama fills its parent. */
export interface PanoramaProps {
  /** The `pano_id` of the metadata response. */
  panoramaId: string;
  /** The fallback position if `panoramaId` no longer exists. */
  coordinate: Coordinate;
  onLoadError: () => void;
}
