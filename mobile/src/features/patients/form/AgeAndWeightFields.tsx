import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextLink } from '@/components/atoms/TextLink';
import { FormTextField } from '@/components/molecules/FormTextField';
import { spacing } from '@/theme/layout';
import { BirthDateField } from './BirthDateField';
import type { PatientFormControl } from './patientFormSchema';

export function AgeAndWeightFields({ control }: { control: PatientFormControl }): ReactElement {
  const { field } = useController({ control, name: 'isAgeEstimated' });
  const isAgeEstimated = field.value;

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <View style={styles.column}>
          {isAgeEstimated ? (
            <FormTextField
              control={control}
              name="estAgeYears"
              label="Estimated age"
              suffix="years"
              inputMode="decimal"
            />
          ) : (
            <BirthDateField control={control} />
          )}
        </View>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="weightKg"
            label="Weight"
            suffix="kg"
            inputMode="decimal"
          />
        </View>
      </View>
      <TextLink
        label={isAgeEstimated ? 'Enter date of birth instead' : 'Estimate age instead'}
        onPress={() => field.onChange(!isAgeEstimated)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The link's touch target already supplies part of the gap to the next field.
  fields: { marginBottom: -spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
