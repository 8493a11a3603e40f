import type { ClinicMember } from '@thrum/core/records';
import { api, createQueryFn } from '@/store/api';

export const { useListMembersQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listMembers: build.query<ClinicMember[], void>({
      queryFn: createQueryFn(({ repositories }) => repositories.members.listMembers()),
      providesTags: ['Members'],
      keepUnusedDataFor: Infinity,
    }),
  }),
});
