import { canManageClinic } from '@thrum/core/clinic';
import { ROLE_LABELS } from '@thrum/core/clinical';
import type { ClinicMember } from '@thrum/core/records';
import { useEffect, type ReactElement } from 'react';
import { Avatar } from '@/components/atoms/Avatar';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { LoadingState } from '@/components/molecules/LoadingState';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Screen } from '@/components/templates/Screen';
import { InviteSheet } from '@/features/clinic/InviteSheet';
import { RemoveMemberDialog } from '@/features/clinic/RemoveMemberDialog';
import { useMembers } from '@/features/clinic/useMembers';
import { joinDetails } from '@/formatting/text';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount, useUser } from '@/store/contexts';
import { sizes } from '@/theme/layout';

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactElement {
  const user = useUser();
  const { sync } = useAccount();
  const members = useMembers();
  const inviteSheet = useDialogControl();
  const removalDialog = useDialogControl<ClinicMember>();
  const isManager = canManageClinic(user);

  useEffect(() => {
    void sync.syncRecords();
  }, [sync]);

  function renderMember(member: ClinicMember): ReactElement {
    const isCurrentUser = member.id === user.id;
    return (
      <ListRow
        key={member.id}
        size="input"
        title={member.displayName}
        subtitle={joinDetails([ROLE_LABELS[member.role], isCurrentUser ? 'You' : null])}
        leading={<Avatar name={member.displayName} size={sizes.iconTile} />}
        trailing={
          isManager &&
          !isCurrentUser && (
            <IconButton
              icon="person-remove-outline"
              label={`Remove ${member.displayName}`}
              onPress={() => removalDialog.open(member)}
            />
          )
        }
      />
    );
  }

  return (
    <Screen
      header={
        <NavigationBar title="Members" subtitle={user.clinicName} onBack={navigation.goBack} />
      }
      footer={
        isManager && (
          <Button label="Invite a colleague" icon="person-add-outline" onPress={inviteSheet.open} />
        )
      }
    >
      {members ? (
        <ListCard>{members.map(renderMember)}</ListCard>
      ) : (
        <LoadingState heights={[2 * sizes.inputRow]} />
      )}
      <Text variant="caption" color="textSecondary">
        Members share patients, visits and recordings.
        {!isManager && ' Ask a veterinarian to invite or remove someone.'}
      </Text>
      {inviteSheet.isOpen && <InviteSheet onClose={inviteSheet.close} />}
      {removalDialog.isOpen && (
        <RemoveMemberDialog member={removalDialog.value} onClose={removalDialog.close} />
      )}
    </Screen>
  );
}
