import type {LucideIcon} from 'lucide-react-native';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import Clock from 'lucide-react-native/icons/clock';
import MapIcon from 'lucide-react-native/icons/map';
import Mountain from 'lucide-react-native/icons/mountain';
import Navigation from 'lucide-react-native/icons/navigation';
import Satellite from 'lucide-react-native/icons/satellite';

import type {MapType, MarkerSort} from '@/models/preferences';

export interface ViewOption<Value> {
  value: Value;
  glyph: LucideIcon;
  label: string;
  caption: string;
}

export const SORT_LABELS: Record<MarkerSort, string> = {
  newest: 'Newest',
  name: 'Name',
  distance: 'Distance',
};

export const SORT_OPTIONS: ViewOption<MarkerSort>[] = [
  {
    value: 'newest',
    glyph: Clock,
    label: SORT_LABELS.newest,
    caption: 'Most recently added first',
  },
  {
    value: 'name',
    glyph: ArrowDownAZ,
    label: SORT_LABELS.name,
    caption: 'From A to Z',
  },
  {
    value: 'distance',
    glyph: Navigation,
    label: SORT_LABELS.distance,
    caption: 'Nearest first. Needs your location',
  },
];

export const MAP_TYPE_OPTIONS: ViewOption<MapType>[] = [
  {
    value: 'standard',
    glyph: MapIcon,
    label: 'Standard',
    caption: 'Streets and place names',
  },
  {
    value: 'satellite',
    glyph: Satellite,
    label: 'Satellite',
    caption: 'Photos from above',
  },
  {
    value: 'terrain',
    glyph: Mountain,
    label: 'Terrain',
    caption: 'Hills and contour lines',
  },
];
