import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/layout';
import { textStyles } from '@/theme/typography';
import { FieldBox, useFocusState } from '../atoms/FieldBox';
import { Text } from '../atoms/Text';
import { TextInput, type TextInputProps } from '../atoms/TextInput';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** A unit, such as "kg". */
  suffix?: string;
  /** A control at the end of the field. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, focusHandlers] = useFocusState({ onFocus, onBlur });

  return (
    <Field label={label} error={error} hint={hint}>
      <FieldBox isFocused={isFocused} hasError={!!error}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...focusHandlers}
          style={[inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 96,
    // Longer text scrolls inside the field, which keeps the caret above the keyboard.
    maxHeight: 168,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    lineHeight: textStyles.body.lineHeight,
    textAlignVertical: 'top',
  },
  suffix: { paddingRight: spacing.lg },
});
