import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/layout';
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

/** Hidden from screen readers: the control below it has the same text as its accessible name. */
function FieldLabel({ children }: { children: string }): ReactElement {
  return (
    <Text aria-hidden variant="overline" color="textSecondary">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
