import type { AudioSettings } from '@thrum/core/audio';
import { useEffect, useState } from 'react';
import { useStethoscopeState } from '@/features/stethoscope/useConnection';
import { useIsScreenActive } from '@/navigation/useIsScreenActive';
import { useServices } from '@/store/contexts';
import { Recorder } from './Recorder';

/** Returns a recorder that monitors while it is enabled, connected and on an active screen. */
export function useRecorder(settings: AudioSettings, isEnabled: boolean): Recorder {
  const { stethoscope } = useServices();
  const [recorder] = useState(() => new Recorder(stethoscope, settings));
  const isConnected = useStethoscopeState().status === 'connected';
  const shouldMonitor = useIsScreenActive() && isEnabled && isConnected;

  useEffect(() => recorder.setSettings(settings), [recorder, settings]);

  useEffect(() => {
    if (!shouldMonitor) return;
    recorder.startMonitoring();
    return () => recorder.stopMonitoring();
  }, [recorder, shouldMonitor]);

  return recorder;
}
