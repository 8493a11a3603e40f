import { getVisitDate, getVisitDateFields, toCalendarDate } from '@thrum/core/assessment';
import { notesSchema, type Visit } from '@thrum/core/records';
import { joinParts } from '@thrum/core/summary';
import { mergeVisit } from '@thrum/core/sync';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/atoms/Button';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { FormTextField } from '@/components/molecules/FormTextField';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Notice } from '@/components/molecules/Notice';
import { PickerField } from '@/components/molecules/PickerField';
import { Screen } from '@/components/templates/Screen';
import { useRecordForm } from '@/features/sync/useRecordForm';
import { DeleteVisitDialog } from '@/features/visits/edit/DeleteVisitDialog';
import { MoveVisitSheet } from '@/features/visits/edit/MoveVisitSheet';
import { VisitLoader } from '@/features/visits/VisitLoader';
import { useVisitEditor, type AssessedVisit } from '@/features/visits/visitsApi';
import { formatDate } from '@/formatting/dates';
import { formatPatientLabel } from '@/formatting/text';
import { useStackNavigation, type ScreenProps } from '@/navigation/routes';
import { useUnsavedChangesGuard } from '@/navigation/useUnsavedChangesGuard';
import { useServices } from '@/store/contexts';
import { spacing } from '@/theme/layout';

const TITLE = 'Edit visit';
const SKELETON_HEIGHTS = [130, 76, 106];
const EARLIEST_DATE = '2000-01-01';

export function EditVisitScreen({ route }: ScreenProps<'EditVisit'>): ReactElement {
  return (
    <VisitLoader visitId={route.params.visitId} title={TITLE} skeletonHeights={SKELETON_HEIGHTS}>
      {(assessedVisit) => <VisitForm {...assessedVisit} />}
    </VisitLoader>
  );
}

/** Returns timestamp on calendarDate at the same time of day, or now if that is earlier. */
function moveToDate(timestamp: string, calendarDate: string): string {
  const dayCount = differenceInCalendarDays(parseISO(calendarDate), timestamp);
  return min([addDays(timestamp, dayCount), new Date()]).toISOString();
}

function VisitForm({ patient, visit, assessment }: AssessedVisit): ReactElement {
  const navigation = useStackNavigation();
  const { DatePicker } = useServices();
  const editVisit = useVisitEditor(visit.id);
  const [defaultValues] = useState({ date: visit.date, clinicianNotes: visit.clinicianNotes });
  const [initialDateFields] = useState({
    date: visit.date,
    utcOffsetMinutes: visit.utcOffsetMinutes,
  });
  // Unchanged notes are accepted at any length, because a merge can exceed the form's limit.
  const clinicianNotes = notesSchema.or(z.literal(defaultValues.clinicianNotes));
  const form = useSchemaForm(z.object({ date: z.string(), clinicianNotes }), {
    defaultValues,
    mode: 'onTouched',
  });
  const draftKey = `visit:${visit.id}`;
  const mergeEdit = useRecordForm({
    draftKey,
    form,
    record: visit,
    textLabels: { clinicianNotes: 'Notes' },
    mergeVersions: mergeVisit,
  });
  const { control, formState } = form;
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;
  const guard = useUnsavedChangesGuard(formState.isDirty);
  const datePicker = useDialogControl();
  const { birthDate } = patient;
  const today = toCalendarDate(new Date());
  const moveSheet = useDialogControl();
  const deletionDialog = useDialogControl();

  const getDateFields = (instant: string): Pick<Visit, 'date' | 'utcOffsetMinutes'> =>
    instant === initialDateFields.date ? initialDateFields : getVisitDateFields(instant);
  const selectedDate = getVisitDate(getDateFields(date));

  async function saveVisit(values: Pick<Visit, 'date' | 'clinicianNotes'>): Promise<void> {
    const edit = mergeEdit((openedVisit) => ({
      ...openedVisit,
      ...values,
      ...getDateFields(values.date),
    }));
    if (!(await editVisit(edit))) return;
    guard.allowNavigation();
    navigation.goBack();
  }

  function handlePickedDate(calendarDate: string | null): void {
    datePicker.close();
    if (calendarDate !== null && calendarDate !== selectedDate)
      setDate(moveToDate(date, calendarDate));
  }

  function handleDeleted(): void {
    guard.allowNavigation();
    const isAbovePatient = navigation
      .getState()
      .routes.some(({ name }) => name === 'PatientDetail');
    if (isAbovePatient) navigation.popTo('PatientDetail', { patientId: patient.id });
    else navigation.popToTop();
  }

  return (
    <Screen
      header={
        <NavigationBar
          title={TITLE}
          subtitle={joinParts([formatPatientLabel(patient), formatDate(getVisitDate(visit))])}
          onBack={navigation.goBack}
          action={{ label: 'Delete', isDestructive: true, onPress: deletionDialog.open }}
        />
      }
      footer={
        <Button
          label="Save visit"
          isLoading={formState.isSubmitting}
          onPress={() => form.handleSubmit(saveVisit)()}
        />
      }
      contentStyle={styles.content}
    >
      {assessment.status === 'reviewed' && (
        <Notice message="After a change, this visit needs review again." />
      )}
      <FormTextField
        control={control}
        name="clinicianNotes"
        label="Notes"
        placeholder="History, findings and plan"
        multiline
      />
      <PickerField
        label="Date"
        icon="calendar-outline"
        valueText={formatDate(selectedDate)}
        placeholder=""
        onPress={datePicker.open}
      />
      <ListCard>
        <ListRow
          icon="clipboard-outline"
          title="Weight and exam findings"
          onPress={() =>
            navigation.navigate('ExamFindings', { patientId: patient.id, visitId: visit.id })
          }
        />
        <ListRow icon="paw-outline" title="Move to another dog" onPress={moveSheet.open} />
      </ListCard>
      {datePicker.isOpen && (
        <DatePicker
          title="Date of the visit"
          initialDate={toCalendarDate(min([parseISO(selectedDate), new Date()]))}
          minimumDate={birthDate !== null && birthDate <= today ? birthDate : EARLIEST_DATE}
          maximumDate={today}
          onPick={handlePickedDate}
          onCancel={datePicker.close}
        />
      )}
      {moveSheet.isOpen && (
        <MoveVisitSheet patient={patient} visit={visit} onClose={moveSheet.close} />
      )}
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
