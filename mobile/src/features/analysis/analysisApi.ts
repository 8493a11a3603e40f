import type { RecordingState } from '@thrum/core/clinical';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { api, createQueryFn, describeSaveError } from '@/store/api';
import { useAccount } from '@/store/contexts';

export const { useListFailedRecordingIdsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listFailedRecordingIds: build.query<string[], void>({
      queryFn: createQueryFn(({ repositories }) => repositories.analyses.listFailedRecordingIds()),
      providesTags: ['VisitList', 'UnassignedRecordings'],
    }),
  }),
});

/**
 * For the screen that shows a recording's analysis: while it is focused, a failure keeps its Retry
 * button. Returns the text for users when the outcome could not be stored, or null. The stored
 * analysis is then still pending, and Retry sends it again.
 */
export function useDisplayedAnalysis(recordingId: string): string | null {
  const { analysisQueue } = useAccount();
  useFocusEffect(
    useCallback(() => analysisQueue.holdRecording(recordingId), [analysisQueue, recordingId]),
  );
  const error = useSyncExternalStore(analysisQueue.subscribe, () =>
    analysisQueue.getSaveError(recordingId),
  );
  return error === undefined ? null : describeSaveError(error);
}

/** Returns state as failed when the outcome of its request could not be stored. */
export function useUnsavedFailure(state: RecordingState): RecordingState {
  const errorMessage = useDisplayedAnalysis(state.recording.id);
  if (errorMessage === null || state.analysis?.status !== 'pending') return state;
  return { ...state, status: 'failed', analysis: { ...state.analysis, errorMessage } };
}
