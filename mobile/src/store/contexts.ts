import type { ResolvedSettings } from '@thrum/core/clinic';
import type { User } from '@thrum/core/records';
import { createContext } from 'react';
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

export function useClinicSettings(): ResolvedSettings {
  return useClinic().settings;
}
