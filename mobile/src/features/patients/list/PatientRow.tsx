import { joinParts } from '@thrum/core/summary';
import { Fragment, memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { GradeNumber } from '@/components/atoms/GradeNumber';
import { GradeWord } from '@/components/atoms/GradeWord';
import { Icon } from '@/components/atoms/Icon';
import { Pressable } from '@/components/atoms/Pressable';
import { Text } from '@/components/atoms/Text';
import { useIsLargeText } from '@/components/hooks/windowSize';
import { describeGrade } from '@/formatting/text';
import type { PatientFilter, PatientListRow } from '@/services/database/Repositories';
import { borderWidths, radii, sizes, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import { formatPatientAge } from '../patientLabels';
import {
  describeCondition,
  describeNextStep,
  formatBreedLine,
  formatInlineDate,
  type StatusText,
} from './describeRow';

const EMPHASIS_PROPS = {
  none: { variant: 'caption', color: 'textSecondary' },
  strong: { variant: 'captionStrong', color: 'textPrimary' },
  accent: { variant: 'captionStrong', color: 'accentText' },
  warning: { variant: 'captionStrong', color: 'warningText' },
  flag: { variant: 'captionStrong', color: 'warningText' },
} as const;

/** The mean width of a character, and what the margins and the gap in a line leave unused. */
const CAPTION_CHARACTER_WIDTH = 6.4;
const LINE_INSETS = 82;

interface PatientRowProps {
  row: PatientListRow;
  filter: PatientFilter;
  today: string;
  /** Consecutive rows draw one card, whose corners the first and last rows round. */
  isFirst: boolean;
  isLast: boolean;
  onOpen: (row: PatientListRow) => void;
}

export const PatientRow = memo(function PatientRow({
  row,
  filter,
  today,
  isFirst,
  isLast,
  onOpen,
}: PatientRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const characterWidth = CAPTION_CHARACTER_WIDTH * useWindowDimensions().fontScale;
  const lineLength = (useSafeAreaFrame().width - LINE_INSETS) / characterWidth;
  const lineStyle = isLargeText ? undefined : styles.line;
  const { name, practiceId, breed, ownerLabel } = row.patient;
  const { grade, isClear, lastVisitDate, flags } = row.summary;
  const ageAndOwner = joinParts([formatPatientAge(row.patient), ownerLabel]);
  const seenText = lastVisitDate && `Seen ${formatInlineDate(lastVisitDate, today)}`;
  const conditions = describeCondition(row);
  const nextStep = describeNextStep(row, filter, today);
  const accessibilityLabelParts = [
    ...[name, practiceId && `ID ${practiceId}`, breed, ageAndOwner, describeGrade(grade)],
    ...flags.map(({ label }) => label),
    ...conditions.filter(({ emphasis }) => emphasis !== 'flag').map(({ text }) => text),
    ...[seenText, nextStep?.text],
  ];

  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      <Pressable
        aria-label={accessibilityLabelParts.filter(Boolean).join(', ')}
        feedback="opacity"
        onPress={() => onOpen(row)}
        style={[styles.row, !isFirst && styles.divided]}
      >
        <View style={lineStyle}>
          <View style={[styles.leading, styles.heading]}>
            <Text variant="subtitle" numberOfLines={1} style={styles.shrinking}>
              {name}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              ellipsizeMode="head"
              style={styles.minor}
            >
              {practiceId}
            </Text>
          </View>
          <View style={[styles.heading, styles.grade]}>
            <GradeWord grade={grade} isClear={isClear} />
            {grade !== null && <GradeNumber grade={grade} isClear={isClear} />}
          </View>
        </View>
        <View style={lineStyle}>
          {isLargeText ? (
            <Text {...EMPHASIS_PROPS.none}>{joinParts([breed, ageAndOwner])}</Text>
          ) : (
            <Text {...EMPHASIS_PROPS.none} numberOfLines={1} style={styles.shrinking}>
              {formatBreedLine(breed, ageAndOwner, lineLength - (seenText?.length ?? 0))}
            </Text>
          )}
          {seenText && (
            <Text {...EMPHASIS_PROPS.none} style={styles.fixed}>
              {seenText}
            </Text>
          )}
        </View>
        {(conditions.length > 0 || nextStep !== null) && (
          <View style={lineStyle}>
            <ConditionLine conditions={conditions} />
            {nextStep && (
              <Text {...EMPHASIS_PROPS[nextStep.emphasis]} style={styles.fixed}>
                {nextStep.text}
              </Text>
            )}
          </View>
        )}
      </Pressable>
    </View>
  );
});

function ConditionLine({ conditions }: { conditions: StatusText[] }): ReactElement {
  const styles = useStyles();
  return (
    <Text {...EMPHASIS_PROPS.none} style={styles.shrinking}>
      {conditions.map(({ text, emphasis }, index) => (
        <Fragment key={text}>
          {index > 0 && ' · '}
          {emphasis === 'flag' && (
            <>
              <Icon name="warning" size={13} color="warningText" />{' '}
            </>
          )}
          <Text {...EMPHASIS_PROPS[emphasis]}>{text}</Text>
        </Fragment>
      ))}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingHorizontal: spacing.cardPadding,
    borderColor: colors.border,
    borderLeftWidth: borderWidths.regular,
    borderRightWidth: borderWidths.regular,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: borderWidths.regular,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: spacing.cardGap,
    borderBottomWidth: borderWidths.regular,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingVertical: 7 },
  // FlashList ignores a height change of one pixel, so the row above can cover the first pixel.
  divided: {
    marginTop: 1,
    paddingTop: 6,
    borderTopWidth: borderWidths.regular,
    borderColor: colors.border,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  leading: { flexDirection: 'row', flexShrink: 1 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  // The grade's line box is taller than the name's.
  grade: { marginVertical: -2 },
  shrinking: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
  minor: { flexShrink: 0, maxWidth: 96 },
}));
