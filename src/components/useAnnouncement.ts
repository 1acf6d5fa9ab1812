import {useContext, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import {IsCoveredContext} from './IsCoveredContext';

/** Speaks `message` through the screen reader whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const isCovered = useContext(IsCoveredContext);

  useEffect(() => {
    if (message && !isCovered) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isCovered]);
}
