import type { EditableText, ReportTextId } from '@thrum/core/report';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { spacing } from '@/theme/layout';

export const TEXT_LABELS: Record<ReportTextId, string> = {
  'owner-summary': 'Summary',
  'owner-next-steps': 'Next steps',
  'colleague-summary': 'Question or summary',
};

interface ReportTextCardProps {
  editableText: EditableText;
  onPress: () => void;
}

export function ReportTextCard({ editableText, onPress }: ReportTextCardProps): ReactElement {
  const { id, text, storedText } = editableText;
  return (
    <Card
      aria-label={`Edit ${TEXT_LABELS[id].toLowerCase()}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.heading}>
        <Text variant="overline" color="textSecondary">
          {TEXT_LABELS[id]}
        </Text>
        <Icon name="create-outline" size={18} color="textSecondary" />
      </View>
      <Text numberOfLines={4} color={text ? 'textPrimary' : 'textSecondary'}>
        {text || 'The report gives the next check. Tap to add steps.'}
      </Text>
      {storedText !== null && (
        <Text variant="caption" color="textSecondary">
          Written by {storedText.authorName}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
