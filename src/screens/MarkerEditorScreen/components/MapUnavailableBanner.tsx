import WifiOff from 'lucide-react-native/icons/wifi-off';

import {Banner} from '@/components/Banner';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useServices} from '@/services/ServicesContext';

interface MapUnavailableBannerProps {
  isFloating?: boolean;
}

/** Explains why a grid replaces the map. Renders nothing while the map is available. */
export function MapUnavailableBanner({isFloating}: MapUnavailableBannerProps) {
  const {configuration} = useServices();
  const isOnline = useIsOnline();

  if (!configuration.hasMapsKey) {
    return (
      <Banner
        isFloating={isFloating}
        message="This copy of Pinfolio has no Google Maps key. You can still enter coordinates."
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        isFloating={isFloating}
        glyph={WifiOff}
        message="The map needs connection. You can still enter coordinates."
      />
    );
  }
  return null;
}
