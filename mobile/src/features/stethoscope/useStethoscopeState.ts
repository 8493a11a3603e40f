import { useSyncExternalStore } from 'react';
import { useServices } from '@/features/session/sessionContext';
import type { StethoscopeState } from '@/services/stethoscope/Stethoscope';

export function useStethoscopeState(): StethoscopeState {
  const { stethoscope } = useServices();
  return useSyncExternalStore(stethoscope.subscribe, stethoscope.getState);
}
