import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/atoms/Divider';
import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { useIsShortWindow } from '@/components/hooks/windowSize';
import { LiveStatusRow } from '@/features/recording/LiveCard';
import { LiveHeartRate } from '@/features/recording/LiveHeartRate';
import { useRecorderField, type LiveInput } from '@/features/recording/useLiveInput';
import { spacing } from '@/theme/layout';

export function HeartbeatHeader({ input }: { input: LiveInput }): ReactElement {
  const hasHeartbeat = useRecorderField(input.recorder, 'heartRateBpm') !== null;
  const isShortWindow = useIsShortWindow();

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Icon
            name={hasHeartbeat ? 'heart' : 'heart-outline'}
            size={24}
            color={hasHeartbeat ? 'accent' : 'textSecondary'}
          />
          <Text role="heading" aria-live="polite" variant="headline" style={styles.title}>
            {hasHeartbeat ? 'Heartbeat found' : 'Place the chestpiece'}
          </Text>
        </View>
        {!isShortWindow && <LiveHeartRate recorder={input.recorder} size="display" />}
      </View>
      <Divider />
      <LiveStatusRow input={input} hasHeartRate={isShortWindow} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingVertical: spacing.md, paddingHorizontal: spacing.cardPadding },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
