// Whether the system's font scale is so large that a row must give its whole width to the text.
import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
