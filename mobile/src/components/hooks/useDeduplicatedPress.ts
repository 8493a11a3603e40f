import { createContext, use, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** The two taps of a double tap are at most this far apart, in time and in points. */
const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;

interface Tap {
  x: number;
  y: number;
  timeMs: number;
}

/** Receives the error of each press action that rejects, so that none fails silently. */
export const PressErrorContext = createContext((error: unknown): void => {
  throw error;
});

/** Shared by all controls, because the two taps of a double tap can reach different ones. */
let previousTap: Tap | null = null;

/** Returns null for a press with no coordinates, as from a key or TalkBack. */
function getTap({ nativeEvent }: Partial<GestureResponderEvent>): Tap | null {
  if (nativeEvent?.pageX === undefined) return null;
  return { x: nativeEvent.pageX, y: nativeEvent.pageY, timeMs: performance.now() };
}

function isDoubleTap(firstTap: Tap | null, secondTap: Tap | null): boolean {
  if (firstTap === null || secondTap === null) return false;
  return (
    secondTap.timeMs - firstTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(secondTap.x - firstTap.x, secondTap.y - firstTap.y) < DOUBLE_TAP_DISTANCE
  );
}

/**
 * Returns a press handler that does not repeat action while the promise that it returned is pending.
 * With ignoresDoubleTap, it also drops the second tap of a double tap, which a control receives when
 * the first tap makes it appear under the finger.
 */
export function useDeduplicatedPress(
  action: () => unknown,
  ignoresDoubleTap: boolean,
): (event: GestureResponderEvent) => void {
  const isRunningRef = useRef(false);
  const handleError = use(PressErrorContext);

  return (event) => {
    const tap = getTap(event);
    if (isRunningRef.current || (ignoresDoubleTap && isDoubleTap(previousTap, tap))) return;
    previousTap = tap;

    const result = action();
    if (result instanceof Promise) {
      isRunningRef.current = true;
      void result.catch(handleError).finally(() => {
        isRunningRef.current = false;
      });
    }
  };
}
