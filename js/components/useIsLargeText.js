import {useWindowDimensions} from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;

/** Returns whether the system text size is one at which controls that share a line should stack. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
