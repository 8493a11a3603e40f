import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Returns the index of the interval of stepSec that contains the playhead, or null at the start.
 * The caller renders once per interval, not once per frame.
 */
export function usePlayheadStep(playheadSec: SharedValue<number>, stepSec: number): number | null {
  const [stepIndex, setStepIndex] = useState<number | null>(null);
  useAnimatedReaction(
    () => (playheadSec.get() > 0 ? Math.floor(playheadSec.get() / stepSec) : null),
    (currentIndex, previousIndex) => {
      if (currentIndex !== previousIndex) scheduleOnRN(setStepIndex, currentIndex);
    },
  );
  return stepIndex;
}
