import { useEffect, useSyncExternalStore } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { Session } from '@/services/auth/SessionManager';
import { useSessionManager } from './sessionContext';

/** Restores the stored session. A failure to read the token goes to the recovery screen. */
export function useSession(): Session {
  const sessionManager = useSessionManager();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    sessionManager.restoreSession().catch(showBoundary);
  }, [sessionManager, showBoundary]);

  return useSyncExternalStore(sessionManager.subscribe, sessionManager.getSession);
}
