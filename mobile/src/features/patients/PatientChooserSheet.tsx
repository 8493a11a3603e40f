import type { Patient } from '@thrum/core/records';
import { joinParts } from '@thrum/core/summary';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ErrorState } from '@/components/molecules/ErrorState';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { LoadingState } from '@/components/molecules/LoadingState';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { UnsavedChangesDialog } from '@/components/organisms/UnsavedChangesDialog';
import { ProfileFields } from './form/ProfileFields';
import { usePatientForm } from './form/usePatientForm';
import { usePatientList } from './list/usePatientList';
import { formatPatientAge } from './patientLabels';
import { SearchField } from './SearchField';

const MAX_ROW_COUNT = 20;
const SKELETON_HEIGHTS = [180];

interface PatientChooserSheetProps {
  title: string;
  subtitle?: string;
  excludedPatientId?: string;
  /** Receives a stored dog, or one that was just added. The caller closes the sheet. */
  onChoose: (patient: Patient) => unknown;
  onClose: () => void;
}

/** Lets the user find one of the clinic's dogs, or add a new one. */
export function PatientChooserSheet({
  title,
  subtitle,
  excludedPatientId,
  onChoose,
  onClose,
}: PatientChooserSheetProps): ReactElement {
  const list = usePatientList();
  const [isAdding, setIsAdding] = useState(false);
  if (isAdding) {
    const choosePatient = (patient: Patient): unknown => {
      setIsAdding(false);
      return onChoose(patient);
    };
    return <NewPatientSheet onSaved={choosePatient} onClose={() => setIsAdding(false)} />;
  }

  const patients = list.rows
    ?.map(({ patient }) => patient)
    .filter(({ id }) => id !== excludedPatientId);
  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <Button label="New dog" icon="add" variant="secondary" onPress={() => setIsAdding(true)} />
      }
    >
      <SearchField
        value={list.inputText}
        onChangeText={list.changeInputText}
        placeholder="Find a dog by name, ID or owner"
      />
      {list.isError ? (
        <ErrorState title="Couldn’t load patients" onRetry={list.retryQueries} />
      ) : (
        <PatientChoices patients={patients} onChoose={onChoose} />
      )}
    </BottomSheet>
  );
}

function PatientChoices({
  patients,
  onChoose,
}: { patients: Patient[] | undefined } & Pick<PatientChooserSheetProps, 'onChoose'>): ReactElement {
  if (patients === undefined) return <LoadingState heights={SKELETON_HEIGHTS} />;
  const hint =
    patients.length === 0 ? 'No dog found. Add it as a new dog.' : 'Search to find more.';
  return (
    <>
      {patients.length > 0 && (
        <ListCard>
          {patients.slice(0, MAX_ROW_COUNT).map((patient) => (
            <ListRow
              key={patient.id}
              title={patient.name}
              subtitle={joinParts([
                patient.archive && 'Archived',
                patient.practiceId && `ID ${patient.practiceId}`,
                patient.breed,
                formatPatientAge(patient),
                patient.ownerLabel,
              ])}
              onPress={() => onChoose(patient)}
            />
          ))}
        </ListCard>
      )}
      {(patients.length === 0 || patients.length > MAX_ROW_COUNT) && (
        <Text color="textSecondary" align="center">
          {hint}
        </Text>
      )}
    </>
  );
}

function NewPatientSheet({
  onSaved,
  onClose,
}: {
  onSaved: (patient: Patient) => unknown;
  onClose: () => void;
}): ReactElement {
  const formState = usePatientForm(null);
  const { isDirty, isSubmitting } = formState.form.formState;
  const discardDialog = useDialogControl();
  const savePatient = (): Promise<void> => formState.submitForm(onSaved);
  return (
    <BottomSheet
      title="New dog"
      onClose={isDirty ? discardDialog.open : onClose}
      footer={<Button label="Save patient" isLoading={isSubmitting} onPress={savePatient} />}
    >
      <ProfileFields formState={formState} isNew />
      {discardDialog.isOpen && (
        <UnsavedChangesDialog onDiscard={onClose} onClose={discardDialog.close} />
      )}
    </BottomSheet>
  );
}
