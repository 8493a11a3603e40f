import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/layout';
import { FieldLabel } from '../atoms/FieldLabel';
import { Text } from '../atoms/Text';

export interface FieldProps {
  label: string;
  /** Replaces hint while it is defined. */
  error?: string;
  hint?: string;
}

/** Sets a label above a form control and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
