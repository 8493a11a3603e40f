import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MAX_REGULAR_FONT_SCALE = 1.2;

/** Returns true when the system's text size leaves too little width for side-by-side content. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

const MIN_REGULAR_HEIGHT = 790;

/** Returns true on phones where a large illustration would push the controls out of view. */
export function useIsShortWindow(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
