import { SEX_LABELS } from '@thrum/core/clinical';
import { sexSchema } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/molecules/Field';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { spacing } from '@/theme/layout';
import type { PatientFormControl } from './patientFormSchema';
import { Switch } from './Switch';

export function SexFields({ control }: { control: PatientFormControl }): ReactElement {
  const { field: sex } = useController({ control, name: 'sex' });
  const { field: neutered } = useController({ control, name: 'neutered' });

  return (
    <View style={styles.row}>
      <View style={styles.sex}>
        <Field label="Sex">
          <SegmentedControl
            label="Sex"
            options={sexSchema.options}
            optionLabels={SEX_LABELS}
            value={sex.value}
            onChange={sex.onChange}
          />
        </Field>
      </View>
      <Field label="Neutered">
        <Switch label="Neutered" value={neutered.value} onChange={neutered.onChange} />
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  sex: { flexGrow: 1, flexBasis: 224 },
});
