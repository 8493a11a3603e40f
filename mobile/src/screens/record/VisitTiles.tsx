import { getVisitDate } from '@thrum/core/assessment';
import { formatWeight } from '@thrum/core/clinic';
import type { Visit } from '@thrum/core/records';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { formatDate } from '@/formatting/dates';
import { useClinicSettings } from '@/store/contexts';
import { radii, sizes, spacing } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

const TEXT_PROPS = { maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };

interface VisitTilesProps {
  /** Null when the first recording is to create the visit. */
  visit: Visit | null;
  onOpenFindings: () => void;
}

/** Shows which visit a recording goes to, and opens its exam findings. */
export function VisitTiles({ visit, onOpenFindings }: VisitTilesProps): ReactElement {
  const { weightUnit } = useClinicSettings();
  const [openedAt] = useState(() => new Date().toISOString());
  const weight = visit?.isWeightMeasured ? formatWeight(visit.weightKg, weightUnit) : null;

  return (
    <View style={styles.row}>
      <Card accessible padding="none" style={styles.tile}>
        <Text variant="caption" color="textSecondary" {...TEXT_PROPS}>
          {visit ? 'Visit' : 'New visit'}
        </Text>
        <Text variant="captionStrong" {...TEXT_PROPS}>
          {formatDate(visit ? getVisitDate(visit) : openedAt)}
        </Text>
      </Card>
      <Card
        aria-label={`Exam findings, weight today ${weight ?? 'not entered'}`}
        padding="none"
        onPress={onOpenFindings}
        style={styles.tile}
      >
        <Text variant="caption" color="textSecondary" {...TEXT_PROPS}>
          Weight today
        </Text>
        <Text variant="captionStrong" color="accentText" {...TEXT_PROPS}>
          {weight ?? 'Add'}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
});
