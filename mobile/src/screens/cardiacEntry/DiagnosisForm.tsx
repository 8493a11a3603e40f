import type { DiagnosisEntry } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { Text } from '@/components/atoms/Text';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { buildEntry } from '@/features/cardiacRecord/entryEdits';
import { DiagnosisFields } from '@/features/cardiacRecord/forms/DiagnosisFields';
import {
  createDiagnosisFormSchema,
  getDiagnosisContent,
  getDiagnosisValues,
} from '@/features/cardiacRecord/forms/entrySchemas';
import { DateField } from '@/features/patients/form/DateField';
import { getPastDateRange } from '@/features/patients/form/patientFormSchema';
import { useUser } from '@/store/contexts';
import { EntryForm, type EntryProps } from './EntryForm';

export function DiagnosisForm({ dog, entry, initialDate }: EntryProps<'diagnosis'>): ReactElement {
  const { displayName } = useUser();
  const form = useSchemaForm(createDiagnosisFormSchema(dog.today), {
    defaultValues: { date: entry?.date ?? initialDate, ...getDiagnosisValues(entry) },
  });

  return (
    <EntryForm
      kind="diagnosis"
      {...{ dog, entry, form }}
      saveLabel="Confirm diagnosis"
      buildEntries={({ date, ...values }, author) => [
        buildEntry<DiagnosisEntry>(
          entry,
          { ...getDiagnosisContent(values), date, testEntryId: entry?.testEntryId ?? null },
          author,
        ),
      ]}
    >
      <DiagnosisFields />
      <DateField
        control={form.control}
        name="date"
        label="Confirmed on"
        {...getPastDateRange(dog.today)}
      />
      <Text variant="caption" color="textSecondary">
        Signed as {displayName}. It applies to visits from this date, and a murmur’s loudness does
        not change it.{' '}
        {entry
          ? 'If the disease has progressed, add a new diagnosis instead.'
          : dog.assessment.history.diagnosis &&
            'A different disease is listed beside the earlier one; correct or remove that entry if it was wrong.'}
      </Text>
    </EntryForm>
  );
}
