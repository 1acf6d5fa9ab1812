import {Banner} from '@/components/Banner';
import type {LocationResult} from '@/services/LocationService';
import {useServices} from '@/services/ServicesContext';

/** A position with a larger error, as from a coarse-only permission, gets a warning. */
const MAX_PRECISE_ACCURACY_METERS = 100;

interface LocationResultBannerProps {
  result: LocationResult | undefined;
  /** True when the request rejected. */
  hasFailed: boolean;
}

export function LocationResultBanner({
  result,
  hasFailed,
}: LocationResultBannerProps) {
  const {externalLinks} = useServices();

  if (hasFailed || result?.status === 'timeout') {
    return (
      <Banner
        tone="warning"
        message="Couldn’t find your location. Try again, or enter coordinates."
      />
    );
  }
  if (result?.status === 'denied') {
    return (
      <Banner
        tone="warning"
        message="Location is off for Pinfolio."
        action={{
          label: 'Settings',
          onPress: () => externalLinks.openAppSettings(),
        }}
      />
    );
  }
  if (result?.status === 'servicesDisabled') {
    return (
      <Banner
        tone="warning"
        message="Turn on location services to use your location."
      />
    );
  }
  if (
    result?.status === 'found' &&
    result.accuracyMeters > MAX_PRECISE_ACCURACY_METERS
  ) {
    return (
      <Banner
        tone="warning"
        message="Your location is only approximate. Check the pin’s position."
      />
    );
  }
  return null;
}
