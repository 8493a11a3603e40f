import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { Recording } from '@thrum/core/records';
import { useEffect, useEffectEvent, useState } from 'react';
import type { CapturedAudio } from '@/services/database/Repositories';
import { logError } from '@/services/diagnostics/log';
import { describeSaveError } from '@/store/api';
import { useServices } from '@/store/contexts';
import { playHaptic, useHapticsSuspension, type HapticKind } from '@/theme/haptics';
import type { Interruption } from './interruptions';
import { encodeAudio, type UnsavedAudio } from './unsavedAudio';
import type { CaptureSettings } from './useCaptureSettings';
import type { LiveInput } from './useLiveInput';

type RecordingPhase =
  | { name: 'ready'; wasCaptureEmpty?: boolean }
  | { name: 'capturing' }
  | { name: 'savingCapture' }
  | { name: 'saveFailed'; audio: UnsavedAudio; message: string };

interface SaveResult {
  recording: Recording;
  interruption?: Interruption;
}

export interface RecordingPhaseControls {
  /** After a successful save it stays as it was, so the screen does not change while it leaves. */
  phase: RecordingPhase;
  needsInput: boolean;
  recordAudio(input: LiveInput, settings: CaptureSettings): Promise<void>;
  /** Never rejects: after a failure, phase holds the audio. */
  saveAudio(audio: UnsavedAudio): Promise<void>;
  discardAudio(): void;
}

/** Disables the swipe back of iOS and ignores Android's Back while isBlocked is true. */
export function useRemovalBlock(isBlocked: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(isBlocked, () => {});
  useEffect(() => navigation.setOptions({ gestureEnabled: !isBlocked }), [navigation, isBlocked]);
}

/** Takes audio from capture to storeAudio, and calls onSaved once that has resolved. */
export function useRecordingPhase(
  storeAudio: (audio: CapturedAudio) => Promise<Recording>,
  onSaved: (recording: Recording, interruption?: Interruption) => unknown,
): RecordingPhaseControls {
  const { stethoscope } = useServices();
  const [phase, setPhase] = useState<RecordingPhase>({ name: 'ready' });
  const [saveResult, setSaveResult] = useState<SaveResult>();

  useHapticsSuspension(phase.name === 'capturing');
  useRemovalBlock(phase.name !== 'ready' && !saveResult);

  // These run as effects, after the haptics suspension and the removal block have ended.
  const notifySaved = useEffectEvent(onSaved);
  const playOutcome = useEffectEvent((kind: HapticKind) => {
    void stethoscope.waitUntilInactive().then(() => playHaptic(kind));
  });
  useEffect(() => {
    if (!saveResult) return;
    playOutcome(saveResult.interruption ? 'error' : 'success');
    notifySaved(saveResult.recording, saveResult.interruption);
  }, [saveResult]);
  useEffect(() => {
    if (phase.name === 'saveFailed') playOutcome('error');
  }, [phase]);

  async function saveAudio(audio: UnsavedAudio): Promise<void> {
    try {
      const recording = await storeAudio(encodeAudio(audio));
      setSaveResult({ recording, interruption: audio.interruption });
    } catch (error) {
      logError('save recording', error);
      setPhase({ name: 'saveFailed', audio, message: describeSaveError(error) });
    }
  }

  return {
    phase,
    needsInput: !saveResult && (phase.name === 'ready' || phase.name === 'capturing'),
    async recordAudio({ recorder, inputName }, settings) {
      setPhase({ name: 'capturing' });
      const capture = await recorder.captureAudio(settings.lengthSec);
      if (capture.samples.length > 0) {
        setPhase({ name: 'savingCapture' });
        return saveAudio({ ...capture, settings, inputName });
      }
      setPhase({ name: 'ready', wasCaptureEmpty: true });
    },
    saveAudio,
    discardAudio: () => setPhase({ name: 'ready' }),
  };
}
