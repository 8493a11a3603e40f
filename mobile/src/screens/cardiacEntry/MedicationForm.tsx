import { canReviewVisits } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Text } from '@/components/atoms/Text';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { FormTextField } from '@/components/molecules/FormTextField';
import { ListCard } from '@/components/molecules/ListCard';
import { Notice } from '@/components/molecules/Notice';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { buildMedication } from '@/features/cardiacRecord/entryEdits';
import { formatConfirmation } from '@/features/cardiacRecord/entryLabels';
import {
  getPlanDateRange,
  medicationFormSchema,
} from '@/features/cardiacRecord/forms/entrySchemas';
import { DateField } from '@/features/patients/form/DateField';
import { useUser } from '@/store/contexts';
import { EntryForm, type EntryProps } from './EntryForm';

const VET_MESSAGE = 'Saving confirms this name and dose, and the Owner report prints them.';
const STAFF_MESSAGE = 'The Owner report prints a new or changed medicine once a vet confirms it.';

export function MedicationForm({
  dog,
  entry,
  initialDate,
}: EntryProps<'medication'>): ReactElement {
  const isVet = canReviewVisits(useUser());
  const form = useSchemaForm(medicationFormSchema, {
    defaultValues: {
      name: entry?.name ?? '',
      dose: entry?.dose ?? '',
      date: entry?.date ?? initialDate,
      hasStopDate: !!entry?.stopDate,
      stopDate: entry?.stopDate ?? dog.today,
    },
  });
  const { control } = form;
  const { field: hasStopDate } = useController({ control, name: 'hasStopDate' });
  const dateRange = getPlanDateRange(dog.today);
  const isUnconfirmed = entry?.confirmedBy === null;

  return (
    <EntryForm
      kind="medication"
      {...{ dog, entry, form }}
      saveLabel={isVet && isUnconfirmed ? 'Save and confirm' : undefined}
      buildEntries={(values, author) => [buildMedication(entry, values, author)]}
    >
      <FormTextField
        control={control}
        name="name"
        label="Medicine"
        autoFocus={entry === null}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="dose"
        label="Dose"
        placeholder="Amount and how often"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <DateField control={control} name="date" label="Start" {...dateRange} />
      <ListCard>
        <SwitchRow
          label="Stop this medicine"
          size="regular"
          value={hasStopDate.value}
          onChange={hasStopDate.onChange}
        />
      </ListCard>
      {hasStopDate.value && (
        <DateField control={control} name="stopDate" label="First day without it" {...dateRange} />
      )}
      <Notice
        tone={isUnconfirmed ? 'warning' : 'neutral'}
        title={entry ? formatConfirmation(entry) : undefined}
        message={isVet ? VET_MESSAGE : STAFF_MESSAGE}
      />
      {entry && (
        <Text variant="caption" color="textSecondary">
          For a change of dose, stop this one and add another, so that earlier visits keep theirs.
        </Text>
      )}
    </EntryForm>
  );
}
