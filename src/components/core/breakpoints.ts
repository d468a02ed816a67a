import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;
const NARROW_SCREEN_WIDTH = 375;

/** True when the system's text is so large that a row must give up its picture or stack. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

export function useIsScreenNarrow(): boolean {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}
