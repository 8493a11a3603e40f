import type { AgeUnit } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextLink } from '@/components/atoms/TextLink';
import { FormTextField } from '@/components/molecules/FormTextField';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { useClinicSettings } from '@/store/contexts';
import { spacing } from '@/theme/layout';
import { useToday } from '../useToday';
import { DateField } from './DateField';
import { getPastDateRange, type PatientFormControl } from './patientFormSchema';

const AGE_UNITS: AgeUnit[] = ['weeks', 'months', 'years'];
const AGE_UNIT_LABELS = { weeks: 'Weeks', months: 'Months', years: 'Years' };

export function AgeAndWeightFields({ control }: { control: PatientFormControl }): ReactElement {
  const { field: isAgeEstimated } = useController({ control, name: 'isAgeEstimated' });
  const { field: ageUnit } = useController({ control, name: 'ageUnit' });
  const { weightUnit } = useClinicSettings();
  const today = useToday();

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <View style={styles.column}>
          {isAgeEstimated.value ? (
            <FormTextField
              control={control}
              name="estimatedAge"
              label="Estimated age"
              suffix={ageUnit.value}
              inputMode="decimal"
            />
          ) : (
            <DateField
              control={control}
              name="birthDate"
              label="Date of birth"
              placeholder="Unknown"
              {...getPastDateRange(today)}
            />
          )}
        </View>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="weight"
            label="Weight"
            suffix={weightUnit}
            inputMode="decimal"
          />
        </View>
      </View>
      {isAgeEstimated.value && (
        <View style={styles.units}>
          <SegmentedControl
            label="Age in"
            size="inline"
            options={AGE_UNITS}
            optionLabels={AGE_UNIT_LABELS}
            value={ageUnit.value}
            onChange={ageUnit.onChange}
          />
        </View>
      )}
      <TextLink
        label={isAgeEstimated.value ? 'Enter date of birth instead' : 'Estimate age instead'}
        onPress={() => isAgeEstimated.onChange(!isAgeEstimated.value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The link's touch target already supplies part of the gap to the next field.
  fields: { marginBottom: -spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  units: { alignItems: 'flex-start', marginTop: spacing.xs },
});
