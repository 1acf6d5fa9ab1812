import LocateOff from 'lucide-react-native/icons/locate-off';
import MapIcon from 'lucide-react-native/icons/map';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import {Banner} from '@/components/Banner';
import type {LabeledAction} from '@/components/LabeledAction';
import {MAP_FULL_MESSAGE} from '@/models/writeErrorMessage';
import {useServices} from '@/services/ServicesContext';

import type {MapNotice} from '../hooks/useMapNotice';

const BANNERS = {
  limit: {
    tone: 'warning',
    glyph: TriangleAlert,
    message: MAP_FULL_MESSAGE,
  },
  noMapsKey: {
    glyph: MapIcon,
    message:
      'This copy of Pinfolio has no Google Maps key, so your markers are shown as a list.',
  },
  offline: {
    glyph: WifiOff,
    message: 'The map needs connection. Your markers are still here.',
  },
  denied: {
    glyph: LocateOff,
    message: 'Location is off, so the map shows your markers instead.',
  },
  servicesDisabled: {
    glyph: LocateOff,
    message: 'Turn on location services to see where you are.',
  },
  distanceSortUnavailable: {
    glyph: LocateOff,
    message: 'Sorting by distance needs your location. Check that it’s on.',
  },
  locationUnavailableInList: {
    tone: 'warning',
    glyph: LocateOff,
    message: 'Couldn’t find your location. Paste a map link above.',
  },
  timeout: {
    tone: 'warning',
    glyph: LocateOff,
    message: 'Couldn’t find your location. Touch and hold the map instead.',
  },
} as const;

interface NoticeSectionProps {
  notice: MapNotice;
  isFloating: boolean;
  onDismiss: (() => void) | undefined;
  onShowList: () => void;
}

export function NoticeSection({
  notice,
  isFloating,
  onDismiss,
  onShowList,
}: NoticeSectionProps) {
  const {externalLinks} = useServices();

  const settingsAction = {
    label: 'Settings',
    onPress: () => externalLinks.openAppSettings(),
  };
  const actions: Partial<Record<MapNotice, LabeledAction>> = {
    denied: settingsAction,
    locationUnavailableInList: settingsAction,
    distanceSortUnavailable: settingsAction,
    offline: {label: 'Show list', onPress: onShowList},
  };

  return (
    <Banner
      {...BANNERS[notice]}
      action={actions[notice]}
      onDismiss={onDismiss}
      isFloating={isFloating}
      className="mx-3 mb-2"
    />
  );
}
