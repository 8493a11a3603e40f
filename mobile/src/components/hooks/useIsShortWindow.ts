import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 790;

/** Returns true on phones where a large illustration would push the controls out of view. */
export function useIsShortWindow(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
