import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { OverlayHost } from '@/components/templates/OverlayHost';
import { StatusLineContext } from '@/components/templates/StatusLineContext';
import { AccountProvider } from '@/features/session/AccountProvider';
import { useSession } from '@/features/session/useSession';
import { SyncStatusLine } from '@/features/sync/SyncStatusLine';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { SignInScreen } from '@/screens/SignInScreen';

const STATUS_LINE = <SyncStatusLine />;

interface SessionGateProps {
  children: ReactElement;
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
      return <OnboardingScreen />;
    case 'active':
      return (
        <AccountProvider key={session.user.clinicId} user={session.user} account={session.account}>
          <StatusLineContext value={STATUS_LINE}>
            <OverlayHost>{children}</OverlayHost>
          </StatusLineContext>
        </AccountProvider>
      );
  }
}
