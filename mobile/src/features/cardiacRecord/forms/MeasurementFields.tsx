import type { ReactElement, ReactNode } from 'react';
import { useController, useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldBox, useFocusState } from '@/components/atoms/FieldBox';
import { Icon } from '@/components/atoms/Icon';
import { Pressable } from '@/components/atoms/Pressable';
import { Text } from '@/components/atoms/Text';
import { TextInput } from '@/components/atoms/TextInput';
import { useIsLargeText } from '@/components/hooks/windowSize';
import { Field } from '@/components/molecules/Field';
import { sizes, spacing } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import type { MeasurementField, TestFormValues } from './testFormSchema';

/** Edits the imaging and blood values of the enclosing FormProvider's TestFormValues. */
export function MeasurementFields(): ReactElement {
  const { errors } = useFormState<TestFormValues>();
  const joinErrors = (...names: MeasurementField[]): string =>
    names.flatMap((name) => errors[name]?.message ?? []).join('\n');

  return (
    <>
      <Field label="Echo" error={joinErrors('laAo', 'lviddCm')}>
        <View style={styles.row}>
          <MeasurementInput name="laAo" label="LA:Ao" />
          <MeasurementInput name="lviddCm" label="LVIDd">
            <LengthUnitButton />
          </MeasurementInput>
        </View>
      </Field>
      <Field label="X-ray and blood" error={joinErrors('vhs', 'vlas', 'ntProBnpPmolL')}>
        <View style={styles.row}>
          <MeasurementInput name="vhs" label="VHS" />
          <MeasurementInput name="vlas" label="VLAS" />
          <MeasurementInput name="ntProBnpPmolL" label="NT-proBNP" isWide>
            <Text variant="caption" color="textSecondary" style={styles.unit}>
              pmol/L
            </Text>
          </MeasurementInput>
        </View>
      </Field>
    </>
  );
}

interface MeasurementInputProps {
  name: MeasurementField;
  label: string;
  isWide?: boolean;
  /** The unit. */
  children?: ReactNode;
}

function MeasurementInput({ name, label, isWide, children }: MeasurementInputProps): ReactElement {
  const { field, fieldState } = useController<TestFormValues, MeasurementField>({ name });
  const { ref, value, onChange, onBlur } = field;
  const isLargeText = useIsLargeText();
  const [isFocused, focusHandlers] = useFocusState({ onBlur });

  return (
    <View
      style={[
        styles.cell,
        (isWide || isLargeText) && styles.wideCell,
        isWide && isLargeText && styles.fullCell,
      ]}
    >
      <FieldBox isFocused={isFocused} hasError={fieldState.invalid}>
        <View style={styles.texts}>
          <Text aria-hidden variant="axisLabel" color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <TextInput
            ref={ref}
            aria-label={label}
            accessibilityHint={fieldState.error?.message}
            inputMode="decimal"
            value={value}
            onChangeText={onChange}
            {...focusHandlers}
            style={styles.input}
          />
        </View>
        {children}
      </FieldBox>
    </View>
  );
}

function LengthUnitButton(): ReactElement {
  const { field } = useController<TestFormValues, 'lviddUnit'>({ name: 'lviddUnit' });
  const { trigger } = useFormContext<TestFormValues>();
  const otherUnit = field.value === 'cm' ? 'mm' : 'cm';

  return (
    <Pressable
      aria-label={`Unit: ${field.value}. Change to ${otherUnit}`}
      haptic="selection"
      feedback="opacity"
      onPress={() => {
        field.onChange(otherUnit);
        void trigger('lviddCm');
      }}
      style={styles.unitButton}
    >
      <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {field.value}
      </Text>
      <Icon name="swap-vertical" size={14} color="accent" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: 72 },
  wideCell: { flexBasis: 128 },
  fullCell: { flexBasis: '100%' },
  texts: { flex: 1, flexDirection: 'row', alignSelf: 'stretch' },
  // The input fills the box under the label, so that the whole box takes a tap.
  label: { position: 'absolute', top: 6, left: spacing.md },
  input: {
    paddingTop: 23,
    paddingBottom: 7,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    fontWeight: '600',
  },
  unit: { alignSelf: 'flex-end', marginRight: spacing.md, marginBottom: spacing.sm },
  unitButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
});
