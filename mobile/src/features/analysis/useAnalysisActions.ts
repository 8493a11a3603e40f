import { useDispatch } from 'react-redux';
import { useToast } from '@/components/hooks/useToast';
import { queueAnalysis, type RecordingKey } from '@/services/analysis/analysisLifecycle';
import type { AppDispatch } from '@/store/createStore';
import { describeSaveError } from '@/store/describeSaveError';
import { analysisApi } from './analysisApi';

interface AnalysisActions {
  /**
   * Resolves true once the analysis is stored as pending; its request continues after the caller
   * unmounts. Resolves false, after showing the error, when it could not be stored.
   */
  startAnalysis(recordingKey: RecordingKey): Promise<boolean>;
  /** Runs one request at a time, so that uploads on a slow link do not share one timeout. */
  analyzeInSequence(recordingKeys: RecordingKey[]): Promise<void>;
}

export function useAnalysisActions(): AnalysisActions {
  const dispatch = useDispatch<AppDispatch>();
  const showToast = useToast();

  async function storePendingAnalysis(recordingKey: RecordingKey): Promise<boolean> {
    try {
      await dispatch((_dispatch, _getState, context) => queueAnalysis(context, recordingKey));
      return true;
    } catch (error) {
      showToast(describeSaveError(error), 'danger');
      return false;
    }
  }

  function sendRequest(recordingKey: RecordingKey): Promise<void> {
    const { initiate, select } = analysisApi.endpoints.completeAnalysis;
    const fixedCacheKey = recordingKey.recordingId;
    return dispatch(async (_dispatch, getState) => {
      const { isLoading } = select({ fixedCacheKey, requestId: undefined })(getState());
      if (!isLoading) await dispatch(initiate(recordingKey, { fixedCacheKey }));
    });
  }

  return {
    async startAnalysis(recordingKey) {
      const isStored = await storePendingAnalysis(recordingKey);
      if (isStored) void sendRequest(recordingKey);
      return isStored;
    },
    async analyzeInSequence(recordingKeys) {
      for (const recordingKey of recordingKeys) {
        if (await storePendingAnalysis(recordingKey)) await sendRequest(recordingKey);
      }
    },
  };
}
