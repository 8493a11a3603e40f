import type { Patient } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { FormTextField } from '@/components/molecules/FormTextField';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { Screen } from '@/components/templates/Screen';
import { AgeAndWeightFields } from '@/features/patients/form/AgeAndWeightFields';
import { BreedField } from '@/features/patients/form/BreedField';
import { DeletePatientDialog } from '@/features/patients/form/DeletePatientDialog';
import { SexFields } from '@/features/patients/form/SexFields';
import { usePatientForm } from '@/features/patients/form/usePatientForm';
import { formatNameWithOwner } from '@/features/patients/patientLabels';
import { useUnsavedChangesGuard } from '@/navigation/useUnsavedChangesGuard';
import { spacing } from '@/theme/layout';

interface PatientFormProps {
  /** Null adds a patient. */
  patient: Patient | null;
  onBack: () => void;
  onSaved: (patientId: string) => void;
  onDeleted: () => void;
}

export function PatientForm({
  patient,
  onBack,
  onSaved,
  onDeleted,
}: PatientFormProps): ReactElement {
  const { form, duplicate, dismissDuplicate, submitForm } = usePatientForm(patient);
  const { control, formState } = form;
  const guard = useUnsavedChangesGuard(formState.isDirty);
  const deletionDialog = useDialogControl();
  const deleteAction = {
    label: 'Delete',
    isDestructive: true,
    onPress: deletionDialog.open,
  };

  function savePatient(): Promise<void> {
    return submitForm(({ id }) => {
      guard.allowNavigation();
      onSaved(id);
    });
  }

  function handleDeleted(): void {
    guard.allowNavigation();
    onDeleted();
  }

  return (
    <Screen
      header={
        <NavigationBar
          onBack={onBack}
          title={patient ? 'Edit patient' : 'Add patient'}
          action={patient ? deleteAction : undefined}
        />
      }
      footer={
        <Button label="Save patient" isLoading={formState.isSubmitting} onPress={savePatient} />
      }
      contentStyle={styles.content}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={patient === null}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('breed')}
      />
      <BreedField control={control} />
      <SexFields control={control} />
      <AgeAndWeightFields control={control} />
      <FormTextField
        control={control}
        name="ownerLabel"
        label="Owner label"
        placeholder="Surname or client number"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
      />

      {duplicate && (
        <ConfirmDialog
          icon="copy-outline"
          title="Already a patient?"
          message={`${formatNameWithOwner(duplicate)} is already on your list. Save only if this is a different dog.`}
          confirmLabel="Save anyway"
          onConfirm={savePatient}
          onClose={dismissDuplicate}
        />
      )}
      {patient && deletionDialog.isOpen && (
        <DeletePatientDialog
          patient={patient}
          onDeleted={handleDeleted}
          onClose={deletionDialog.close}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
});
