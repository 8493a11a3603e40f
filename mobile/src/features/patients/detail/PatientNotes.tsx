import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { Text } from '@/components/atoms/Text';
import { TextLink } from '@/components/atoms/TextLink';
import { spacing } from '@/theme/layout';

/** Notes beyond either limit start collapsed, which keeps the trend on the first screenful. */
const COLLAPSED_LINE_COUNT = 3;
const MAX_UNCOLLAPSED_LENGTH = 180;

export function PatientNotes({ notes }: { notes: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    notes.length > MAX_UNCOLLAPSED_LENGTH || notes.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <Card style={[styles.card, isCollapsible && styles.collapsibleCard]}>
      <SectionLabel>Notes</SectionLabel>
      <Text numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {notes}
      </Text>
      {isCollapsible && (
        <TextLink
          label={isExpanded ? 'Show less' : 'Show more'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  collapsibleCard: { paddingBottom: 0 },
});
