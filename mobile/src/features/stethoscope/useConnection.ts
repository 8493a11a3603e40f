import { useSyncExternalStore } from 'react';
import {
  useGetPreferencesQuery,
  useUpdatePreferencesMutation,
} from '@/features/settings/preferencesApi';
import type { StethoscopeState } from '@/services/stethoscope/Stethoscope';
import { useServices } from '@/store/contexts';

interface Connection {
  state: StethoscopeState;
  /**
   * The connected input, or else the last external one; null when there is none, undefined while
   * loading.
   */
  lastInputId: string | null | undefined;
  /** Resolves to whether the input connected, and remembers it if it is external. */
  connectInput(inputId: string): Promise<boolean>;
  /** Waits for a connection in progress, or else tries lastInputId and no other input. */
  reconnectInput(): Promise<boolean>;
}

function isBuiltInInput({ inputs }: StethoscopeState, inputId: string | null): boolean {
  return inputs.some(({ id, kind }) => id === inputId && kind === 'builtIn');
}

/** The built-in microphone connects only through connectInput, never through a reconnection. */
export function useConnection(): Connection {
  const { stethoscope } = useServices();
  const state = useStethoscopeState();
  const { data: preferences } = useGetPreferencesQuery();
  const [updatePreferences] = useUpdatePreferencesMutation();
  const canReuseInput = state.status === 'connected' || !isBuiltInInput(state, state.inputId);
  const lastInputId = (canReuseInput ? state.inputId : null) ?? preferences?.lastInputId;

  return {
    state,
    lastInputId,
    async connectInput(inputId) {
      const isConnected = await stethoscope.connectInput(inputId);
      if (isConnected && !isBuiltInInput(stethoscope.getState(), inputId)) {
        await updatePreferences({ lastInputId: inputId });
      }
      return isConnected;
    },
    async reconnectInput() {
      const inputId = stethoscope.getState().pendingInputId ?? lastInputId;
      return !!inputId && stethoscope.connectInput(inputId);
    },
  };
}

export function useStethoscopeState(): StethoscopeState {
  const { stethoscope } = useServices();
  return useSyncExternalStore(stethoscope.subscribe, stethoscope.getState);
}
