import type { Invite } from '@thrum/core/api';
import type { ClinicMember, Role } from '@thrum/core/records';
import { useMemo } from 'react';
import { createInvite, fetchMemberList, removeMember } from '@/services/auth/accountRequests';
import { useAccount } from '@/store/contexts';

interface ClinicRequests {
  /** Updates the cached member list. */
  refreshMembers(): Promise<ClinicMember[]>;
  removeMember(userId: string): Promise<unknown>;
  createInvite(role: Role): Promise<Invite>;
}

export function useClinicRequests(): ClinicRequests {
  const { http, repositories } = useAccount();

  return useMemo(() => {
    async function refreshMembers(): Promise<ClinicMember[]> {
      const { members } = await fetchMemberList(http);
      await repositories.members.replaceMembers(members);
      return members;
    }

    return {
      refreshMembers,
      removeMember: (userId) => removeMember(http, userId).then(refreshMembers),
      createInvite: (role) => createInvite(http, role),
    };
  }, [http, repositories]);
}
