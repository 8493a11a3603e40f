import { canManageClinic, canViewActivity } from '@thrum/core/clinic';
import { ROLE_LABELS } from '@thrum/core/clinical';
import { joinParts } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/atoms/Avatar';
import { Text } from '@/components/atoms/Text';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Notice } from '@/components/molecules/Notice';
import { Section } from '@/components/molecules/Section';
import { RecordingLengthSheet } from '@/components/organisms/RecordingLengthSheet';
import { Screen } from '@/components/templates/Screen';
import { ClinicEditNotices } from '@/features/clinic/ClinicEditNotices';
import { PAPER_SIZE_LABELS, WEIGHT_UNIT_LABELS } from '@/features/clinic/useClinicForm';
import { APP_VERSION_LABEL, useSupportActions } from '@/features/diagnostics/useSupportActions';
import { useRequest } from '@/features/session/useRequest';
import { ChangePasswordSheet } from '@/features/settings/ChangePasswordSheet';
import { DeleteAccountDialog } from '@/features/settings/DeleteAccountDialog';
import {
  useGetPreferencesQuery,
  useUpdatePreferencesMutation,
} from '@/features/settings/preferencesApi';
import { RecoveryCodeSheet } from '@/features/settings/RecoveryCodeSheet';
import { SignOutDialog } from '@/features/settings/SignOutDialog';
import { ExportSheet } from '@/features/sharing/ExportSheet';
import { describeConnection } from '@/features/stethoscope/stethoscopeLabels';
import { useStethoscopeState } from '@/features/stethoscope/useConnection';
import type { ScreenProps } from '@/navigation/routes';
import { useClinic } from '@/store/contexts';
import { useMutationFeedback } from '@/store/useMutationFeedback';
import { spacing } from '@/theme/layout';

const AVATAR_SIZE = 48;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { user, members, settings } = useClinic();
  const stethoscopeState = useStethoscopeState();
  const awaitMutation = useMutationFeedback();
  const { data: preferences } = useGetPreferencesQuery();
  const [updatePreferences] = useUpdatePreferencesMutation();
  const lengthSheet = useDialogControl();
  const passwordSheet = useDialogControl();
  const recoveryCodeSheet = useDialogControl();
  const signOutDialog = useDialogControl();
  const deletionDialog = useDialogControl();
  const exportSheet = useDialogControl();
  const canExport = canManageClinic(user);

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
        <ClinicEditNotices />
        <ListCard>
          <ListRow
            icon="business-outline"
            size="input"
            title={user.clinicName}
            subtitle={joinParts([
              WEIGHT_UNIT_LABELS[settings.weightUnit],
              PAPER_SIZE_LABELS[settings.paperSize],
              settings.phone || 'No phone number',
            ])}
            onPress={() => navigation.navigate('Clinic')}
          />
          <ListRow
            icon="person-add-outline"
            title="Members and invites"
            value={members.length.toString()}
            onPress={() => navigation.navigate('Members')}
          />
          {canViewActivity(user) && (
            <ListRow
              icon="time-outline"
              title="Activity"
              onPress={() => navigation.navigate('Activity')}
            />
          )}
        </ListCard>
      </Section>
      {canExport && (
        <Section label="Records">
          <ListCard>
            <ListRow
              icon="download-outline"
              title="Export all records"
              onPress={exportSheet.open}
            />
            <ListRow
              icon="chatbubbles-outline"
              title="Second opinions"
              onPress={() => navigation.navigate('SecondOpinions')}
            />
          </ListCard>
        </Section>
      )}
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
      <SupportSection />
      <Section label="Account">
        <ListCard>
          <ListRow
            icon="lock-closed-outline"
            title="Change password"
            onPress={passwordSheet.open}
          />
          <ListRow icon="key-outline" title="New recovery code" onPress={recoveryCodeSheet.open} />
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
        {APP_VERSION_LABEL}
      </Text>
      {lengthSheet.isOpen && preferences && (
        <RecordingLengthSheet
          lengthSec={preferences.recordingLengthSec}
          onSave={saveRecordingLength}
          onClose={lengthSheet.close}
        />
      )}
      {passwordSheet.isOpen && <ChangePasswordSheet onClose={passwordSheet.close} />}
      {recoveryCodeSheet.isOpen && <RecoveryCodeSheet onClose={recoveryCodeSheet.close} />}
      {signOutDialog.isOpen && <SignOutDialog onClose={signOutDialog.close} />}
      {exportSheet.isOpen && <ExportSheet onClose={exportSheet.close} />}
      {deletionDialog.isOpen && (
        <DeleteAccountDialog
          isLastMember={members.length === 1}
          onExport={canExport ? () => deletionDialog.close(exportSheet.open) : undefined}
          onClose={deletionDialog.close}
        />
      )}
    </Screen>
  );
}

function SupportSection(): ReactElement {
  const { openPrivacyPage, shareDiagnostics } = useSupportActions();
  const { errorMessage, runRequest } = useRequest();

  return (
    <Section label="Support">
      <ListCard>
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => runRequest(openPrivacyPage)}
        />
        <ListRow
          size="input"
          icon="share-outline"
          title="Share diagnostics"
          subtitle="A technical log, with no patient data"
          onPress={() => runRequest(shareDiagnostics)}
        />
      </ListCard>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.sm },
  version: { marginTop: spacing.sm },
});
