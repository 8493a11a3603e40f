import { skipToken } from '@reduxjs/toolkit/query/react';
import { canManageClinic } from '@thrum/core/clinic';
import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import { useIsClinicEmptyQuery, useListInvitesQuery } from '@/features/clinic/clinicApi';
import { InviteSheet } from '@/features/clinic/InviteSheet';
import { JoinClinicSheet } from '@/features/clinic/JoinClinicSheet';
import { MemberList } from '@/features/clinic/MemberList';
import { OpenInvites } from '@/features/clinic/OpenInvites';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount, useClinic } from '@/store/contexts';

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactElement {
  const { user, members } = useClinic();
  const { sync } = useAccount();
  const isManager = canManageClinic(user);
  const { refetch: refetchInvites } = useListInvitesQuery(isManager ? undefined : skipToken);
  const { data: isClinicEmpty = false } = useIsClinicEmptyQuery();
  const inviteSheet = useDialogControl();
  const joinSheet = useDialogControl();

  useEffect(() => {
    void sync.syncRecords();
  }, [sync]);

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
      <MemberList />
      <Text variant="caption" color="textSecondary">
        Members share patients, visits and recordings.
        {!isManager && ' Ask a veterinarian to invite or remove someone.'}
      </Text>
      {isManager && <OpenInvites />}
      {members.length === 1 && isClinicEmpty && (
        <Section label="Set this clinic up by mistake?">
          <ListCard>
            <ListRow icon="enter-outline" title="Join another clinic" onPress={joinSheet.open} />
          </ListCard>
        </Section>
      )}
      {inviteSheet.isOpen && <InviteSheet onCreated={refetchInvites} onClose={inviteSheet.close} />}
      {joinSheet.isOpen && <JoinClinicSheet onClose={joinSheet.close} />}
    </Screen>
  );
}
