import type { RecordingState } from '@thrum/core/clinical';
import { describeSaveError } from '@/store/describeSaveError';
import { analysisApi } from '../analysisApi';

/**
 * Returns state as failed when the outcome of its request could not be stored, as on a full disk.
 * The stored analysis is then still pending, and Retry sends it again.
 */
export function useUnsavedFailure(state: RecordingState): RecordingState {
  const [, { error }] = analysisApi.useCompleteAnalysisMutation({
    fixedCacheKey: state.recording.id,
  });
  if (error === undefined || state.analysis?.status !== 'pending') return state;
  const analysis = { ...state.analysis, errorMessage: describeSaveError(error) };
  return { ...state, status: 'failed', analysis };
}
