import type {MapBookFields} from '@/models/mapBookForm';
import type {MarkerFields} from '@/models/markerForm';

export function buildMapBookFields(
  overrides: Partial<MapBookFields> = {},
): MapBookFields {
  return {name: 'Tokyo coffee', purpose: null, colour: '#1A6FE0', ...overrides};
}

export function buildMarkerFields(
  overrides: Partial<MarkerFields> = {},
): MarkerFields {
  return {
    title: 'Corner Roastery',
    note: '',
    phone: null,
    website: null,
    latitude: 35.68124,
    longitude: 139.76713,
    iconId: 'pin',
    iconColour: '#1A6FE0',
    tags: [],
    images: [],
    ...overrides,
  };
}
