import { canManageClinic } from '@thrum/core/clinic';
import { ROLE_LABELS } from '@thrum/core/clinical';
import type { ClinicMember } from '@thrum/core/records';
import { useEffect, useState, type ReactElement } from 'react';
import { Avatar } from '@/components/atoms/Avatar';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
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
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const [memberToRemove, setMemberToRemove] = useState<ClinicMember | null>(null);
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
              onPress={() => setMemberToRemove(member)}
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
          <Button
            label="Invite a colleague"
            icon="person-add-outline"
            onPress={() => setIsInviteOpen(true)}
          />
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
      {isInviteOpen && <InviteSheet onClose={() => setIsInviteOpen(false)} />}
      {memberToRemove && (
        <RemoveMemberDialog member={memberToRemove} onClose={() => setMemberToRemove(null)} />
      )}
    </Screen>
  );
}
