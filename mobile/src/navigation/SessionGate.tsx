import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { OverlayHost } from '@/components/templates/OverlayHost';
import { StatusLineContext } from '@/components/templates/Screen';
import { AccountProvider } from '@/features/session/AccountProvider';
import { describeRequestError } from '@/features/session/useRequest';
import { SyncStatusLine } from '@/features/sync/SyncStatusLine';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import type { Session } from '@/services/auth/SessionManager';
import { logError } from '@/services/diagnostics/log';
import { useSessionManager } from '@/store/contexts';

const STATUS_LINE = <SyncStatusLine />;

interface SessionGateProps {
  children: ReactElement;
}

function reportPressError(error: unknown): string {
  logError('handle press', error);
  return describeRequestError(error);
}

/** Renders its children only for a signed-in user who has completed onboarding. */
export function SessionGate({ children }: SessionGateProps): ReactElement | null {
  const session = useSession();
  const isLoading = session.status === 'loading';

  useEffect(() => {
    // The cleanup also runs when the error boundary replaces this component.
    return isLoading ? SplashScreen.hide : undefined;
  }, [isLoading]);

  switch (session.status) {
    case 'loading':
      return null;
    case 'signedOut':
      return <SignInScreen signOutReason={session.reason} />;
    case 'onboarding':
      return <OnboardingScreen formerClinic={session.formerClinic} />;
    case 'active':
      return (
        <AccountProvider key={session.clinicId} account={session.account}>
          <StatusLineContext value={STATUS_LINE}>
            <OverlayHost onPressError={reportPressError}>{children}</OverlayHost>
          </StatusLineContext>
        </AccountProvider>
      );
  }
}

/** Restores the session, and refreshes it in the foreground. A failure to read the token goes to the recovery screen. */
function useSession(): Session {
  const sessionManager = useSessionManager();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    sessionManager.restoreSession().then(() => sessionManager.refreshSession(), showBoundary);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void sessionManager.refreshSession();
    });
    return () => subscription.remove();
  }, [sessionManager, showBoundary]);

  return useSyncExternalStore(sessionManager.subscribe, sessionManager.getSession);
}
