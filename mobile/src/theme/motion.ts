import { Easing, ReduceMotion, withTiming } from 'react-native-reanimated';

/** Reanimated skips these animations when the system requests reduced motion. */
export const durationsMs = {
  press: 90,
  toggle: 160,
  entrance: 420,
  overlayOpen: 330,
  overlayClose: 210,
  skeletonPulse: 850,
};

/** In points. It is below a scroll view's touch slop, so that a horizontal drag activates first. */
export const DRAG_ACTIVATION_DISTANCE = 4;

export const PRESSED_SCALE = 0.96;
export const PRESSED_OPACITY = 0.55;
export const DISABLED_OPACITY = 0.4;

/** Vertical travel of an entrance, in points. */
export const ENTRANCE_OFFSET = 10;

/**
 * Returns a linear animation for a value that tracks audio time. It ignores the reduced motion
 * setting, because the movement is the information.
 */
export function animateClock(targetValue: number, durationSec: number): number {
  return withTiming(targetValue, {
    duration: 1000 * durationSec,
    easing: Easing.linear,
    reduceMotion: ReduceMotion.Never,
  });
}
