import { listCardiacEntries } from '@thrum/core/assessment';
import { canManageClinic, formatWeight } from '@thrum/core/clinic';
import { formatSex } from '@thrum/core/clinical';
import type { Archive } from '@thrum/core/records';
import { joinParts } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ButtonRow } from '@/components/molecules/ButtonRow';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { Screen } from '@/components/templates/Screen';
import type { EntryKind } from '@/features/cardiacRecord/entryEdits';
import { Timeline } from '@/features/cardiacRecord/history/Timeline';
import { TrendCard } from '@/features/cardiacRecord/history/TrendCard';
import { RecordCard } from '@/features/cardiacRecord/RecordCard';
import { ArchiveSheet } from '@/features/patients/detail/ArchiveSheet';
import { PatientHeader } from '@/features/patients/detail/PatientHeader';
import { PatientNotes } from '@/features/patients/detail/PatientNotes';
import { formatArchive, formatPatientAge } from '@/features/patients/patientLabels';
import { PatientLoader, type AssessedPatient } from '@/features/patients/PatientLoader';
import { useUpdatePatientMutation } from '@/features/patients/patientsApi';
import { ExportSheet } from '@/features/sharing/ExportSheet';
import { ReplacedValuesNotice } from '@/features/sync/ReplacedValuesNotice';
import { preventBreaksInDetails } from '@/formatting/text';
import { useStackNavigation, type ScreenProps } from '@/navigation/routes';
import { useClinicSettings, useUser } from '@/store/contexts';
import { useMutationFeedback } from '@/store/useMutationFeedback';

export function PatientDetailScreen({
  navigation,
  route,
}: ScreenProps<'PatientDetail'>): ReactElement {
  return (
    <PatientLoader patientId={route.params.patientId} onBack={navigation.goBack}>
      {(dog) => <PatientDetail dog={dog} />}
    </PatientLoader>
  );
}

function PatientDetail({ dog }: { dog: AssessedPatient }): ReactElement {
  const { patient, visits, assessment, today } = dog;
  const patientId = patient.id;
  const navigation = useStackNavigation();
  const { weightUnit } = useClinicSettings();
  const awaitMutation = useMutationFeedback();
  const [updatePatient] = useUpdatePatientMutation();
  const archiveSheet = useDialogControl();
  const exportSheet = useDialogControl();
  const canExport = canManageClinic(useUser());

  const openRecord = (): void => navigation.navigate('CardiacRecord', { patientId });
  const openVisit = (visitId: string): void => navigation.navigate('VisitDetail', { visitId });
  const openEntry = (kind: EntryKind, entryId?: string): void =>
    navigation.navigate('CardiacEntry', { patientId, kind, entryId });

  async function saveArchive(archive: Archive | null): Promise<void> {
    const mutation = updatePatient({
      patientId,
      edit: (storedPatient) => ({ ...storedPatient, archive }),
    });
    const message = `${patient.name} ${archive === null ? 'restored' : 'archived'}`;
    if (await awaitMutation(mutation, message)) archiveSheet.close();
  }

  return (
    <Screen
      header={
        <PatientHeader
          patient={patient}
          onBack={navigation.goBack}
          onEdit={() => navigation.navigate('PatientForm', { patientId })}
        />
      }
      footer={
        <ButtonRow>
          <Button
            label="Add test"
            icon="clipboard-outline"
            variant="secondary"
            size="large"
            onPress={() => openEntry('test')}
          />
          <Button
            label="New visit"
            icon="add"
            onPress={() => navigation.navigate('Record', { patientId })}
          />
        </ButtonRow>
      }
      contentStyle={styles.content}
    >
      <Text variant="caption" color="textSecondary">
        {joinParts([
          patient.breed,
          formatPatientAge(patient),
          patient.sex !== 'unknown' && formatSex(patient),
          preventBreaksInDetails(formatWeight(assessment.lastWeighing.weightKg, weightUnit)),
        ])}
      </Text>
      <ReplacedValuesNotice record={patient} />
      {patient.archive && (
        <Notice
          icon="archive"
          message={formatArchive(patient.archive)}
          action={{ label: 'Restore', onPress: () => saveArchive(null) }}
        />
      )}
      <RecordCard
        assessment={assessment}
        today={today}
        onOpenRecord={openRecord}
        onOpenEntry={openEntry}
        onOpenVisit={openVisit}
      />
      {patient.notes !== '' && <PatientNotes notes={patient.notes} />}
      {visits.length === 0 ? (
        <Notice
          icon="pulse"
          title="No visits yet"
          message="Start a visit to record heart sounds. Grade and weight are charted here."
        />
      ) : (
        <TrendCard visits={assessment.visits} entries={listCardiacEntries(patient, visits)} />
      )}
      <Timeline dog={dog} onOpenVisit={openVisit} onOpenEntry={openEntry} />
      <ListCard>
        <ListRow icon="heart-outline" title="Cardiac record" onPress={openRecord} />
        <ListRow
          icon="create-outline"
          title="Visit without a recording"
          onPress={() => navigation.navigate('ExamFindings', { patientId })}
        />
        {canExport && (
          <ListRow icon="share-outline" title="Export this dog" onPress={exportSheet.open} />
        )}
        {patient.archive === null && (
          <ListRow icon="archive-outline" title="Archive this dog" onPress={archiveSheet.open} />
        )}
      </ListCard>
      {exportSheet.isOpen && <ExportSheet patient={patient} onClose={exportSheet.close} />}
      {archiveSheet.isOpen && (
        <ArchiveSheet
          patient={patient}
          onArchive={(reason) => saveArchive({ reason, date: today })}
          onClose={archiveSheet.close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
