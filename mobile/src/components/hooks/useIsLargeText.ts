import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.2;

/** Returns true when the system's text size leaves too little width for side-by-side content. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
