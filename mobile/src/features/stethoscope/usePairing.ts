import { useEffect, useState } from 'react';
import { useIsScreenActive } from '@/navigation/useIsScreenActive';
import type { StethoscopeInput, StethoscopeState } from '@/services/stethoscope/Stethoscope';
import { useServices } from '@/store/contexts';
import { playHaptic } from '@/theme/haptics';
import { useAutoReconnect } from './useAutoReconnect';
import { useConnection } from './useConnection';
import { useInputPermissions } from './useInputPermissions';

interface Pairing {
  state: StethoscopeState;
  isMicrophoneDenied: boolean;
  isBluetoothDenied: boolean;
  /** True when a finished search listed no input but the phone's microphone. */
  isNothingFound: boolean;
  connectingInput: StethoscopeInput | null;
  failedInput: StethoscopeInput | null;
  selectInput(input: StethoscopeInput): Promise<void>;
  searchInputs(): Promise<void>;
}

export function usePairing(): Pairing {
  const { stethoscope } = useServices();
  const { state, connectInput } = useConnection();
  const { microphone, bluetooth } = useInputPermissions();
  const shouldSearch = useIsScreenActive() && microphone === 'granted';
  const [hasSearched, setHasSearched] = useState(false);
  const [connectingInput, setConnectingInput] = useState<StethoscopeInput | null>(null);
  const [failedInput, setFailedInput] = useState<StethoscopeInput | null>(null);

  useAutoReconnect(microphone === 'granted');

  useEffect(() => {
    if (shouldSearch) void stethoscope.searchInputs().then(() => setHasSearched(true));
  }, [stethoscope, shouldSearch]);

  async function selectInput(input: StethoscopeInput): Promise<void> {
    if (connectingInput) return;
    setFailedInput(null);
    setConnectingInput(input);
    const isConnected = await connectInput(input.id);
    setConnectingInput(null);
    if (!isConnected) setFailedInput(input);
    playHaptic(isConnected ? 'success' : 'error');
  }

  return {
    state,
    isMicrophoneDenied: microphone === 'denied',
    isBluetoothDenied: bluetooth === 'denied',
    isNothingFound: hasSearched && state.inputs.every(({ kind }) => kind === 'builtIn'),
    connectingInput,
    failedInput,
    selectInput,
    searchInputs: () => stethoscope.searchInputs(),
  };
}
