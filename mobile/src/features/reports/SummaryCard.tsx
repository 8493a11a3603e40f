import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { spacing } from '@/theme/layout';

interface SummaryCardProps {
  summary: string;
  onPress: () => void;
}

export function SummaryCard({ summary, onPress }: SummaryCardProps): ReactElement {
  return (
    <Card aria-label="Edit summary" onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <Text variant="overline" color="textSecondary">
          Summary
        </Text>
        <Icon name="create-outline" size={18} color="textSecondary" />
      </View>
      <Text numberOfLines={4} color={summary ? 'textPrimary' : 'textSecondary'}>
        {summary || 'No summary. Tap to write one.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
