import {Banner} from '@/components/Banner';
import {APPROXIMATE_FIX_MESSAGE, isApproximateFix} from '@/models/locationFix';
import type {LocationResult} from '@/services/LocationService';
import {useServices} from '@/services/ServicesContext';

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
  if (result?.status === 'found' && isApproximateFix(result.accuracyMeters)) {
    return <Banner tone="warning" message={APPROXIMATE_FIX_MESSAGE} />;
  }
  return null;
}
