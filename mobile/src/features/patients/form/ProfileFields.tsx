import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '@/components/molecules/FormTextField';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { spacing } from '@/theme/layout';
import { AgeAndWeightFields } from './AgeAndWeightFields';
import { BreedField } from './BreedField';
import { SexFields } from './SexFields';
import type { PatientFormState } from './usePatientForm';

interface ProfileFieldsProps {
  formState: PatientFormState;
  isNew: boolean;
}

export function ProfileFields({
  formState: { form, duplicateWarning, dismissDuplicate },
  isNew,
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
      <View style={styles.row}>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="ownerLabel"
            label="Owner label"
            placeholder="Surname"
            autoCapitalize="words"
            autoCorrect={false}
          />
        </View>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="practiceId"
            label="Practice ID"
            placeholder="Optional"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
      </View>
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
      />
      {duplicateWarning && (
        <ConfirmDialog
          icon="copy-outline"
          title="Already a patient?"
          message={`${duplicateWarning.message} Save only if this is a different dog.`}
          confirmLabel="Save anyway"
          onConfirm={duplicateWarning.saveAnyway}
          onClose={dismissDuplicate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
