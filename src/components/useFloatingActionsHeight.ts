import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useHasLargeText} from './useHasLargeText';

const ROW_HEIGHT = 72;
const STACKED_HEIGHT = 152;

/** The height that floating buttons occupy at the bottom of a screen, with their margins and the safe area. */
export function useFloatingActionsHeight(): number {
  const insets = useSafeAreaInsets();
  return insets.bottom + (useHasLargeText() ? STACKED_HEIGHT : ROW_HEIGHT);
}
