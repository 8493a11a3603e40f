import { HEART_FAILURE_LABELS } from '@thrum/core/clinical';
import { heartFailureEntrySchema, type HeartFailureEntry } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Text } from '@/components/atoms/Text';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { RadioList } from '@/components/molecules/RadioList';
import { buildEntry } from '@/features/cardiacRecord/entryEdits';
import { createHeartFailureFormSchema } from '@/features/cardiacRecord/forms/entrySchemas';
import { DateField } from '@/features/patients/form/DateField';
import { getPastDateRange } from '@/features/patients/form/patientFormSchema';
import { EntryForm, type EntryProps } from './EntryForm';

const NOT_RETRACTED = { retractedBy: null, retractedAt: null };

export function HeartFailureForm({
  dog,
  entry,
  initialDate,
}: EntryProps<'heart_failure'>): ReactElement {
  const form = useSchemaForm(createHeartFailureFormSchema(dog.today), {
    defaultValues: { date: entry?.date ?? initialDate, status: entry?.status ?? 'current_or_past' },
  });
  const { field: status } = useController({ control: form.control, name: 'status' });

  return (
    <EntryForm
      kind="heart_failure"
      {...{ dog, entry, form }}
      buildEntries={(values, author) => [
        buildEntry<HeartFailureEntry>(
          entry,
          { kind: 'heart_failure', ...values, ...NOT_RETRACTED },
          author,
        ),
      ]}
    >
      <RadioList
        label="Heart failure"
        options={heartFailureEntrySchema.shape.status.options}
        optionLabels={HEART_FAILURE_LABELS}
        value={status.value}
        onChange={status.onChange}
      />
      <DateField
        control={form.control}
        name="date"
        label="Since"
        {...getPastDateRange(dog.today)}
      />
      <Text variant="caption" color="textSecondary">
        Refractory means that signs persist despite standard treatment. Heart failure applies to
        every visit from this date, and only a vet can correct or retract it.
      </Text>
    </EntryForm>
  );
}
