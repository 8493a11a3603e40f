import type { RecordingState } from '@thrum/core/clinical';
import { completeAnalysis, type QueuedRecording } from '@/services/analysis/analysisLifecycle';
import type { FailedAnalysis } from '@/services/database/Repositories';
import { api, createQueryFn, describeSaveError } from '@/store/api';

export const analysisApi = api.injectEndpoints({
  endpoints: (build) => ({
    listFailedAnalyses: build.query<FailedAnalysis[], void>({
      queryFn: createQueryFn(({ repositories }) => repositories.visits.listFailedAnalyses()),
      providesTags: ['VisitList'],
    }),
    /** Its fixedCacheKey is the recording id, so every screen sees the request's state. */
    completeAnalysis: build.mutation<null, QueuedRecording>({
      queryFn: createQueryFn(async (context, queuedRecording) => {
        await completeAnalysis(context, queuedRecording);
        return null;
      }),
    }),
  }),
});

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
