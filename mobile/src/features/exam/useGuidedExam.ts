import type { Recording, Site } from '@thrum/core/records';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { Vibration } from 'react-native';
import type { CaptureSettings } from '@/features/recording/useCaptureSettings';
import { useLiveInput, type LiveInput } from '@/features/recording/useLiveInput';
import { encodeAudio } from '@/features/recording/unsavedAudio';
import { useRemovalBlock } from '@/features/recording/useRecordingPhase';
import type { Account } from '@/services/auth/account';
import { logError } from '@/services/diagnostics/log';
import { waitForMs } from '@/services/waitForMs';
import { describeSaveError } from '@/store/api';
import { useAccount, useServices } from '@/store/contexts';
import { useHapticsSuspension } from '@/theme/haptics';
import { listSitesToRecord, type ExamRecords } from './ExamLoader';
import { GuidedExam, type ExamState, type ExamTake } from './GuidedExam';

/** The fixed length of a vibration on iOS. A haptic tap is too faint to notice from a table. */
const CUE_MS = 400;
/** More than one vibration on either platform, which tells it apart from the cue. */
const ALERT_PATTERN_MS = [0, CUE_MS, CUE_MS, CUE_MS];

export interface GuidedExamControls extends ExamState {
  exam: GuidedExam;
  input: LiveInput;
  lengthSec: number;
  /** The recording that this exam stored last at each site. */
  recordingIdBySite: Partial<Record<Site, string>>;
  saveErrorMessage: string;
}

async function playCue(): Promise<void> {
  Vibration.vibrate(CUE_MS);
  await waitForMs(CUE_MS);
}

/** Returns a function that stores takes in one visit, and starts the analysis of each. */
function createTakeWriter(
  { repositories, analysisQueue }: Account,
  { patient, visit }: ExamRecords,
  settings: Omit<CaptureSettings, 'site'>,
): (take: ExamTake, inputName: string) => Promise<Recording> {
  let visitId = visit?.id;
  return async ({ site, samples, isAnalyzable }, inputName) => {
    const audio = encodeAudio({ samples, settings: { ...settings, site }, inputName });
    const recording = await repositories.visits.saveRecording({
      patientId: patient.id,
      visitId,
      ...audio,
    });
    visitId = recording.visitId;
    // The visit offers Analyze for a recording whose analysis could not be queued.
    if (isAnalyzable) {
      await analysisQueue
        .startAnalysis(recording.id)
        .catch((error) => logError('queue analysis', error));
    }
    return recording;
  };
}

/**
 * Records settings.site, where the chestpiece may already be, then the sites that the visit lacks.
 * Calls onVisitSaved with the visit of each take.
 */
export function useGuidedExam(
  records: ExamRecords,
  settings: CaptureSettings,
  onVisitSaved: (visitId: string) => void,
): GuidedExamControls {
  const { stethoscope } = useServices();
  const account = useAccount();
  const input = useLiveInput(settings, true);
  const [recordingIdBySite, setRecordingIdBySite] = useState<Partial<Record<Site, string>>>({});
  const [saveErrorMessage, setSaveErrorMessage] = useState('');

  const { lengthSec } = settings;
  const [exam] = useState(() => {
    const storeTake = createTakeWriter(account, records, settings);

    async function saveTake(take: ExamTake): Promise<boolean> {
      try {
        const { id, visitId } = await storeTake(take, stethoscope.getState().deviceName);
        onVisitSaved(visitId);
        setRecordingIdBySite((recordingIds) => ({ ...recordingIds, [take.site]: id }));
        return true;
      } catch (error) {
        logError('save recording', error);
        setSaveErrorMessage(describeSaveError(error));
        return false;
      }
    }

    const sites = [...new Set([settings.site, ...listSitesToRecord(records)])];
    return new GuidedExam({ recorder: input.recorder, sites, lengthSec, saveTake, playCue });
  });
  const state = useSyncExternalStore(exam.subscribe, exam.getState);

  useEffect(() => exam.followInput(), [exam]);
  useEffect(() => {
    if (!input.needsConnection) return;
    void stethoscope.waitUntilInactive().then(() => Vibration.vibrate(ALERT_PATTERN_MS));
  }, [stethoscope, input.needsConnection]);
  useHapticsSuspension(true);
  useRemovalBlock(['recording', 'saving', 'saveFailed'].includes(state.phase));

  return { ...state, exam, input, lengthSec, recordingIdBySite, saveErrorMessage };
}
