import type { SecondOpinion } from '@thrum/core/api';
import { throwWithUserMessage } from '@/features/clinic/clinicApi';
import { fetchSecondOpinions } from '@/services/sharing/secondOpinionRequests';
import { api, createQueryFn } from '@/store/api';

/** The list is not kept, so that each opening shows the current one. */
export const { useListSecondOpinionsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listSecondOpinions: build.query<SecondOpinion[], void>({
      queryFn: createQueryFn(({ http }) => fetchSecondOpinions(http).catch(throwWithUserMessage)),
      keepUnusedDataFor: 0,
    }),
  }),
});
