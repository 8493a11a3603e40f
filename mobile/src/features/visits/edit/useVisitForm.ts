import {
  createDecimalTextSchema,
  heartFailureSchema,
  notesSchema,
  weightKgSchema,
  type Visit,
} from '@thrum/core/records';
import { mergeNotes } from '@thrum/core/sync';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { useMutationFeedback } from '@/store/useMutationFeedback';
import { useUpdateVisitMutation, type VisitFields } from '../visitsApi';

type VisitFormValues = Omit<VisitFields, 'weightKg'> & { weightKg: string };

interface VisitFormState {
  form: UseFormReturn<VisitFormValues, unknown, VisitFields>;
  submitForm(onSaved: () => void): Promise<void>;
}

/** Unchanged notes are accepted at any length, because a merge can exceed the form's limit. */
function createVisitFormSchema(storedNotes: string): z.ZodType<VisitFields, VisitFormValues> {
  return z.object({
    weightKg: createDecimalTextSchema(weightKgSchema),
    heartFailure: heartFailureSchema,
    clinicianNotes: notesSchema.or(z.literal(storedNotes)),
  });
}

/** Saves only the fields that the user changed, so that edits synced meanwhile survive. */
export function useVisitForm(visit: Visit): VisitFormState {
  const awaitMutation = useMutationFeedback();
  const [updateVisit] = useUpdateVisitMutation();
  const [{ weightKg, heartFailure, clinicianNotes }] = useState(visit);
  const form = useSchemaForm(createVisitFormSchema(clinicianNotes), {
    defaultValues: { weightKg: String(weightKg), heartFailure, clinicianNotes },
    mode: 'onTouched',
  });

  function pickChangedFields(fields: VisitFields): Partial<VisitFields> {
    return {
      ...(fields.weightKg !== weightKg && { weightKg: fields.weightKg }),
      ...(fields.heartFailure !== heartFailure && { heartFailure: fields.heartFailure }),
      clinicianNotes: mergeNotes({
        base: clinicianNotes,
        local: fields.clinicianNotes,
        remote: visit.clinicianNotes,
      }),
    };
  }

  return {
    form,
    submitForm: async (onSaved) => {
      await form.handleSubmit(async (fields) => {
        const changedFields = pickChangedFields(fields);
        if (await awaitMutation(updateVisit({ visitId: visit.id, changedFields }))) onSaved();
      })();
    },
  };
}
