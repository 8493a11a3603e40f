import { useDispatch } from 'react-redux';
import { useToast } from '@/components/molecules/Toast';
import {
  queueAnalysis,
  type QueuedRecording,
  type RecordingKey,
} from '@/services/analysis/analysisLifecycle';
import { describeSaveError } from '@/store/api';
import type { AppDispatch } from '@/store/createStore';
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

  async function storePendingAnalysis(recordingKey: RecordingKey): Promise<QueuedRecording | null> {
    try {
      return await dispatch((_dispatch, _getState, context) =>
        queueAnalysis(context, recordingKey),
      );
    } catch (error) {
      showToast(describeSaveError(error), 'danger');
      return null;
    }
  }

  function sendRequest(queuedRecording: QueuedRecording): Promise<void> {
    const { initiate, select } = analysisApi.endpoints.completeAnalysis;
    const fixedCacheKey = queuedRecording.recordingId;
    return dispatch(async (_dispatch, getState) => {
      const { isLoading } = select({ fixedCacheKey, requestId: undefined })(getState());
      if (!isLoading) await dispatch(initiate(queuedRecording, { fixedCacheKey }));
    });
  }

  return {
    async startAnalysis(recordingKey) {
      const queuedRecording = await storePendingAnalysis(recordingKey);
      if (queuedRecording) void sendRequest(queuedRecording);
      return queuedRecording !== null;
    },
    async analyzeInSequence(recordingKeys) {
      for (const recordingKey of recordingKeys) {
        const queuedRecording = await storePendingAnalysis(recordingKey);
        if (queuedRecording) await sendRequest(queuedRecording);
      }
    },
  };
}
