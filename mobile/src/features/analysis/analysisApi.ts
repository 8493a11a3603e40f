import { useFocusEffect } from '@react-navigation/native';
import type { Take } from '@thrum/core/assessment';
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
 * For the screen that shows a take: while it is focused, a failed analysis keeps its Retry button.
 * Returns take as failed when its outcome could not be stored, as on a full disk. The stored
 * analysis is then still pending, and Retry sends it again.
 */
export function useDisplayedTake(take: Take): Take {
  const { analysisQueue } = useAccount();
  const { id, status, analysis } = take;
  useFocusEffect(useCallback(() => analysisQueue.holdRecording(id), [analysisQueue, id]));
  const error = useSyncExternalStore(analysisQueue.subscribe, () => analysisQueue.getSaveError(id));
  if (error === undefined || status !== 'pending' || analysis === null) return take;
  return {
    ...take,
    status: 'failed',
    analysis: { ...analysis, errorMessage: describeSaveError(error) },
  };
}
