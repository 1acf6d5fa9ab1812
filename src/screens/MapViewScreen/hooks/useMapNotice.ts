import {useState} from 'react';

import {useIsOnline} from '@/hooks/useIsOnline';
import type {CoordinateInput} from '@/models/coordinateInput';
import {useServices} from '@/services/ServicesContext';

import type {LocationFailure, MapLocation} from './useMapLocation';

export type MapNotice =
  | 'limit'
  | 'noMapsKey'
  | 'offline'
  | 'distanceSortUnavailable'
  | 'locationUnavailableInList'
  | LocationFailure;

interface MapNoticeOptions {
  isFull: boolean;
  isListMode: boolean;
  location: MapLocation;
  coordinateInput: CoordinateInput;
}

interface MapNoticeState {
  notice: MapNotice | null;
  /** Undefined for a notice that lasts as long as its cause. */
  dismissNotice: (() => void) | undefined;
  restoreLimitNotice: () => void;
}

/** Selects the one banner that the screen shows. */
export function useMapNotice({
  isFull,
  isListMode,
  location,
  coordinateInput,
}: MapNoticeOptions): MapNoticeState {
  const {hasMapsKey} = useServices().configuration;
  const isOnline = useIsOnline();
  const [isLimitDismissed, setIsLimitDismissed] = useState(false);

  // A map that becomes full again must explain its disabled Add button again.
  if (!isFull && isLimitDismissed) {
    setIsLimitDismissed(false);
  }

  function getRequestFailureNotice(): MapNotice | null {
    if (location.latestPurpose === 'sortList') {
      return 'distanceSortUnavailable';
    }
    return isListMode ? 'locationUnavailableInList' : location.failure;
  }

  // In order of priority. The answer to a button press is never hidden by a standing notice.
  const candidates: {
    notice: MapNotice | null;
    applies: boolean;
    dismiss?: () => void;
  }[] = [
    {
      notice: getRequestFailureNotice(),
      applies: location.latestPurpose !== null && location.failure !== null,
      dismiss: location.dismissFailure,
    },
    {
      notice: 'limit',
      applies: isFull && !isLimitDismissed,
      dismiss: () => setIsLimitDismissed(true),
    },
    {notice: 'noMapsKey', applies: !hasMapsKey},
    {notice: 'offline', applies: !isOnline && !isListMode},
    {
      notice: location.failure,
      applies: !isListMode,
      dismiss: location.dismissFailure,
    },
  ];
  // The result of a pasted position takes the banner's slot. Only the limit affects it.
  const isSlotFree = coordinateInput.kind === 'notPosition';
  const shown = candidates.find(
    ({notice, applies}) =>
      notice !== null && applies && (isSlotFree || notice === 'limit'),
  );

  function restoreLimitNotice() {
    location.dismissFailure();
    setIsLimitDismissed(false);
  }

  return {
    notice: shown?.notice ?? null,
    dismissNotice: shown?.dismiss,
    restoreLimitNotice,
  };
}
