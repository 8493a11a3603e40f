import { SITE_LABELS } from '@thrum/core/clinical';
import type { Site } from '@thrum/core/records';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Divider } from '@/components/atoms/Divider';
import { GradeNumber } from '@/components/atoms/GradeNumber';
import { GradeWord } from '@/components/atoms/GradeWord';
import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { TextLink } from '@/components/atoms/TextLink';
import { SITE_PLACEMENTS } from '@/features/recording/SiteGuide';
import { borderWidths, radii, sizes, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import { needsRetake, type ExamRow, type ExamRowStatus } from './examRows';

const MARKER_SIZE = 28;

const STATUS_LABELS: Partial<Record<ExamRowStatus, string>> = {
  next: 'Next',
  skipped: 'Skipped',
  analyzing: 'Analyzing…',
  not_analyzed: 'Saved, not analyzed',
  unreadable: 'Unreadable',
  low_confidence: 'Low confidence',
};

const UNRECORDED_STATUSES: ExamRowStatus[] = ['current', 'next', 'later', 'skipped'];

interface ExamSiteListProps {
  rows: ExamRow[];
  isRecording: boolean;
  onRetake: (site: Site) => void;
}

export function ExamSiteList({ rows, isRecording, onRetake }: ExamSiteListProps): ReactElement {
  const styles = useStyles();
  return (
    <Card role="list" aria-label="Sites" padding="none">
      {rows.map((row, index) => (
        <Fragment key={row.site}>
          {index > 0 && <Divider />}
          <View role="listitem" style={[styles.row, row.status === 'current' && styles.currentRow]}>
            <RowMarker row={row} number={index + 1} />
            <Text variant="subtitle" style={styles.site}>
              {SITE_LABELS[row.site]}
            </Text>
            <RowStatus row={row} isRecording={isRecording} />
            {needsRetake(row) && <TextLink label="Retake" onPress={() => onRetake(row.site)} />}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

function RowMarker({ row, number }: { row: ExamRow; number: number }): ReactElement {
  const styles = useStyles();
  if (needsRetake(row)) return <Icon name="alert-circle" size={MARKER_SIZE} color="warningText" />;
  if (!UNRECORDED_STATUSES.includes(row.status)) {
    return (
      <View style={[styles.marker, styles.recordedMarker]}>
        <Icon name="checkmark" size={18} color="onPrimary" />
      </View>
    );
  }
  const isCurrent = row.status === 'current';
  return (
    <View aria-hidden style={[styles.marker, isCurrent && styles.currentMarker]}>
      <Text
        variant="captionStrong"
        color={isCurrent ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={1}
      >
        {number}
      </Text>
    </View>
  );
}

function RowStatus({ row, isRecording }: { row: ExamRow; isRecording: boolean }): ReactElement {
  const styles = useStyles();
  const { site, status, grade } = row;
  if (status === 'graded') {
    return (
      <View style={styles.grade}>
        <GradeWord grade={grade} />
        <GradeNumber grade={grade} />
      </View>
    );
  }
  if (status === 'current') {
    return (
      <Text variant="bodyStrong" color="accentText">
        {isRecording ? 'Recording' : 'Now'}
      </Text>
    );
  }
  return (
    <Text variant="captionStrong" color={needsRetake(row) ? 'warningText' : 'textSecondary'}>
      {STATUS_LABELS[status] ?? SITE_PLACEMENTS[site].side}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.cardPadding,
  },
  currentRow: { backgroundColor: colors.accentTint },
  site: { flexGrow: 1 },
  grade: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: borderWidths.selected,
    borderColor: colors.iconMuted,
  },
  currentMarker: { borderColor: colors.accent, backgroundColor: colors.accent },
  recordedMarker: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
