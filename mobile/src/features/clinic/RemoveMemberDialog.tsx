import type { ClinicMember } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { useRequest } from '@/features/session/useRequest';
import { useClinicRequests } from './useClinicRequests';

interface RemoveMemberDialogProps {
  member: ClinicMember;
  onClose: () => void;
}

export function RemoveMemberDialog({ member, onClose }: RemoveMemberDialogProps): ReactElement {
  const { removeMember } = useClinicRequests();
  const { isRunning, errorMessage, runRequest } = useRequest();

  return (
    <ConfirmDialog
      isDestructive
      icon="person-remove-outline"
      title={`Remove ${member.displayName}?`}
      message="They are signed out, and their phone deletes the clinic’s records, including anything it has not sent yet."
      confirmLabel="Remove"
      isLoading={isRunning}
      errorMessage={errorMessage}
      onConfirm={() => runRequest(() => removeMember(member.id).then(onClose))}
      onClose={onClose}
    />
  );
}
