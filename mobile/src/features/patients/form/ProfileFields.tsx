import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '@/components/molecules/FormTextField';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { spacing } from '@/theme/layout';
import { formatNameWithOwner } from '../patientLabels';
import { AgeAndWeightFields } from './AgeAndWeightFields';
import { BreedField } from './BreedField';
import { SexFields } from './SexFields';
import type { PatientFormState } from './usePatientForm';

interface ProfileFieldsProps {
  formState: PatientFormState;
  isNew: boolean;
  /** Called when the user saves despite the duplicate warning. */
  onSaveDuplicate: () => unknown;
}

export function ProfileFields({
  formState: { form, duplicate, dismissDuplicate },
  isNew,
  onSaveDuplicate,
}: ProfileFieldsProps): ReactElement {
  const { control } = form;
  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={isNew}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('breed')}
      />
      <BreedField control={control} />
      <SexFields control={control} />
      <AgeAndWeightFields control={control} />
      <FormTextField
        control={control}
        name="ownerLabel"
        label="Owner label"
        placeholder="Surname or client number"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
      />
      {duplicate && (
        <ConfirmDialog
          icon="copy-outline"
          title="Already a patient?"
          message={`${formatNameWithOwner(duplicate)} is already on your list. Save only if this is a different dog.`}
          confirmLabel="Save anyway"
          onConfirm={onSaveDuplicate}
          onClose={dismissDuplicate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
