import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/atoms/Text';
import { TextLink } from '@/components/atoms/TextLink';
import { LabeledCard } from '@/components/molecules/LabeledCard';

/** Notes beyond either limit start collapsed, which keeps the trend on the first screenful. */
const COLLAPSED_LINE_COUNT = 3;
const MAX_UNCOLLAPSED_LENGTH = 180;

export function PatientNotes({ notes }: { notes: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    notes.length > MAX_UNCOLLAPSED_LENGTH || notes.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <LabeledCard label="Notes" style={isCollapsible && styles.collapsibleCard}>
      <Text numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {notes}
      </Text>
      {isCollapsible && (
        <TextLink
          label={isExpanded ? 'Show less' : 'Show more'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </LabeledCard>
  );
}

const styles = StyleSheet.create({
  collapsibleCard: { paddingBottom: 0 },
});
