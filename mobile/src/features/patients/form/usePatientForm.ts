import type { Patient } from '@thrum/core/records';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { useToast } from '@/components/molecules/Toast';
import type { PatientFields } from '@/services/database/Repositories';
import { describeSaveError } from '@/store/api';
import { playHaptic } from '@/theme/haptics';
import {
  useCreatePatientMutation,
  useLazyFindDuplicatePatientsQuery,
  useUpdatePatientMutation,
} from '../patientsApi';
import {
  createPatientFormSchema,
  EMPTY_FORM_VALUES,
  getFormValues,
  pickChangedFields,
  type PatientFormValues,
} from './patientFormSchema';

export interface PatientFormState {
  form: UseFormReturn<PatientFormValues, unknown, PatientFields>;
  /** Another patient with the entered name and owner, which stopped the last save. */
  duplicate: Patient | null;
  dismissDuplicate: () => void;
  /** Validates and saves. While duplicate is set, it saves despite the duplicate. */
  submitForm: (onSaved: (patient: Patient) => void) => Promise<void>;
}

/** Edits patient, or adds a new one when patient is null. */
export function usePatientForm(patient: Patient | null): PatientFormState {
  const showToast = useToast();
  const [createPatient] = useCreatePatientMutation();
  const [updatePatient] = useUpdatePatientMutation();
  const [findDuplicatePatients] = useLazyFindDuplicatePatientsQuery();
  const [duplicate, setDuplicate] = useState<Patient | null>(null);

  const [schema] = useState(() => createPatientFormSchema(new Date(), patient?.notes ?? ''));
  const form = useSchemaForm(schema, {
    defaultValues: patient ? getFormValues(patient, new Date()) : EMPTY_FORM_VALUES,
    mode: 'onTouched',
  });
  const { dirtyFields } = form.formState;

  async function findDuplicate({ name, ownerLabel }: PatientFields): Promise<Patient | null> {
    if (!dirtyFields.name && !dirtyFields.ownerLabel) return null;
    const matches = await findDuplicatePatients({ name, ownerLabel }).unwrap();
    return matches.find(({ id }) => id !== patient?.id) ?? null;
  }

  function writePatient(fields: PatientFields): Promise<Patient> {
    if (patient === null) return createPatient(fields).unwrap();
    const changedFields = pickChangedFields(fields, dirtyFields);
    return updatePatient({ patientId: patient.id, changedFields }).unwrap();
  }

  async function saveFields(
    fields: PatientFields,
    onSaved: (patient: Patient) => void,
  ): Promise<void> {
    try {
      const unconfirmedDuplicate = duplicate === null ? await findDuplicate(fields) : null;
      setDuplicate(unconfirmedDuplicate);
      if (unconfirmedDuplicate !== null) return;
      onSaved(await writePatient(fields));
      playHaptic('success');
    } catch (error) {
      showToast(describeSaveError(error), 'danger');
    }
  }

  return {
    form,
    duplicate,
    dismissDuplicate: () => setDuplicate(null),
    submitForm: async (onSaved) => {
      await form.handleSubmit(
        (fields) => saveFields(fields, onSaved),
        () => playHaptic('error'),
      )();
    },
  };
}
