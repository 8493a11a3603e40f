import { canChangeMemberRole, canRemoveMember, canTransferCreatorRole } from '@thrum/core/clinic';
import type { ClinicMember } from '@thrum/core/records';
import type { AxiosInstance } from 'axios';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/atoms/Icon';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { useRequest } from '@/features/session/useRequest';
import { putMember, removeMember } from '@/services/clinic/clinicRequests';
import { useAccount } from '@/store/contexts';
import { useClinicRequests } from './useClinicRequests';

export interface MemberChange {
  /** Names the change in the member's sheet. */
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  sendRequest(http: AxiosInstance): Promise<void>;
}

/** Returns the changes that user may make to member. */
export function listMemberChanges(user: ClinicMember, member: ClinicMember): MemberChange[] {
  const { id, displayName } = member;
  const promotion: MemberChange = {
    label: 'Change to Veterinarian',
    icon: 'medkit-outline',
    title: `Make ${displayName} a veterinarian?`,
    message: 'They will be able to adjust and review results, and manage the clinic’s members.',
    confirmLabel: 'Change role',
    sendRequest: (http) => putMember(http, id, { role: 'vet' }),
  };
  const demotion: MemberChange = {
    label: 'Change to Staff',
    icon: 'people-outline',
    title: `Make ${displayName} a staff member?`,
    message:
      'They will no longer adjust or review results. Visits that they reviewed stay reviewed.',
    confirmLabel: 'Change role',
    sendRequest: (http) => putMember(http, id, { role: 'staff' }),
  };
  const transfer: MemberChange = {
    label: 'Make clinic creator',
    icon: 'star-outline',
    title: `Make ${displayName} the creator?`,
    message:
      'The creator manages the clinic and can’t be removed. Only they can hand this back to you.',
    confirmLabel: 'Hand over',
    sendRequest: (http) => putMember(http, id, { isClinicCreator: true }),
  };
  const removal: MemberChange = {
    label: 'Remove from clinic',
    icon: 'person-remove-outline',
    isDestructive: true,
    title: `Remove ${displayName}?`,
    message:
      'They are signed out, and their phone deletes the clinic’s records, including anything it has not sent yet.',
    confirmLabel: 'Remove',
    sendRequest: (http) => removeMember(http, id),
  };

  return [
    canChangeMemberRole(user, member) && (member.role === 'vet' ? demotion : promotion),
    canTransferCreatorRole(user, member) && transfer,
    canRemoveMember(user, member) && removal,
  ].filter((change) => change !== false);
}

interface MemberChangeDialogProps {
  change: MemberChange;
  onClose: () => void;
}

export function MemberChangeDialog({ change, onClose }: MemberChangeDialogProps): ReactElement {
  const { label, sendRequest, ...dialogProps } = change;
  const { http } = useAccount();
  const { refreshClinic } = useClinicRequests();
  const { isRunning, errorMessage, runRequest } = useRequest();

  async function applyChange(): Promise<void> {
    await sendRequest(http);
    await refreshClinic();
    onClose();
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={isRunning}
      errorMessage={errorMessage}
      onConfirm={() => runRequest(applyChange)}
      onClose={onClose}
    />
  );
}
