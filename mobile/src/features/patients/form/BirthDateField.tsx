import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { PickerField } from '@/components/molecules/PickerField';
import { formatDate } from '@/formatting/dates';
import { useServices } from '@/store/contexts';
import { getBirthDateRange, type PatientFormControl } from './patientFormSchema';

const LABEL = 'Date of birth';

export function BirthDateField({ control }: { control: PatientFormControl }): ReactElement {
  const { DatePicker } = useServices();
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const range = getBirthDateRange(new Date());

  function handlePick(date: string | null): void {
    setIsPickerOpen(false);
    field.onChange(date);
    field.onBlur();
  }

  return (
    <>
      <PickerField
        label={LABEL}
        icon="calendar-outline"
        valueText={field.value === null ? null : formatDate(field.value)}
        placeholder="Unknown"
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          {...range}
          title={LABEL}
          initialDate={field.value ?? range.maximumDate}
          onPick={handlePick}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
