import type { SecondOpinion } from '@thrum/core/api';
import { joinParts } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/atoms/Text';
import { TextLink } from '@/components/atoms/TextLink';
import { ListCard } from '@/components/molecules/ListCard';
import { Notice } from '@/components/molecules/Notice';
import { useToast } from '@/components/molecules/Toast';
import { useRequest } from '@/features/session/useRequest';
import { formatDate } from '@/formatting/dates';
import { formatPatientLabel } from '@/formatting/text';
import { revokeSecondOpinion } from '@/services/sharing/secondOpinionRequests';
import { useAccount } from '@/store/contexts';
import { spacing } from '@/theme/layout';

interface SecondOpinionListProps {
  secondOpinions: SecondOpinion[];
  onRevoked: () => unknown;
}

export function SecondOpinionList({
  secondOpinions,
  onRevoked,
}: SecondOpinionListProps): ReactElement {
  const { http } = useAccount();
  const showToast = useToast();
  const { errorMessage, runRequest } = useRequest();

  async function revokeLink(id: string): Promise<void> {
    await revokeSecondOpinion(http, id);
    showToast('Link revoked');
    await onRevoked();
  }

  return (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <ListCard>
        {secondOpinions.map(({ id, patientName, practiceId, question, authorName, expiresAt }) => (
          <View key={id} style={styles.row}>
            <View style={styles.texts}>
              <Text variant="bodyStrong">
                {formatPatientLabel({ name: patientName, practiceId })}
              </Text>
              <Text numberOfLines={2}>{question}</Text>
              <Text variant="caption" color="textSecondary">
                {joinParts([authorName, `Expires ${formatDate(expiresAt)}`])}
              </Text>
            </View>
            <TextLink
              label="Revoke"
              color="dangerText"
              onPress={() => runRequest(() => revokeLink(id))}
            />
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
