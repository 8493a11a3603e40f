import type { Patient } from '@thrum/core/records';
import { mergePatient } from '@thrum/core/sync';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { useRecordForm } from '@/features/sync/useRecordForm';
import { useClinicSettings } from '@/store/contexts';
import { useSaveErrorHandler } from '@/store/useMutationFeedback';
import { playHaptic } from '@/theme/haptics';
import { formatNameWithOwner } from '../patientLabels';
import type { AssessedPatient } from '../PatientLoader';
import {
  useCreatePatientMutation,
  useLazyFindDuplicatePatientsQuery,
  useUpdatePatientMutation,
} from '../patientsApi';
import { useToday } from '../useToday';
import {
  createPatientFormSchema,
  getFormValues,
  type PatientFormContext,
  type PatientFormValues,
  type ProfileValues,
} from './patientFormSchema';

type SaveHandler = (patient: Patient) => unknown;

export interface PatientFormState {
  form: UseFormReturn<PatientFormValues, unknown, ProfileValues>;
  /** Set when another patient with the same practice ID, or name and owner, stopped a save. */
  duplicateWarning: { message: string; saveAnyway: () => Promise<void> } | null;
  dismissDuplicate: () => void;
  submitForm: (onSaved: SaveHandler) => Promise<void>;
}

/** Edits dog, or adds a patient when dog is null. */
export function usePatientForm(dog: AssessedPatient | null): PatientFormState {
  const handleSaveError = useSaveErrorHandler('save patient');
  const [createPatient] = useCreatePatientMutation();
  const [updatePatient] = useUpdatePatientMutation();
  const [findDuplicatePatients] = useLazyFindDuplicatePatientsQuery();
  const [duplicateWarning, setDuplicateWarning] =
    useState<PatientFormState['duplicateWarning']>(null);

  const [context] = useState<PatientFormContext>({
    openedDog: dog && { patient: dog.patient, lastWeightKg: dog.assessment.lastWeighing.weightKg },
    weightUnit: useClinicSettings().weightUnit,
    today: useToday(),
  });
  const [schema] = useState(() => createPatientFormSchema(context));
  const form = useSchemaForm(schema, { defaultValues: getFormValues(context), mode: 'onTouched' });
  // A new patient has no record: it uses the draft only, and never calls mergeEdit.
  const mergeEdit = useRecordForm({
    draftKey: `patient:${dog?.patient.id ?? 'new'}`,
    form,
    record: dog?.patient as Patient,
    mergeVersions: mergePatient,
  });

  async function describeDuplicate(values: ProfileValues): Promise<string | null> {
    const { name, ownerLabel, practiceId } = values;
    const openedPatient = context.openedDog?.patient;
    const isSameIdentity =
      name === openedPatient?.name &&
      ownerLabel === openedPatient.ownerLabel &&
      practiceId === openedPatient.practiceId;
    if (isSameIdentity) return null;

    const matches = await findDuplicatePatients({ name, ownerLabel, practiceId }).unwrap();
    const hasSameId = (patient: Patient): boolean =>
      practiceId !== '' && patient.practiceId.toLowerCase() === practiceId.toLowerCase();
    const duplicate = matches
      .filter(({ id }) => id !== openedPatient?.id)
      .find((patient) => hasSameId(patient) || !patient.practiceId || !practiceId);
    if (duplicate === undefined) return null;
    return hasSameId(duplicate)
      ? `${formatNameWithOwner(duplicate)} already has the ID ${duplicate.practiceId}.`
      : `${formatNameWithOwner(duplicate)} is already on your list.`;
  }

  function writePatient(values: ProfileValues): Promise<Patient> {
    if (dog === null) return createPatient(values).unwrap();
    const edit = mergeEdit((openedPatient) => ({ ...openedPatient, ...values }));
    return updatePatient({ patientId: dog.patient.id, edit }).unwrap();
  }

  async function saveValues(
    values: ProfileValues,
    onSaved: SaveHandler,
    allowsDuplicate: boolean,
  ): Promise<void> {
    try {
      const message = allowsDuplicate ? null : await describeDuplicate(values);
      if (message !== null) {
        setDuplicateWarning({ message, saveAnyway: () => saveValues(values, onSaved, true) });
        return;
      }
      const patient = await writePatient(values);
      setDuplicateWarning(null);
      playHaptic('success');
      await onSaved(patient);
    } catch (error) {
      handleSaveError(error);
    }
  }

  return {
    form,
    duplicateWarning,
    dismissDuplicate: () => setDuplicateWarning(null),
    submitForm: async (onSaved) => {
      await form.handleSubmit(
        (values) => saveValues(values, onSaved, false),
        () => playHaptic('error'),
      )();
    },
  };
}
