import { getMemberName, VISIT_STATUS_LABELS } from '@thrum/core/clinical';
import type { Visit, VisitStatus } from '@thrum/core/records';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { useMembers } from '@/features/clinic/useMembers';
import { formatDate, formatTime } from '@/formatting/dates';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/layout';

const STATUS_APPEARANCES: Record<VisitStatus, { icon: IconName; color: ColorName }> = {
  draft: { icon: 'ellipse-outline', color: 'textSecondary' },
  analyzed: { icon: 'time', color: 'accentText' },
  reviewed: { icon: 'checkmark-circle', color: 'successText' },
};

/** The visit's status, with the reviewer and the time of the review. */
export function ReviewStatus({ visit }: { visit: Visit }): ReactElement {
  const members = useMembers();
  const { status, date, reviewedBy, reviewedAt } = visit;
  const { icon, color } = STATUS_APPEARANCES[status];

  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="captionStrong" color={color} style={styles.label}>
        {status === 'reviewed' && members
          ? `Reviewed by ${getMemberName(members, reviewedBy)}`
          : VISIT_STATUS_LABELS[status]}
      </Text>
      {reviewedAt !== null && (
        <Text variant="caption" color="textSecondary">
          {isSameDay(reviewedAt, date) ? formatTime(reviewedAt) : formatDate(reviewedAt)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  label: { flex: 1 },
});
