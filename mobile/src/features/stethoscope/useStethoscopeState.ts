import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '@/features/session/sessionContext';
import type { StethoscopeState } from '@/services/stethoscope/Stethoscope';

export function useStethoscopeState(): StethoscopeState {
  const { stethoscope } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => stethoscope.subscribe(listener),
    [stethoscope],
  );
  return useSyncExternalStore(subscribe, () => stethoscope.getState());
}
