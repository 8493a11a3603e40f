import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';

export type HapticKind = 'selection' | 'light' | 'success' | 'error';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

let suspensionCount = 0;

export function playHaptic(kind: HapticKind): void {
  if (suspensionCount === 0) void HAPTIC_PLAYERS[kind]();
}

/** Disables haptics app-wide while isSuspended is true, since vibration enters a recording. */
export function useHapticsSuspension(isSuspended: boolean): void {
  useEffect(() => {
    if (!isSuspended) return;
    suspensionCount += 1;
    return () => {
      suspensionCount -= 1;
    };
  }, [isSuspended]);
}
