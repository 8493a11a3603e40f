import { useServices } from '@/features/session/sessionContext';
import {
  useGetPreferencesQuery,
  useUpdatePreferencesMutation,
} from '@/features/settings/preferencesApi';
import type { StethoscopeState } from '@/services/stethoscope/Stethoscope';
import { useStethoscopeState } from './useStethoscopeState';

interface Connection {
  state: StethoscopeState;
  /** The input that the user last picked; null when there is none, undefined while loading. */
  lastInputId: string | null | undefined;
  /** Resolves to whether the input connected, and remembers it if so. */
  connectInput(inputId: string): Promise<boolean>;
  /** Tries lastInputId and no other input. */
  reconnectInput(): Promise<boolean>;
}

export function useConnection(): Connection {
  const { stethoscope } = useServices();
  const state = useStethoscopeState();
  const { data: preferences } = useGetPreferencesQuery();
  const [updatePreferences] = useUpdatePreferencesMutation();
  const lastInputId = state.inputId ?? preferences?.lastInputId;

  return {
    state,
    lastInputId,
    async connectInput(inputId) {
      const isConnected = await stethoscope.connect(inputId);
      if (isConnected) await updatePreferences({ lastInputId: inputId });
      return isConnected;
    },
    reconnectInput: async () => !!lastInputId && stethoscope.connect(lastInputId),
  };
}
