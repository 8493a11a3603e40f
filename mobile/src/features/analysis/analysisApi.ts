import { completeAnalysis, type QueuedRecording } from '@/services/analysis/analysisLifecycle';
import type { FailedAnalysis } from '@/services/database/Repositories';
import { api, createQueryFn } from '@/store/api';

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
