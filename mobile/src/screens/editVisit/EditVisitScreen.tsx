import { HEART_FAILURE_LABELS } from '@thrum/core/clinical';
import { heartFailureSchema } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { Field } from '@/components/molecules/Field';
import { FormTextField } from '@/components/molecules/FormTextField';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Notice } from '@/components/molecules/Notice';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Screen } from '@/components/templates/Screen';
import { DeleteVisitDialog } from '@/features/visits/edit/DeleteVisitDialog';
import { useVisitForm } from '@/features/visits/edit/useVisitForm';
import { VisitRecordingList } from '@/features/visits/edit/VisitRecordingList';
import { VisitLoader, type PatientVisit } from '@/features/visits/VisitLoader';
import { formatDate } from '@/formatting/dates';
import { abbreviateName, joinDetails } from '@/formatting/text';
import { useStackNavigation, type ScreenProps } from '@/navigation/routes';
import { useUnsavedChangesGuard } from '@/navigation/useUnsavedChangesGuard';
import { spacing } from '@/theme/layout';

const SKELETON_HEIGHTS = [130, 76, 68];

export function EditVisitScreen({ route }: ScreenProps<'EditVisit'>): ReactElement {
  return (
    <VisitLoader
      visitId={route.params.visitId}
      title="Edit visit"
      skeletonHeights={SKELETON_HEIGHTS}
    >
      {(patientVisit) => <VisitForm {...patientVisit} />}
    </VisitLoader>
  );
}

function VisitForm({ patient, visit }: PatientVisit): ReactElement {
  const navigation = useStackNavigation();
  const { form, submitForm } = useVisitForm(visit);
  const { control, formState } = form;
  const guard = useUnsavedChangesGuard(formState.isDirty);
  const deletionDialog = useDialogControl();

  function handleSaved(): void {
    guard.allowNavigation();
    navigation.goBack();
  }

  function handleDeleted(): void {
    guard.allowNavigation();
    navigation.popTo('PatientDetail', { patientId: patient.id });
  }

  return (
    <Screen
      header={
        <NavigationBar
          title="Edit visit"
          subtitle={joinDetails([abbreviateName(patient.name), formatDate(visit.date)])}
          onBack={navigation.goBack}
          action={{
            label: 'Delete',
            isDestructive: true,
            onPress: deletionDialog.open,
          }}
        />
      }
      footer={
        <Button
          label="Save visit"
          isLoading={formState.isSubmitting}
          onPress={() => submitForm(handleSaved)}
        />
      }
      contentStyle={styles.content}
    >
      {visit.status === 'reviewed' && (
        <Notice message="After a change, this visit needs review again." />
      )}
      <FormTextField
        control={control}
        name="clinicianNotes"
        label="Notes"
        placeholder="History, findings and plan"
        multiline
      />
      <FormTextField
        control={control}
        name="weightKg"
        label="Weight"
        suffix="kg"
        inputMode="decimal"
      />
      <Field label="Heart failure" hint="Stages C and D depend on this answer.">
        <Controller
          control={control}
          name="heartFailure"
          render={({ field }) => (
            <SegmentedControl
              label="Heart failure"
              options={heartFailureSchema.options}
              optionLabels={HEART_FAILURE_LABELS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      {visit.recordings.length > 0 && <VisitRecordingList patient={patient} visit={visit} />}
      {deletionDialog.isOpen && (
        <DeleteVisitDialog
          patient={patient}
          visit={visit}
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
