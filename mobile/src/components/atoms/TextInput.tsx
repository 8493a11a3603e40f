import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputInstance,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { spacing } from '@/theme/layout';
import { maxFontScales, textStyles } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<TextInputInstance>;
}

/** Fills a FieldBox, whose border shows the focus. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={maxFontScales.body}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    // Android adds its own padding to any side that is unset.
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
    fontSize: textStyles.body.fontSize,
  },
});
