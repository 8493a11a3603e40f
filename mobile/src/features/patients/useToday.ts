import { toCalendarDate } from '@thrum/core/assessment';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Polling also follows a change of the clock or time zone, which a timer for midnight would miss. */
const POLL_INTERVAL_MS = 30_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the local calendar date (YYYY-MM-DD), and renders again when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(new Date()));
}
