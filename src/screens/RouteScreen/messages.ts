import type {Marker} from '@/models/marker';

import type {LocationFailure} from './hooks/useRouteOrigin';

export const LOCATION_FAILURE_MESSAGES: Record<LocationFailure, string> = {
  denied:
    'Location is off for Pinfolio. Allow it in Settings, or start from a marker.',
  servicesDisabled: 'Turn on location services, or start from a marker.',
  timeout: 'Couldn’t find your location. Try again, or start from a marker.',
};

export function getEndpointTitle(marker: Marker | null): string {
  return marker?.title ?? 'My location';
}
