import { DIAGNOSIS_LABELS, STAGE_LABELS } from '@thrum/core/clinical';
import { confirmedStageSchema, diagnosisSchema } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { Field } from '@/components/molecules/Field';
import { PickerField } from '@/components/molecules/PickerField';
import { RadioList } from '@/components/molecules/RadioList';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { TextField } from '@/components/molecules/TextField';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import type { DiagnosisValues } from './entrySchemas';

/** Edits the DiagnosisValues of the enclosing FormProvider. */
export function DiagnosisFields(): ReactElement {
  const diagnosis = useController<DiagnosisValues, 'diagnosis'>({ name: 'diagnosis' }).field;
  const stage = useController<DiagnosisValues, 'stage'>({ name: 'stage' });
  const note = useController<DiagnosisValues, 'diagnosisNote'>({ name: 'diagnosisNote' });
  const sheet = useDialogControl();

  return (
    <>
      <PickerField
        label="Diagnosis"
        icon="chevron-down"
        valueText={DIAGNOSIS_LABELS[diagnosis.value]}
        placeholder=""
        onPress={sheet.open}
      />
      {diagnosis.value === 'mmvd' && (
        <Field label="Stage" error={stage.fieldState.error?.message}>
          <SegmentedControl
            label="Stage"
            options={confirmedStageSchema.options}
            optionLabels={STAGE_LABELS}
            value={stage.field.value}
            onChange={stage.field.onChange}
          />
        </Field>
      )}
      {diagnosis.value === 'other' && (
        <TextField
          label="Disease"
          value={note.field.value}
          error={note.fieldState.error?.message}
          onChangeText={note.field.onChange}
        />
      )}
      {sheet.isOpen && (
        <BottomSheet title="Diagnosis" onClose={sheet.close}>
          <RadioList
            label="Confirmed as"
            options={diagnosisSchema.options}
            optionLabels={DIAGNOSIS_LABELS}
            value={diagnosis.value}
            onChange={(value) => {
              diagnosis.onChange(value);
              sheet.close();
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}
