import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { PickerField } from '@/components/molecules/PickerField';
import { formatDate } from '@/formatting/dates';
import { useServices } from '@/store/contexts';
import { getBirthDateRange, type PatientFormControl } from './patientFormSchema';

const LABEL = 'Date of birth';

export function BirthDateField({ control }: { control: PatientFormControl }): ReactElement {
  const { DatePicker } = useServices();
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  const picker = useDialogControl();
  const range = getBirthDateRange(new Date());

  function handlePick(date: string | null): void {
    picker.close();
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
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePicker
          {...range}
          title={LABEL}
          initialDate={field.value ?? range.maximumDate}
          onPick={handlePick}
          onCancel={picker.close}
        />
      )}
    </>
  );
}
