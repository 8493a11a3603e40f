import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DRAG_ACTIVATION_DISTANCE } from '@/theme/motion';
import type { Playback } from '../usePlayback';

/**
 * Returns a drag that moves the playhead on the UI thread and seeks on release. getPositionSec
 * must be a worklet.
 */
export function useScrubGesture(
  { playheadSec, durationSec, suspendPlayback, seekToPosition }: Playback,
  getPositionSec: (event: { x: number; changeX: number }) => number,
): PanGesture {
  return usePanGesture({
    activeOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    onActivate: () => {
      scheduleOnRN(suspendPlayback);
    },
    onUpdate: (event) => {
      playheadSec.set(clamp(getPositionSec(event), 0, durationSec));
    },
    onDeactivate: () => {
      scheduleOnRN(seekToPosition, playheadSec.get());
    },
  });
}
