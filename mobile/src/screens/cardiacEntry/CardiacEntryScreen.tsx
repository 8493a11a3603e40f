import { listCardiacEntries } from '@thrum/core/assessment';
import type { CardiacEntry } from '@thrum/core/records';
import { ENTRY_KIND_LABELS } from '@thrum/core/summary';
import { useState, type ReactElement } from 'react';
import { ListCard } from '@/components/molecules/ListCard';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Notice } from '@/components/molecules/Notice';
import { StateView } from '@/components/molecules/StateView';
import { Screen } from '@/components/templates/Screen';
import { canAddEntry, canChangeEntry } from '@/features/cardiacRecord/entryEdits';
import { EntryRow } from '@/features/cardiacRecord/EntryRow';
import { PatientLoader, type AssessedPatient } from '@/features/patients/PatientLoader';
import { formatPatientLabel } from '@/formatting/text';
import type { ScreenProps } from '@/navigation/routes';
import { useUser } from '@/store/contexts';
import { DiagnosisForm } from './DiagnosisForm';
import { HeartFailureForm } from './HeartFailureForm';
import { MedicationForm } from './MedicationForm';
import { RecheckForm } from './RecheckForm';
import { TestForm } from './TestForm';

export function CardiacEntryScreen(props: ScreenProps<'CardiacEntry'>): ReactElement {
  const { patientId, kind } = props.route.params;
  const title = ENTRY_KIND_LABELS[kind];
  return (
    <PatientLoader patientId={patientId} title={title} isForm onBack={props.navigation.goBack}>
      {(dog) => <LoadedEntry {...props} dog={dog} />}
    </PatientLoader>
  );
}

function LoadedEntry({
  navigation,
  route,
  dog,
}: ScreenProps<'CardiacEntry'> & { dog: AssessedPatient }): ReactElement {
  const { kind, entryId, date } = route.params;
  const user = useUser();
  const [entry] = useState(
    () => listCardiacEntries(dog.patient, dog.visits).find(({ id }) => id === entryId) ?? null,
  );
  const isEditable = entry ? canChangeEntry(user, entry) : !entryId && canAddEntry(user, kind);

  if (!isEditable) {
    const title = ENTRY_KIND_LABELS[kind];
    const subtitle = formatPatientLabel(dog.patient);
    return (
      <Screen header={<NavigationBar onBack={navigation.goBack} {...{ title, subtitle }} />}>
        {entry ? (
          <LockedEntry entry={entry} />
        ) : (
          <StateView
            icon="clipboard-outline"
            tone="neutral"
            title={entryId ? 'This entry was removed' : 'Only a vet can confirm a diagnosis'}
          />
        )}
      </Screen>
    );
  }

  const formProps = { dog, initialDate: date ?? dog.today };
  switch (kind) {
    case 'test':
      return <TestForm {...formProps} entry={entry?.kind === kind ? entry : null} />;
    case 'diagnosis':
      return <DiagnosisForm {...formProps} entry={entry?.kind === kind ? entry : null} />;
    case 'heart_failure':
      return <HeartFailureForm {...formProps} entry={entry?.kind === kind ? entry : null} />;
    case 'medication':
      return <MedicationForm {...formProps} entry={entry?.kind === kind ? entry : null} />;
    case 'recheck':
      return <RecheckForm {...formProps} entry={entry?.kind === kind ? entry : null} />;
  }
}

function LockedEntry({ entry }: { entry: CardiacEntry }): ReactElement {
  const isRetracted = entry.kind === 'heart_failure' && entry.retractedBy !== null;
  return (
    <>
      <ListCard>
        <EntryRow entry={entry} />
      </ListCard>
      <Notice
        icon="lock-closed"
        message={
          isRetracted
            ? 'A vet retracted this entry, so it applies to no visit.'
            : 'Only a vet can correct or remove this entry.'
        }
      />
    </>
  );
}
