import {
  type SharedMarker,
  formatMarkerText,
} from '@/features/export/markerText';
import {useServices} from '@/services/ServicesContext';

import {useShowToast} from './useShowToast';

export function useShareMarker(): (marker: SharedMarker) => Promise<void> {
  const {share} = useServices();
  const showToast = useShowToast();

  return marker =>
    share
      .shareText(formatMarkerText(marker))
      .catch(() => showToast('Couldn’t share this marker'));
}
