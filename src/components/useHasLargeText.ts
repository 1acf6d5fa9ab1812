import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** True when text is so large that a row of buttons must become a column. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
