import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { useRequest } from '@/features/session/useRequest';
import { formatCount } from '@/formatting/text';
import { useAccount, useSessionManager } from '@/store/contexts';

interface SignOutDialogProps {
  onClose: () => void;
}

export function SignOutDialog({ onClose }: SignOutDialogProps): ReactElement {
  const sessionManager = useSessionManager();
  const { errorMessage, runRequest } = useRequest();
  const { unsentCount } = useAccount().sync.getStatus();

  return (
    <ConfirmDialog
      icon="log-out-outline"
      title="Sign out?"
      message={
        unsentCount > 0
          ? `${formatCount(unsentCount, 'unsent change')} will stay on this phone until you sign in again.`
          : 'Your records stay on this phone. Signing in again needs a connection.'
      }
      confirmLabel="Sign out"
      errorMessage={errorMessage}
      onConfirm={() => runRequest(() => sessionManager.signOut())}
      onClose={onClose}
    />
  );
}
