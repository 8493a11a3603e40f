import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { TextLink } from '@/components/atoms/TextLink';
import type { RejectedChange } from '@/services/sync/SyncStatus';
import { spacing } from '@/theme/layout';
import { describeRejectedRecord, describeRejectionReason } from './syncLabels';

interface RejectedChangeCardProps {
  change: RejectedChange;
  onDiscard: () => void;
}

export function RejectedChangeCard({ change, onDiscard }: RejectedChangeCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="bodyStrong">{change.patientName}</Text>
          <Text variant="caption" color="textSecondary">
            {describeRejectedRecord(change)}
          </Text>
        </View>
        <TextLink label="Discard" color="dangerText" onPress={onDiscard} />
      </View>
      <Text variant="caption">{describeRejectionReason(change)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
