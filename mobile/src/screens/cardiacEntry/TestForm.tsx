import { canReviewVisits } from '@thrum/core/clinical';
import type { CardiacEntry, DiagnosisEntry, TestEntry } from '@thrum/core/records';
import { formatStagedDiagnosis } from '@thrum/core/summary';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { FormTextField } from '@/components/molecules/FormTextField';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { buildEntry, type EntryAuthor } from '@/features/cardiacRecord/entryEdits';
import { formatAuthor } from '@/features/cardiacRecord/entryLabels';
import { B2CriteriaCard } from '@/features/cardiacRecord/forms/B2CriteriaCard';
import { DiagnosisFields } from '@/features/cardiacRecord/forms/DiagnosisFields';
import { getDiagnosisContent } from '@/features/cardiacRecord/forms/entrySchemas';
import { MeasurementFields } from '@/features/cardiacRecord/forms/MeasurementFields';
import {
  createTestFormSchema,
  getTestFormValues,
  parseMeasurements,
  type TestFormOutput,
  type TestFormValues,
} from '@/features/cardiacRecord/forms/testFormSchema';
import { DateField } from '@/features/patients/form/DateField';
import { getPastDateRange } from '@/features/patients/form/patientFormSchema';
import { useStackNavigation } from '@/navigation/routes';
import { useClinicSettings, useUser } from '@/store/contexts';
import { spacing } from '@/theme/layout';
import { EntryForm, type EntryProps } from './EntryForm';

function getSaveLabel({ confirmsDiagnosis, diagnosis, stage }: TestFormValues): string | undefined {
  if (!confirmsDiagnosis) return undefined;
  return `Save and confirm ${diagnosis === 'mmvd' && stage ? `stage ${stage}` : 'diagnosis'}`;
}

export function TestForm({ dog, entry, initialDate }: EntryProps<'test'>): ReactElement {
  const { patient, visits, today } = dog;
  const navigation = useStackNavigation();
  const user = useUser();
  const [context] = useState({ entry, today, weightUnit: useClinicSettings().weightUnit });
  const [schema] = useState(() => createTestFormSchema(context));
  const form = useSchemaForm(schema, {
    defaultValues: getTestFormValues(context, initialDate),
    mode: 'onTouched',
  });
  const { control } = form;
  const values = useWatch({ control, compute: (formValues: TestFormValues) => formValues });
  const linkedDiagnosis = patient.cardiacRecord.find(
    (candidate): candidate is DiagnosisEntry =>
      candidate.kind === 'diagnosis' && candidate.testEntryId === entry?.id,
  );

  function buildEntries({ test, diagnosis }: TestFormOutput, author: EntryAuthor): CardiacEntry[] {
    const testEntry = buildEntry<TestEntry>(entry, { kind: 'test', ...test }, author);
    // A diagnosis that has the test's date follows a correction of it.
    if (linkedDiagnosis && linkedDiagnosis.date === entry?.date && canReviewVisits(user)) {
      return [testEntry, { ...linkedDiagnosis, date: test.date }];
    }
    if (diagnosis === null) return [testEntry];
    const content = {
      ...getDiagnosisContent(diagnosis),
      date: test.date,
      testEntryId: testEntry.id,
    };
    return [testEntry, buildEntry<DiagnosisEntry>(null, content, author)];
  }

  return (
    <EntryForm kind="test" {...{ dog, entry, form, buildEntries }} saveLabel={getSaveLabel(values)}>
      <View style={styles.row}>
        <View style={styles.date}>
          <DateField control={control} name="date" label="Date" {...getPastDateRange(today)} />
        </View>
        <View style={styles.weight}>
          <FormTextField
            control={control}
            name="weightKg"
            label="Weight"
            suffix={context.weightUnit}
            inputMode="decimal"
          />
        </View>
      </View>
      <MeasurementFields />
      <B2CriteriaCard
        measurements={parseMeasurements(values, context).measurements}
        date={values.date}
        visits={visits}
      />
      {linkedDiagnosis ? (
        <ListCard>
          <ListRow
            icon="checkmark-circle"
            title={formatStagedDiagnosis(linkedDiagnosis)}
            subtitle={`Confirmed with this test · ${formatAuthor(linkedDiagnosis)}`}
            onPress={() =>
              navigation.push('CardiacEntry', {
                patientId: patient.id,
                kind: 'diagnosis',
                entryId: linkedDiagnosis.id,
              })
            }
          />
        </ListCard>
      ) : (
        <ListCard>
          <SwitchRow
            label="Confirm diagnosis and stage"
            size="regular"
            value={values.confirmsDiagnosis}
            lockedLabel={canReviewVisits(user) ? undefined : 'Vet only'}
            onChange={(isOn) => form.setValue('confirmsDiagnosis', isOn, { shouldDirty: true })}
          />
        </ListCard>
      )}
      {values.confirmsDiagnosis && <DiagnosisFields />}
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="ECG, blood pressure, who did the test"
        multiline
      />
    </EntryForm>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  date: { flex: 3 },
  weight: { flex: 2 },
});
