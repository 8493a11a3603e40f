import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '@/theme/layout';
import { Card } from '../atoms/Card';
import { SectionLabel } from './Section';

interface LabeledCardProps {
  label: string;
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function LabeledCard({ label, onPress, style, children }: LabeledCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={[styles.card, style]}>
      <SectionLabel>{label}</SectionLabel>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.md },
});
