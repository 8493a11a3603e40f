import { Easing, ReduceMotion, withTiming } from 'react-native-reanimated';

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
