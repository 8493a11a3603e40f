import { useDispatch } from 'react-redux';
import { useToast } from '@/components/molecules/Toast';
import type { RecordingKey } from '@/services/database/Repositories';
import { describeSaveError } from '@/store/api';
import { useAccount } from '@/store/contexts';
import { waitForVisitQueries, type AppDispatch } from '@/store/createStore';

interface AnalysisActions {
  /**
   * Resolves true once the visit's queries show the analysis as pending; its request continues
   * after the caller unmounts. Resolves false, after showing the error, when it could not be stored.
   */
  startAnalysis(recordingKey: RecordingKey): Promise<boolean>;
  /** Runs one request at a time, so that uploads on a slow link do not share one timeout. */
  analyzeInSequence(recordingKeys: RecordingKey[]): Promise<void>;
}

export function useAnalysisActions(): AnalysisActions {
  const { analysisQueue } = useAccount();
  const dispatch = useDispatch<AppDispatch>();
  const showToast = useToast();

  function showError(error: unknown): void {
    showToast(describeSaveError(error), 'danger');
  }

  return {
    async startAnalysis({ visitId, recordingId }) {
      try {
        await analysisQueue.startAnalysis(recordingId);
      } catch (error) {
        showError(error);
        return false;
      }
      await dispatch(waitForVisitQueries(visitId));
      return true;
    },
    async analyzeInSequence(recordingKeys) {
      for (const { recordingId } of recordingKeys) {
        await analysisQueue.analyzeRecording(recordingId).catch(showError);
      }
    },
  };
}
