import type { ClinicMember } from '@thrum/core/records';
import { useMemo } from 'react';
import { useClinic } from '@/store/contexts';

/** Returns the current and the former members: everyone whose id a record can hold. */
export function useMembers(): ClinicMember[] {
  const { members, formerMembers } = useClinic();
  return useMemo(() => [...members, ...formerMembers], [members, formerMembers]);
}
