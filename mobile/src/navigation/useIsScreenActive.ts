import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The inactive state of iOS, under Control Center or a prompt, still delivers audio. */
function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Returns whether the screen has the focus and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useSyncExternalStore(subscribeToAppState, isInForeground) && isFocused;
}
