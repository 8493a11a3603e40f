import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { encodeWav, extractWaveformPeaks, STORED_SAMPLE_RATE_HZ } from '@thrum/core/audio';
import { MAX_INPUT_NAME_LENGTH, type Recording } from '@thrum/core/records';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSaveRecordingMutation } from '@/features/visits/visitsApi';
import type { NewRecording } from '@/services/database/Repositories';
import { describeSaveError } from '@/store/api';
import { playHaptic, useHapticsSuspension } from '@/theme/haptics';
import type { Interruption } from './interruptions';
import type { Recorder } from './Recorder';
import type { CaptureSettings } from './useCaptureSettings';

/** Disables the swipe back of iOS and ignores Android's Back while isBlocked is true. */
function useRemovalBlock(isBlocked: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(isBlocked, () => {});
  useEffect(() => navigation.setOptions({ gestureEnabled: !isBlocked }), [navigation, isBlocked]);
}

export interface UnsavedAudio {
  /** Unprocessed, at STORED_SAMPLE_RATE_HZ. */
  samples: Float32Array;
  settings: CaptureSettings;
  inputName: string;
  interruption?: Interruption;
}

type RecordingPhase =
  | { name: 'ready'; wasCaptureEmpty?: boolean }
  | { name: 'capturing' }
  | { name: 'savingCapture' }
  | { name: 'saveFailed'; audio: UnsavedAudio; message: string };

export type SavedListener = (recording: Recording, interruption?: Interruption) => void;

interface RecordingPhaseControls {
  /** After a successful save it stays as it was, so the screen does not change while it leaves. */
  phase: RecordingPhase;
  isSaved: boolean;
  recordAudio(recorder: Recorder, settings: CaptureSettings, inputName: string): Promise<void>;
  /** Never rejects: after a failure, phase holds the audio. */
  saveAudio(audio: UnsavedAudio): Promise<void>;
  discardAudio(): void;
}

function encodeRecording(audio: UnsavedAudio): Pick<NewRecording, 'fields' | 'wavBytes'> {
  const { samples, inputName } = audio;
  const { site, gain, filterMode, noiseCancel } = audio.settings;
  return {
    wavBytes: encodeWav({ samples, sampleRateHz: STORED_SAMPLE_RATE_HZ }),
    fields: {
      site,
      gain,
      filterMode,
      noiseCancel,
      durationSec: samples.length / STORED_SAMPLE_RATE_HZ,
      sampleRate: STORED_SAMPLE_RATE_HZ,
      precordialThrill: 'none',
      inputName: inputName.slice(0, MAX_INPUT_NAME_LENGTH),
      ...extractWaveformPeaks(samples),
    },
  };
}

/** Takes audio from capture to storage, and calls onSaved once it is on disk. */
export function useRecordingPhase(
  target: Pick<NewRecording, 'patientId' | 'visitId'>,
  onSaved: SavedListener,
): RecordingPhaseControls {
  const [saveRecording] = useSaveRecordingMutation();
  const [phase, setPhase] = useState<RecordingPhase>({ name: 'ready' });
  const [saveResult, setSaveResult] = useState<{
    recording: Recording;
    interruption?: Interruption;
  }>();

  useHapticsSuspension(phase.name === 'capturing');
  useRemovalBlock(phase.name !== 'ready' && !saveResult);

  // These run as effects, after the haptics suspension and the removal block have ended.
  const notifySaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (!saveResult) return;
    playHaptic(saveResult.interruption ? 'error' : 'success');
    notifySaved(saveResult.recording, saveResult.interruption);
  }, [saveResult]);
  useEffect(() => {
    if (phase.name === 'saveFailed' || 'wasCaptureEmpty' in phase) playHaptic('error');
  }, [phase]);

  async function saveAudio(audio: UnsavedAudio): Promise<void> {
    const { data: recording, error } = await saveRecording({
      ...target,
      ...encodeRecording(audio),
    });
    if (recording) setSaveResult({ recording, interruption: audio.interruption });
    else setPhase({ name: 'saveFailed', audio, message: describeSaveError(error) });
  }

  return {
    phase,
    isSaved: saveResult !== undefined,
    async recordAudio(recorder, settings, inputName) {
      setPhase({ name: 'capturing' });
      const capture = await recorder.captureAudio(settings.lengthSec);
      if (capture.samples.length === 0) return setPhase({ name: 'ready', wasCaptureEmpty: true });
      setPhase({ name: 'savingCapture' });
      await saveAudio({ ...capture, settings, inputName });
    },
    saveAudio,
    discardAudio: () => setPhase({ name: 'ready' }),
  };
}
