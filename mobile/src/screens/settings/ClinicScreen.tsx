import { canManageClinic, clinicSettingsSchema } from '@thrum/core/clinic';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { Field } from '@/components/molecules/Field';
import { FormTextField } from '@/components/molecules/FormTextField';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Notice } from '@/components/molecules/Notice';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Screen } from '@/components/templates/Screen';
import {
  CLINIC_FIELD_LABELS as LABELS,
  PAPER_SIZE_LABELS,
  useClinicForm,
  WEIGHT_UNIT_LABELS,
  type ClinicValues,
} from '@/features/clinic/useClinicForm';
import type { ScreenProps } from '@/navigation/routes';
import { useUnsavedChangesGuard } from '@/navigation/useUnsavedChangesGuard';
import { useClinic, useUser } from '@/store/contexts';
import { spacing } from '@/theme/layout';

export function ClinicScreen({ navigation }: ScreenProps<'Clinic'>): ReactElement {
  const isManager = canManageClinic(useUser());
  const { control, isDirty, errorMessage, saveClinic } = useClinicForm();
  const guard = useUnsavedChangesGuard(isDirty);

  function closeScreen(): void {
    guard.allowNavigation();
    navigation.goBack();
  }

  const footer = isManager && (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button label="Save clinic" onPress={() => saveClinic(closeScreen)} />
    </>
  );

  return (
    <Screen
      header={<NavigationBar title="Clinic" onBack={navigation.goBack} />}
      contentStyle={isManager && styles.form}
      footer={footer}
    >
      {isManager ? <ClinicFields control={control} /> : <ClinicSummary />}
      {guard.dialog}
    </Screen>
  );
}

function ClinicFields({ control }: { control: Control<ClinicValues> }): ReactElement {
  const { field: weightUnit } = useController({ control, name: 'weightUnit' });
  const { field: paperSize } = useController({ control, name: 'paperSize' });

  return (
    <>
      <FormTextField
        control={control}
        name="clinicName"
        label={LABELS.clinicName}
        autoCapitalize="words"
      />
      <Field label={LABELS.weightUnit} hint="For the whole clinic. Saved weights are converted.">
        <SegmentedControl
          label={LABELS.weightUnit}
          options={clinicSettingsSchema.shape.weightUnit.options}
          optionLabels={WEIGHT_UNIT_LABELS}
          value={weightUnit.value}
          onChange={weightUnit.onChange}
        />
      </Field>
      <Field label={LABELS.paperSize}>
        <SegmentedControl
          label={LABELS.paperSize}
          options={clinicSettingsSchema.shape.paperSize.options}
          optionLabels={PAPER_SIZE_LABELS}
          value={paperSize.value}
          onChange={paperSize.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="phone"
        label={LABELS.phone}
        hint="Contact details are printed on reports."
        keyboardType="phone-pad"
      />
      <FormTextField
        control={control}
        name="email"
        label={LABELS.email}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        multiline
        control={control}
        name="address"
        label={LABELS.address}
        autoCapitalize="words"
      />
    </>
  );
}

function ClinicSummary(): ReactElement {
  const { user, settings } = useClinic();
  const rows = [
    [LABELS.clinicName, user.clinicName],
    [LABELS.weightUnit, WEIGHT_UNIT_LABELS[settings.weightUnit]],
    [LABELS.paperSize, PAPER_SIZE_LABELS[settings.paperSize]],
    [LABELS.phone, settings.phone],
    [LABELS.email, settings.email],
    [LABELS.address, settings.address],
  ];

  return (
    <>
      <ListCard>
        {rows.map(([label, value]) => (
          <ListRow key={label} size="input" title={label} subtitle={value || 'Not set'} />
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary">
        Ask a veterinarian or the clinic’s creator to change these.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xl },
});
