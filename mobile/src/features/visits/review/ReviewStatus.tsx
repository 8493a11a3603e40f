import type { VisitAssessment } from '@thrum/core/assessment';
import { getMemberName, VISIT_STATUS_LABELS } from '@thrum/core/clinical';
import type { VisitStatus } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { useMembers } from '@/store/contexts';
import { formatDate } from '@/formatting/dates';
import { spacing } from '@/theme/layout';

const STATUS_ICONS: Record<VisitStatus, IconName> = {
  draft: 'ellipse-outline',
  analyzed: 'time',
  reviewed: 'checkmark-circle',
};

/** The visit's status with its signer, and the recheck that was set by then. */
export function ReviewStatus({ assessment }: { assessment: VisitAssessment }): ReactElement {
  const members = useMembers();
  const { status, review, history } = assessment;
  const signerName = review && (review.signerName || getMemberName(members, review.signerId));

  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <Icon
          name={STATUS_ICONS[status]}
          size={16}
          color={status === 'draft' ? 'textSecondary' : 'accent'}
        />
        <Text variant="captionStrong" style={styles.label}>
          {signerName ? `Reviewed by ${signerName}` : VISIT_STATUS_LABELS[status]}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {history.recheckDueDate === null
          ? review && formatDate(review.signedAt)
          : `Recheck ${formatDate(history.recheckDueDate)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  status: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
