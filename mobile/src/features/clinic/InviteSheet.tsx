import type { Invite } from '@thrum/core/api';
import { ROLE_LABELS } from '@thrum/core/clinical';
import type { Role } from '@thrum/core/records';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { ButtonRow } from '@/components/molecules/ButtonRow';
import { Notice } from '@/components/molecules/Notice';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { RoleSelector } from '@/components/organisms/RoleSelector';
import { useRequest } from '@/features/session/useRequest';
import { formatDate } from '@/formatting/dates';
import { createInvite } from '@/services/clinic/clinicRequests';
import { useAccount, useServices, useUser } from '@/store/contexts';
import { CodePanel } from './CodePanel';

interface InviteSheetProps {
  onCreated: () => void;
  onClose: () => void;
}

export function InviteSheet({ onCreated, onClose }: InviteSheetProps): ReactElement {
  const { http } = useAccount();
  const { shareSheet } = useServices();
  const { clinicName } = useUser();
  const { isRunning, errorMessage, runRequest } = useRequest();
  const [role, setRole] = useState<Role>('staff');
  const [invite, setInvite] = useState<Invite | null>(null);

  async function requestInvite(): Promise<void> {
    setInvite(await createInvite(http, role));
    onCreated();
  }

  function shareInvite({ code, expiresAt }: Invite): Promise<void> {
    return shareSheet.shareText(
      `Join ${clinicName} on Thrum. Open the app, create an account and enter the invite code ${code}. It works once, until ${formatDate(expiresAt)}.`,
    );
  }

  const footer = invite ? (
    <ButtonRow>
      <Button label="Done" variant="secondary" ignoresDoubleTap onPress={onClose} />
      <Button
        label="Share"
        icon="share-outline"
        size="medium"
        ignoresDoubleTap
        onPress={() => runRequest(() => shareInvite(invite))}
      />
    </ButtonRow>
  ) : (
    <Button
      label="Create invite code"
      isLoading={isRunning}
      onPress={() => runRequest(requestInvite)}
    />
  );

  return (
    <BottomSheet
      title="Invite a colleague"
      subtitle="They will see every patient of the clinic."
      footer={footer}
      onClose={onClose}
    >
      {invite ? (
        <>
          <CodePanel
            code={invite.code}
            caption={`${ROLE_LABELS[invite.role]} · works once · expires ${formatDate(invite.expiresAt)}`}
          />
          <Text color="textSecondary">
            Your colleague creates an account and enters this code. It is shown only now.
          </Text>
        </>
      ) : (
        <RoleSelector label="Their role" value={role} onChange={setRole} />
      )}
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
    </BottomSheet>
  );
}
