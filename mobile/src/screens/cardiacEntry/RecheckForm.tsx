import type { RecheckEntry } from '@thrum/core/records';
import { AWAITING_IMAGING_LABEL } from '@thrum/core/summary';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Text } from '@/components/atoms/Text';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { DueDateControl } from '@/components/molecules/DueDateControl';
import { FormTextField } from '@/components/molecules/FormTextField';
import { ListCard } from '@/components/molecules/ListCard';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { buildRecheck } from '@/features/cardiacRecord/entryEdits';
import { getPlanDateRange, recheckFormSchema } from '@/features/cardiacRecord/forms/entrySchemas';
import { DateField } from '@/features/patients/form/DateField';
import { EntryForm, type EntryProps } from './EntryForm';

/** The newest entry's wait for imaging is over once a test result or diagnosis follows it. */
function isImagingAwaited(
  entry: RecheckEntry | null,
  { assessment }: EntryProps<'recheck'>['dog'],
): boolean {
  const { recheck, awaitingImagingSince } = assessment.history;
  if (entry === null || entry.id === recheck?.id) return awaitingImagingSince !== null;
  return entry.isAwaitingImaging;
}

export function RecheckForm({ dog, entry }: EntryProps<'recheck'>): ReactElement {
  const { today } = dog;
  const [wasAwaitingImaging] = useState(() => isImagingAwaited(entry, dog));
  const form = useSchemaForm(recheckFormSchema, {
    defaultValues: {
      dueDate: entry?.dueDate ?? null,
      plan: entry?.plan ?? '',
      isAwaitingImaging: wasAwaitingImaging,
    },
  });
  const { control } = form;
  const { field: dueDate } = useController({ control, name: 'dueDate' });
  const { field: isAwaitingImaging } = useController({ control, name: 'isAwaitingImaging' });

  return (
    <EntryForm
      kind="recheck"
      {...{ dog, entry, form }}
      buildEntries={(values, author) => [buildRecheck(entry, wasAwaitingImaging, values, author)]}
    >
      <DateField
        control={control}
        name="dueDate"
        label="Due"
        placeholder="No date"
        {...getPlanDateRange(today)}
      />
      <DueDateControl
        label="Due in"
        startDate={today}
        value={dueDate.value}
        onChange={dueDate.onChange}
      />
      <FormTextField control={control} name="plan" label="Plan" placeholder="Optional" />
      <ListCard>
        <SwitchRow
          label={AWAITING_IMAGING_LABEL}
          size="regular"
          value={isAwaitingImaging.value}
          onChange={isAwaitingImaging.onChange}
        />
      </ListCard>
      <Text variant="caption" color="textSecondary">
        A dog stays under Awaiting imaging until a test result is added.
      </Text>
    </EntryForm>
  );
}
