import { clinicSettingsSchema } from '@thrum/core/clinic';
import { clinicNameSchema } from '@thrum/core/records';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { useRequest } from '@/features/session/useRequest';
import { useFormDraft } from '@/features/sync/useRecordForm';
import { listReplacedValues } from '@/services/clinic/clinicEdits';
import { useClinic } from '@/store/contexts';
import { useClinicRequests } from './useClinicRequests';

const clinicFormSchema = clinicSettingsSchema.extend({ clinicName: clinicNameSchema });
export type ClinicValues = z.infer<typeof clinicFormSchema>;

export const CLINIC_FIELD_LABELS: Record<keyof ClinicValues, string> = {
  clinicName: 'Clinic name',
  phone: 'Phone',
  email: 'Email',
  address: 'Address',
  weightUnit: 'Weights',
  paperSize: 'Paper',
};
export const WEIGHT_UNIT_LABELS = { kg: 'Kilograms', lb: 'Pounds' };
export const PAPER_SIZE_LABELS = { a4: 'A4', letter: 'Letter' };

interface ClinicForm {
  control: Control<ClinicValues>;
  isDirty: boolean;
  errorMessage: string | null;
  saveClinic(onSaved: () => void): Promise<void>;
}

/** Saves only the changed fields, so that what a colleague changed meanwhile stays. */
export function useClinicForm(): ClinicForm {
  const { user, settings } = useClinic();
  const { saveEdits } = useClinicRequests();
  const { errorMessage, runRequest } = useRequest();
  const defaultValues: ClinicValues = { ...settings, clinicName: user.clinicName };
  const form = useSchemaForm(clinicFormSchema, { defaultValues });
  const { control, handleSubmit, formState } = form;
  const getInitialValues = useFormDraft('clinic', form, { record: defaultValues });

  function saveChangedFields(values: ClinicValues): Promise<void> {
    const initialValueByName = new Map(Object.entries(getInitialValues()));
    const changedEntries = Object.entries(values).filter(
      ([name, value]) => value !== initialValueByName.get(name),
    );
    const edits = Object.fromEntries(changedEntries);
    return saveEdits(
      edits,
      listReplacedValues(edits, { base: getInitialValues(), remote: defaultValues }),
    );
  }

  return {
    control,
    isDirty: formState.isDirty,
    errorMessage,
    saveClinic: (onSaved) =>
      handleSubmit((values) => runRequest(() => saveChangedFields(values).then(onSaved)))(),
  };
}
