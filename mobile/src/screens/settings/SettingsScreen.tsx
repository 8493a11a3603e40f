import { ROLE_LABELS } from '@thrum/core/clinical';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/atoms/Avatar';
import { Text } from '@/components/atoms/Text';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Section } from '@/components/molecules/Section';
import { RecordingLengthSheet } from '@/components/organisms/RecordingLengthSheet';
import { Screen } from '@/components/templates/Screen';
import { useMembers } from '@/features/clinic/useMembers';
import { DeleteAccountDialog } from '@/features/settings/DeleteAccountDialog';
import {
  useGetPreferencesQuery,
  useUpdatePreferencesMutation,
} from '@/features/settings/preferencesApi';
import { SignOutDialog } from '@/features/settings/SignOutDialog';
import { describeConnection } from '@/features/stethoscope/stethoscopeLabels';
import { useStethoscopeState } from '@/features/stethoscope/useConnection';
import type { ScreenProps } from '@/navigation/routes';
import { useUser } from '@/store/contexts';
import { useMutationFeedback } from '@/store/useMutationFeedback';
import { spacing } from '@/theme/layout';

const AVATAR_SIZE = 48;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const user = useUser();
  const members = useMembers();
  const stethoscopeState = useStethoscopeState();
  const awaitMutation = useMutationFeedback();
  const { data: preferences } = useGetPreferencesQuery();
  const [updatePreferences] = useUpdatePreferencesMutation();
  const lengthSheet = useDialogControl();
  const signOutDialog = useDialogControl();
  const deletionDialog = useDialogControl();

  function saveRecordingLength(recordingLengthSec: number): Promise<boolean> {
    return awaitMutation(updatePreferences({ recordingLengthSec }));
  }

  return (
    <Screen header={<NavigationBar onBack={navigation.goBack} />}>
      <Text role="heading" variant="title" style={styles.title}>
        Settings
      </Text>
      <ListCard>
        <ListRow
          size="input"
          title={user.displayName}
          subtitle={ROLE_LABELS[user.role]}
          leading={<Avatar name={user.displayName} size={AVATAR_SIZE} />}
          onPress={() => navigation.navigate('Profile')}
        />
      </ListCard>
      <Section label="Clinic">
        <ListCard>
          <ListRow
            icon="business-outline"
            title="Name"
            value={user.clinicName}
            onPress={() => navigation.navigate('Profile')}
          />
          <ListRow
            icon="person-add-outline"
            title="Members and invites"
            value={members?.length.toString()}
            onPress={() => navigation.navigate('Members')}
          />
        </ListCard>
      </Section>
      <Section label="Recording">
        <ListCard>
          <ListRow
            icon="bluetooth-outline"
            title="Stethoscope"
            value={describeConnection(stethoscopeState)}
            onPress={() => navigation.navigate('Stethoscope')}
          />
          <ListRow
            icon="timer-outline"
            title="Default length"
            value={preferences && `${preferences.recordingLengthSec} s`}
            onPress={lengthSheet.open}
          />
          <ListRow
            icon="pulse-outline"
            title="About the analysis"
            onPress={() => navigation.navigate('AboutAnalysis')}
          />
        </ListCard>
      </Section>
      <Section label="Account">
        <ListCard>
          <ListRow
            icon="log-out-outline"
            title="Sign out"
            hasChevron={false}
            onPress={signOutDialog.open}
          />
          <ListRow
            isDestructive
            icon="trash-outline"
            title="Delete account and all data"
            onPress={deletionDialog.open}
          />
        </ListCard>
      </Section>
      <Text variant="caption" color="textSecondary" align="center" style={styles.version}>
        Thrum {Constants.expoConfig?.version}
      </Text>
      {lengthSheet.isOpen && preferences && (
        <RecordingLengthSheet
          lengthSec={preferences.recordingLengthSec}
          onSave={saveRecordingLength}
          onClose={lengthSheet.close}
        />
      )}
      {signOutDialog.isOpen && <SignOutDialog onClose={signOutDialog.close} />}
      {deletionDialog.isOpen && members && (
        <DeleteAccountDialog isLastMember={members.length === 1} onClose={deletionDialog.close} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.sm },
  version: { marginTop: spacing.sm },
});
