import type { SignOutReason } from '@/services/auth/SessionManager';
import { useSessionManager } from '@/store/contexts';
import { useRequest } from './useRequest';

export type { SignOutReason };

const SIGN_OUT_MESSAGES: Record<SignOutReason, string> = {
  expired: 'Your session has ended. Sign in again; your work is still on this phone.',
  removed: 'You were removed from the clinic, and its records were deleted from this phone.',
  deleted: 'Your account was deleted.',
  storageFailure:
    'Thrum couldn’t open your records on this phone. Check that it has free storage and the latest Thrum, then restart the app.',
};

interface SignIn {
  isSigningIn: boolean;
  notice: { tone: 'neutral' | 'danger'; message: string } | null;
  signIn(): Promise<void>;
}

export function useSignIn(signOutReason: SignOutReason | null): SignIn {
  const sessionManager = useSessionManager();
  const { isRunning, errorMessage, runRequest } = useRequest();

  function getNotice(): SignIn['notice'] {
    if (errorMessage !== null) return { tone: 'danger', message: errorMessage };
    if (signOutReason === null) return null;
    const tone = signOutReason === 'storageFailure' ? 'danger' : 'neutral';
    return { tone, message: SIGN_OUT_MESSAGES[signOutReason] };
  }

  return {
    isSigningIn: isRunning,
    notice: getNotice(),
    signIn: () => runRequest(() => sessionManager.signIn()),
  };
}
