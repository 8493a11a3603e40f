import type { AudioSettings } from '@thrum/core/audio';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useAutoReconnect } from '@/features/stethoscope/useAutoReconnect';
import { useStethoscopeState } from '@/features/stethoscope/useConnection';
import { useInputPermissions } from '@/features/stethoscope/useInputPermissions';
import { useIsScreenActive } from '@/navigation/useIsScreenActive';
import { useServices } from '@/store/contexts';
import { Recorder, type RecorderState } from './Recorder';

export interface LiveInput {
  recorder: Recorder;
  inputName: string;
  isMicrophoneDenied: boolean;
  /** True when no stream will start until the user connects an input. */
  needsConnection: boolean;
}

/** Renders the caller again only when this field changes. */
export function useRecorderField<TField extends keyof RecorderState>(
  recorder: Recorder,
  field: TField,
): RecorderState[TField] {
  return useSyncExternalStore(recorder.subscribe, () => recorder.getState()[field]);
}

/** Asks for access, reconnects the last input, and monitors it while enabled on an active screen. */
export function useLiveInput(settings: AudioSettings, isEnabled: boolean): LiveInput {
  const { stethoscope } = useServices();
  const [recorder] = useState(() => new Recorder(stethoscope, settings));
  const { status, deviceName } = useStethoscopeState();
  const { microphone } = useInputPermissions();
  const needsInput = isEnabled && microphone === 'granted';
  const hasAttemptedConnection = useAutoReconnect(needsInput);
  const shouldMonitor = useIsScreenActive() && needsInput && status === 'connected';
  const hasStreamEnded = useRecorderField(recorder, 'streamEndReason') !== null;

  useEffect(() => recorder.setSettings(settings), [recorder, settings]);

  useEffect(() => {
    if (!shouldMonitor) return;
    recorder.startMonitoring();
    return () => recorder.stopMonitoring();
  }, [recorder, shouldMonitor]);

  return {
    recorder,
    inputName: deviceName,
    isMicrophoneDenied: microphone === 'denied',
    needsConnection: hasAttemptedConnection && (status !== 'connected' || hasStreamEnded),
  };
}
