import type {ReactElement, Ref} from 'react';
import type {EdgeInsets} from 'react-native-safe-area-context';

import type {Coordinate, Region} from '@/models/coordinate';
import type {MarkerIconId} from '@/models/markerIcons';
import type {MapType} from '@/models/preferences';

export const ROUTE_LINE_WIDTH = 6;
export const ROUTE_CASING_WIDTH = 10;
export const NO_PADDING: EdgeInsets = {top: 0, right: 0, bottom: 0, left: 0};

export interface MapCanvasMarker extends Coordinate {
  id: string;
  /** The marker's accessibility label. */
  title: string;
  iconId: MarkerIconId;
  iconColour: string;
}

/** Each method works on the viewport: the canvas less its `padding`. */
export interface MapCanvasHandle {
  showRegion(region: Region): void;
  /** Centers the viewport and keeps the zoom level. */
  panToCoordinate(coordinate: Coordinate): void;
  isCoordinateVisible(coordinate: Coordinate): Promise<boolean>;
}

/** The canvas fills its parent and follows the system color scheme. */
export interface MapCanvasProps {
  ref?: Ref<MapCanvasHandle>;
  /** Fitted into the viewport once. It may cross the antimeridian. */
  initialRegion: Region;
  /** The edges that controls cover. The provider's logo stays inside them. */
  padding?: EdgeInsets;
  markers: readonly MapCanvasMarker[];
  /** Drawn on top and anchored at its bottom center; others at their center. */
  selectedMarkerId?: string | null;
  /** With a stable function, a marker re-renders only when its arguments change. */
  renderMarker: (marker: MapCanvasMarker, isSelected: boolean) => ReactElement;
  /** Drawn under the markers, as an accent line on a casing in the surface color. */
  routeCoordinates?: readonly Coordinate[];
  /** Defaults to `standard`. */
  mapType?: MapType;
  /** A static map ignores all gestures. */
  isStatic?: boolean;
  showsUserLocation?: boolean;
  onPress?: (coordinate: Coordinate) => void;
  onLongPress?: (coordinate: Coordinate) => void;
  onMarkerPress?: (markerId: string) => void;
  /** Markers are draggable when this is set. */
  onMarkerDragEnd?: (coordinate: Coordinate) => void;
}
