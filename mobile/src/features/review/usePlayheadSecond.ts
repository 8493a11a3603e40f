import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Returns the playhead in whole seconds, so that text renders once a second. */
export function usePlayheadSecond(playheadSec: SharedValue<number>): number {
  const [wholeSec, setWholeSec] = useState(0);
  useAnimatedReaction(
    () => Math.floor(playheadSec.get()),
    (current, previous) => {
      if (current !== (previous ?? 0)) scheduleOnRN(setWholeSec, current);
    },
  );
  return wholeSec;
}
