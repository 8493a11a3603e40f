import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/layout';
import { Text } from '../atoms/Text';

interface SectionProps {
  label: string;
  children: ReactNode;
}

export function Section({ label, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel>{label}</SectionLabel>
      {children}
    </View>
  );
}

export function SectionLabel({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text role="heading" variant="overline" color="textSecondary">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
});
