import { findEarlierDueDate, type PatientAssessment } from '@thrum/core/assessment';
import { HEART_FAILURE_LABELS } from '@thrum/core/clinical';
import type { MedicationEntry } from '@thrum/core/records';
import { AWAITING_IMAGING_LABEL, listOtherDiagnosisLines } from '@thrum/core/summary';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chevron } from '@/components/atoms/Chevron';
import { Icon } from '@/components/atoms/Icon';
import { Pressable } from '@/components/atoms/Pressable';
import { Text } from '@/components/atoms/Text';
import { useIsLargeText } from '@/components/hooks/windowSize';
import { ListCard } from '@/components/molecules/ListCard';
import {
  countDaysBetween,
  formatDayCount,
  formatTimeUntilDue,
} from '@/features/patients/patientLabels';
import { formatDate } from '@/formatting/dates';
import { preventBreaksInDetails } from '@/formatting/text';
import { sizes, spacing } from '@/theme/layout';
import { describeHeadline, listCurrentNotes } from './describeHeadline';
import type { EntryKind } from './entryEdits';
import { formatConfirmation } from './entryLabels';

const LABEL_WIDTH = 88;

interface RecordCardProps {
  assessment: PatientAssessment;
  today: string;
  onOpenRecord: () => void;
  /** Adds an entry when entryId is absent. */
  onOpenEntry: (kind: EntryKind, entryId?: string) => void;
  onOpenVisit: (visitId: string) => void;
}

/** The dog today: diagnosis and stage, flags, medication and the next recheck. */
export function RecordCard({
  assessment,
  today,
  onOpenRecord,
  onOpenEntry,
  onOpenVisit,
}: RecordCardProps): ReactElement {
  const { heartFailure, medications, recheck, recheckDueDate, awaitingImagingSince } =
    assessment.history;
  const { title, details, confirmation } = describeHeadline(assessment);
  const visitFlags = assessment.flags.filter(({ kind }) => kind !== 'history');
  // No visit holds the flag for a future date, which concerns the newest one.
  const flaggedVisit =
    assessment.visits.find((visit) =>
      visit.assessment.flags.some(({ label }) => label === visitFlags.at(0)?.label),
    ) ?? assessment.visits[0];
  const isRecheckDone = !!recheck?.dueDate && recheckDueDate === null && !awaitingImagingSince;
  const openRecheck = isRecheckDone ? null : recheck;
  const earlierDueDate = findEarlierDueDate(assessment);
  const editRecheck = (): void => onOpenEntry('recheck', openRecheck?.id);

  return (
    <ListCard>
      <RecordRow onPress={onOpenRecord}>
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {confirmation !== null && (
            <Text variant="captionStrong">
              <Icon name="checkmark-circle" size={14} color="accent" /> {confirmation}
            </Text>
          )}
          {confirmation === null ? details : ` · ${preventBreaksInDetails(details)}`}
        </Text>
        {listOtherDiagnosisLines(assessment).map((line) => (
          <Text key={line} variant="captionStrong">
            {line}
          </Text>
        ))}
        {listCurrentNotes(assessment).map(({ code, text }) => (
          <Text key={code} variant="caption" color="textSecondary">
            {text}
          </Text>
        ))}
      </RecordRow>
      {visitFlags.length > 0 && (
        <RecordRow label="Flags" onPress={() => onOpenVisit(flaggedVisit.visit.id)}>
          {visitFlags.map(({ label }) => (
            <Value key={label} text={label} isWarning />
          ))}
        </RecordRow>
      )}
      {heartFailure && (
        <RecordRow
          label="Heart failure"
          onPress={() => onOpenEntry('heart_failure', heartFailure.id)}
        >
          <Value
            text={HEART_FAILURE_LABELS[heartFailure.status]}
            details={`since ${formatDate(heartFailure.date)}`}
            isWarning
          />
        </RecordRow>
      )}
      {awaitingImagingSince !== null && (
        <RecordRow label="Imaging" onPress={editRecheck}>
          <Value text={AWAITING_IMAGING_LABEL} isWarning />
          <Text variant="caption" color="textSecondary">
            Since {formatDate(awaitingImagingSince)} ·{' '}
            {formatDayCount(countDaysBetween(awaitingImagingSince, today))}
          </Text>
        </RecordRow>
      )}
      <RecordRow
        label="Medication"
        onPress={medications.length > 0 ? onOpenRecord : () => onOpenEntry('medication')}
      >
        {medications.map((medication) => (
          <MedicationValue key={medication.id} medication={medication} />
        ))}
        {medications.length === 0 && <Text color="textSecondary">None recorded</Text>}
      </RecordRow>
      <RecordRow label="Recheck" onPress={editRecheck}>
        {recheckDueDate === null ? (
          <Text color="textSecondary">None set</Text>
        ) : (
          <Value
            text={formatDate(recheckDueDate)}
            details={formatTimeUntilDue(recheckDueDate, today)}
            isWarning={recheckDueDate < today}
          />
        )}
        {earlierDueDate !== null && (
          <Text variant="captionStrong" color="warningText">
            The record has changed. Consider a recheck by {formatDate(earlierDueDate)}.
          </Text>
        )}
      </RecordRow>
      {!!openRecheck?.plan && (
        <RecordRow label="Plan" onPress={editRecheck}>
          <Text>{openRecheck.plan}</Text>
        </RecordRow>
      )}
    </ListCard>
  );
}

interface RecordRowProps {
  label?: string;
  onPress: () => void;
  children: ReactNode;
}

function RecordRow({ label, onPress, children }: RecordRowProps): ReactElement {
  const isInline = !useIsLargeText();
  return (
    <Pressable
      feedback="opacity"
      onPress={onPress}
      style={[styles.row, label === undefined && styles.headlineRow]}
    >
      <View style={[styles.growing, isInline && styles.inline]}>
        {label !== undefined && (
          <Text variant="caption" color="textSecondary" style={isInline && styles.label}>
            {label}
          </Text>
        )}
        <View style={isInline && styles.growing}>{children}</View>
      </View>
      <Chevron />
    </Pressable>
  );
}

interface ValueProps {
  text: string;
  details?: string;
  isWarning?: boolean;
}

function Value({ text, details, isWarning = false }: ValueProps): ReactElement {
  return (
    <View style={styles.value}>
      <Text
        variant="bodyStrong"
        color={isWarning ? 'warningText' : 'textPrimary'}
        style={styles.text}
      >
        {text}
      </Text>
      {!!details && (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {details}
        </Text>
      )}
    </View>
  );
}

function MedicationValue({ medication }: { medication: MedicationEntry }): ReactElement {
  return (
    <>
      <Value text={medication.name} details={medication.dose} />
      {medication.confirmedBy === null && (
        <Text variant="captionStrong" color="warningText">
          {formatConfirmation(medication)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  headlineRow: { paddingVertical: spacing.md },
  inline: { flexDirection: 'row', alignItems: 'center' },
  growing: { flex: 1 },
  label: { width: LABEL_WIDTH },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  text: { flexShrink: 1 },
});
