import type { OpenInvite } from '@thrum/core/api';
import { getMemberName, ROLE_LABELS } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/atoms/IconButton';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { Section } from '@/components/molecules/Section';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { useRequest } from '@/features/session/useRequest';
import { formatDayAndMonth, formatTime } from '@/formatting/dates';
import { revokeInvite } from '@/services/clinic/clinicRequests';
import { useAccount, useMembers } from '@/store/contexts';
import { useListInvitesQuery } from './clinicApi';

/** Renders nothing while the clinic has no unused invite. */
export function OpenInvites(): ReactElement | null {
  const members = useMembers();
  const { data: invites = [], error, refetch } = useListInvitesQuery();
  const revocationDialog = useDialogControl<OpenInvite>();

  if (error) {
    const action = { label: 'Try again', onPress: refetch };
    return (
      <Notice title="Couldn’t load the invites" message={error.message ?? ''} action={action} />
    );
  }
  if (invites.length === 0) return null;

  return (
    <Section label="Unused invites">
      <ListCard>
        {invites.map((invite) => (
          <ListRow
            key={invite.id}
            size="input"
            icon="key-outline"
            title={`${ROLE_LABELS[invite.role]} invite`}
            subtitle={`From ${getMemberName(members, invite.createdBy)} · until ${formatDayAndMonth(invite.expiresAt)}, ${formatTime(invite.expiresAt)}`}
            trailing={
              <IconButton
                icon="close-circle-outline"
                label={`Revoke ${ROLE_LABELS[invite.role]} invite`}
                onPress={() => revocationDialog.open(invite)}
              />
            }
          />
        ))}
      </ListCard>
      {revocationDialog.isOpen && (
        <RevokeInviteDialog
          invite={revocationDialog.value}
          onClose={() => revocationDialog.close(refetch)}
        />
      )}
    </Section>
  );
}

interface RevokeInviteDialogProps {
  invite: OpenInvite;
  onClose: () => void;
}

function RevokeInviteDialog({ invite, onClose }: RevokeInviteDialogProps): ReactElement {
  const { http } = useAccount();
  const { isRunning, errorMessage, runRequest } = useRequest();

  return (
    <ConfirmDialog
      isDestructive
      icon="key-outline"
      title="Revoke this invite?"
      message="Its code stops working at once."
      confirmLabel="Revoke"
      isLoading={isRunning}
      errorMessage={errorMessage}
      onConfirm={() => runRequest(() => revokeInvite(http, invite.id).then(onClose))}
      onClose={onClose}
    />
  );
}
