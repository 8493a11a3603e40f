import { saveCardiacEntry } from '@thrum/core/assessment';
import type { CardiacEntry, Patient } from '@thrum/core/records';
import { ENTRY_KIND_LABELS } from '@thrum/core/summary';
import { mergePatient } from '@thrum/core/sync';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { useToast } from '@/components/molecules/Toast';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { Screen } from '@/components/templates/Screen';
import {
  withdrawEntry,
  type EntryAuthor,
  type EntryKind,
  type EntryOfKind,
} from '@/features/cardiacRecord/entryEdits';
import { formatAddLabel, formatAuthor } from '@/features/cardiacRecord/entryLabels';
import type { AssessedPatient } from '@/features/patients/PatientLoader';
import { useUpdatePatientMutation } from '@/features/patients/patientsApi';
import { useRecordForm } from '@/features/sync/useRecordForm';
import { formatDate } from '@/formatting/dates';
import { formatPatientLabel } from '@/formatting/text';
import { useStackNavigation } from '@/navigation/routes';
import { useUnsavedChangesGuard } from '@/navigation/useUnsavedChangesGuard';
import { useServices, useUser } from '@/store/contexts';
import { useMutationFeedback } from '@/store/useMutationFeedback';
import { playHaptic } from '@/theme/haptics';
import { spacing } from '@/theme/layout';

export interface EntryProps<TKind extends EntryKind> {
  dog: AssessedPatient;
  /** As it was when the screen opened; null adds an entry. */
  entry: EntryOfKind<TKind> | null;
  /** The date of a new entry. */
  initialDate: string;
}

interface EntryFormProps<TInput extends FieldValues, TOutput> {
  kind: EntryKind;
  dog: AssessedPatient;
  entry: CardiacEntry | null;
  form: UseFormReturn<TInput, unknown, TOutput>;
  saveLabel?: string;
  /** Returns the entries to store for valid values. */
  buildEntries: (values: TOutput, author: EntryAuthor) => CardiacEntry[];
  children: ReactNode;
}

const RETRACTION_MESSAGE =
  'Retract it only if it was entered by mistake. It stays in the record, marked as retracted, and no longer affects the stage.';
const REMOVAL_MESSAGE = 'It is removed from this dog’s record, for everyone at your clinic.';

/** The screen around one entry's fields, which saves and removes the entry. */
export function EntryForm<TInput extends FieldValues, TOutput>({
  kind,
  dog: { patient },
  entry,
  form,
  saveLabel = `Save ${ENTRY_KIND_LABELS[kind].toLowerCase()}`,
  buildEntries,
  children,
}: EntryFormProps<TInput, TOutput>): ReactElement {
  const navigation = useStackNavigation();
  const user = useUser();
  const { createId } = useServices();
  const showToast = useToast();
  const awaitMutation = useMutationFeedback();
  const [updatePatient] = useUpdatePatientMutation();
  const mergeEdit = useRecordForm({
    draftKey: `entry:${patient.id}:${entry?.id ?? kind}`,
    form,
    record: patient,
    mergeVersions: mergePatient,
  });
  const guard = useUnsavedChangesGuard(form.formState.isDirty);
  const removalDialog = useDialogControl();
  const kindLabel = ENTRY_KIND_LABELS[kind];
  const isRetraction = kind === 'heart_failure';
  const removeLabel = isRetraction ? 'Retract' : 'Remove';

  async function storeEdit(
    edit: (openedPatient: Patient, author: EntryAuthor) => Patient,
    successMessage: string,
  ): Promise<void> {
    const author = { user, now: new Date(), createId };
    const mutation = updatePatient({
      patientId: patient.id,
      edit: mergeEdit((openedPatient) => edit(openedPatient, author)),
    });
    if (!(await awaitMutation(mutation, successMessage))) return;
    guard.allowNavigation();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(
    (values) =>
      storeEdit(
        (openedPatient, author) =>
          buildEntries(values, author).reduce(saveCardiacEntry, openedPatient),
        `${kindLabel} saved`,
      ),
    (errors) => {
      playHaptic('error');
      // The field with the error can be scrolled out of view.
      showToast(String(Object.values(errors)[0]?.message), 'danger');
    },
  );

  return (
    <Screen
      header={
        <NavigationBar
          onBack={navigation.goBack}
          title={entry === null ? formatAddLabel(kind) : kindLabel}
          subtitle={formatPatientLabel(patient)}
          action={
            entry
              ? { label: removeLabel, isDestructive: true, onPress: removalDialog.open }
              : undefined
          }
        />
      }
      footer={
        <Button
          label={saveLabel}
          icon="checkmark"
          isLoading={form.formState.isSubmitting}
          ignoresDoubleTap
          onPress={() => submitForm()}
        />
      }
      contentStyle={styles.content}
    >
      <FormProvider {...form}>{children}</FormProvider>
      {entry && (
        <Text variant="caption" color="textSecondary" align="center">
          {formatAuthor(entry)} · First entered {formatDate(entry.createdAt)}
        </Text>
      )}
      {entry && removalDialog.isOpen && (
        <ConfirmDialog
          isDestructive
          title={`${removeLabel} this ${kindLabel.toLowerCase()}?`}
          message={isRetraction ? RETRACTION_MESSAGE : REMOVAL_MESSAGE}
          confirmLabel={removeLabel}
          onConfirm={() =>
            storeEdit(
              (openedPatient, author) => withdrawEntry(openedPatient, entry, author),
              `${kindLabel} ${isRetraction ? 'retracted' : 'removed'}`,
            )
          }
          onClose={removalDialog.close}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm },
});
