import type { RecordingKey } from '@/services/database/Repositories';
import { useAccount } from '@/store/contexts';
import { useSaveErrorHandler } from '@/store/useMutationFeedback';

interface AnalysisActions {
  /**
   * Resolves true once the analysis is pending; its request continues after the caller unmounts.
   * Resolves false, after showing the error, when the recording could not be read.
   */
  startAnalysis(recordingKey: RecordingKey): Promise<boolean>;
  /** Runs one request at a time, so that uploads on a slow link do not share one timeout. */
  analyzeInSequence(recordingKeys: RecordingKey[]): Promise<void>;
}

export function useAnalysisActions(): AnalysisActions {
  const { analysisQueue } = useAccount();
  const handleSaveError = useSaveErrorHandler('queue analysis');

  return {
    async startAnalysis({ recordingId }) {
      try {
        await analysisQueue.startAnalysis(recordingId);
        return true;
      } catch (error) {
        handleSaveError(error);
        return false;
      }
    },
    async analyzeInSequence(recordingKeys) {
      for (const { recordingId } of recordingKeys) {
        await analysisQueue.analyzeRecording(recordingId).catch(handleSaveError);
      }
    },
  };
}
