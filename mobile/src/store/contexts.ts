import type { ResolvedSettings } from '@thrum/core/clinic';
import type { ClinicMember, User } from '@thrum/core/records';
import { createContext, useMemo } from 'react';
import { useRequiredContext } from '@/components/hooks/useRequiredContext';
import type { Account } from '@/services/auth/account';
import type { SessionManager } from '@/services/auth/SessionManager';
import type { ClinicState } from '@/services/clinic/ClinicStore';
import type { Services } from '@/services/Services';

export const ServicesContext = createContext<Services | null>(null);
export const SessionManagerContext = createContext<SessionManager | null>(null);
export const AccountContext = createContext<Account | null>(null);
export const ClinicContext = createContext<ClinicState | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useClinic(): ClinicState {
  return useRequiredContext(ClinicContext, 'ClinicContext');
}

export function useUser(): User {
  return useClinic().user;
}

/** Returns the current and the former members: everyone whose id a record can hold. */
export function useMembers(): ClinicMember[] {
  const { members, formerMembers } = useClinic();
  return useMemo(() => [...members, ...formerMembers], [members, formerMembers]);
}

export function useClinicSettings(): ResolvedSettings {
  return useClinic().settings;
}
