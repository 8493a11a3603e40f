import type { ClinicMember } from '@thrum/core/records';
import { useMemo } from 'react';
import { api, createQueryFn } from '@/store/api';
import { useUser } from '@/store/contexts';

const { useListMembersQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listMembers: build.query<ClinicMember[], void>({
      queryFn: createQueryFn(({ repositories }) => repositories.members.listMembers()),
      providesTags: ['Members'],
      keepUnusedDataFor: Infinity,
    }),
  }),
});

/** Returns the cached members, the signed-in user first, or undefined while they load. */
export function useMembers(): ClinicMember[] | undefined {
  const { id, displayName, role, isClinicCreator } = useUser();
  const { data: members, isLoading } = useListMembersQuery();

  return useMemo(() => {
    if (isLoading) return undefined;
    const colleagues = members?.filter((member) => member.id !== id) ?? [];
    return [{ id, displayName, role, isClinicCreator }, ...colleagues];
  }, [members, isLoading, id, displayName, role, isClinicCreator]);
}
