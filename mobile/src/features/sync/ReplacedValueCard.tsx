import type { ReplacedValue } from '@thrum/core/records';
import { joinParts } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { ButtonRow } from '@/components/molecules/ButtonRow';
import { formatDate, formatTime } from '@/formatting/dates';
import { radii, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import type { ReplacedValueDescription } from './describeReplacedValue';

interface ReplacedValueCardProps {
  replacedValue: ReplacedValue;
  description: ReplacedValueDescription;
  /** False when only a veterinarian may choose. */
  canSettle: boolean;
  onKeepCurrent: () => unknown;
  onRestore: () => unknown;
}

export function ReplacedValueCard({
  replacedValue: { type, authorName, writtenAt },
  description: { subject, currentText, replacedText },
  canSettle,
  onKeepCurrent,
  onRestore,
}: ReplacedValueCardProps): ReactElement {
  const styles = useStyles();
  const isDeletion = type === 'remove';
  const attribution = joinParts([
    !isDeletion && 'Replaced',
    authorName,
    writtenAt && `${formatDate(writtenAt)}, ${formatTime(writtenAt)}`,
  ]);

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="bodyStrong">
        {subject}
      </Text>
      <View accessible style={styles.version}>
        <Text variant="caption" color="textSecondary">
          On the record now
        </Text>
        <Text>{currentText}</Text>
      </View>
      <View accessible style={[styles.version, styles.replacedVersion]}>
        <Text variant="caption" color="warningText">
          {attribution}
        </Text>
        <Text>{isDeletion ? 'Deleted it, without seeing a later change' : replacedText}</Text>
      </View>
      {canSettle ? (
        <ButtonRow>
          <Button
            label={isDeletion ? 'Keep it' : 'Keep current'}
            variant="secondary"
            ignoresDoubleTap
            onPress={onKeepCurrent}
          />
          <Button
            label={isDeletion ? 'Delete it' : 'Use replaced'}
            variant={isDeletion ? 'destructiveSecondary' : 'secondary'}
            ignoresDoubleTap
            onPress={onRestore}
          />
        </ButtonRow>
      ) : (
        <Text variant="caption" color="textSecondary">
          A veterinarian needs to choose.
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  version: { padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.track },
  replacedVersion: { backgroundColor: colors.warningTint },
}));
