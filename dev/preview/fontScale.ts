import { Dimensions } from 'react-native';

const DEFAULT_ROOT_FONT_SIZE = 16;

/**
 * react-native-web always reports a `fontScale` of 1. From the next resize on, this reports the
 * browser's text size, so that the layouts for large text can be seen and captured.
 */
export function observeFontScale(): void {
  // Added before any component's listener, and all listeners receive the same object.
  Dimensions.addEventListener('change', ({ window }) => {
    const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
    window.fontScale = rootFontSize / DEFAULT_ROOT_FONT_SIZE;
  });
}
