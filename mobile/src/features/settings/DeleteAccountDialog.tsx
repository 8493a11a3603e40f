import type { ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { useClinicRequests } from '@/features/clinic/useClinicRequests';
import { useRequest } from '@/features/session/useRequest';
import { useAccount, useSessionManager, useUser } from '@/store/contexts';

interface DeleteAccountDialogProps {
  isLastMember: boolean;
  /** Absent when the user may not export. */
  onExport?: () => void;
  onClose: () => void;
}

export function DeleteAccountDialog({
  isLastMember,
  onExport,
  onClose,
}: DeleteAccountDialogProps): ReactElement {
  const { clinicName } = useUser();
  const { sync } = useAccount();
  const sessionManager = useSessionManager();
  const { refreshClinic } = useClinicRequests();
  const { isRunning, errorMessage, runRequest } = useRequest();

  async function deleteAccount(): Promise<void> {
    const members = await refreshClinic();
    // The cached list was stale: the dialog now states the other outcome and asks again.
    if ((members.length === 1) !== isLastMember) return;

    if (!isLastMember) await sync.sendPendingChanges();
    await sessionManager.deleteAccount();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={isLastMember ? 'Delete your account and clinic?' : 'Delete your account?'}
      message={
        isLastMember
          ? `You are the only member of ${clinicName}. Every patient, visit, recording and report is permanently removed from this phone and the server.`
          : `Your account and its data on this phone are permanently removed. The records of ${clinicName} stay with its other members, and your name stays on your work.`
      }
      confirmLabel="Delete"
      isLoading={isRunning}
      errorMessage={errorMessage}
      onConfirm={() => runRequest(deleteAccount)}
      onClose={onClose}
    >
      {onExport && (
        <Button
          label="Export the records first"
          variant="secondary"
          icon="download-outline"
          onPress={onExport}
        />
      )}
    </ConfirmDialog>
  );
}
