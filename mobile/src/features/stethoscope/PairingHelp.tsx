import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import type { IconName } from '@/components/atoms/Icon';
import { IconTile } from '@/components/atoms/IconTile';
import { Text } from '@/components/atoms/Text';
import { spacing } from '@/theme/layout';

const TIPS: { icon: IconName; text: string }[] = [
  { icon: 'bluetooth', text: 'Pair it in your phone’s Bluetooth settings, then come back here.' },
  { icon: 'git-commit-outline', text: 'Or plug in its audio cable or USB adapter.' },
  {
    icon: 'download-outline',
    text: 'If it only works with its maker’s app, share its recording to Thrum, or use Import.',
  },
];

export function PairingHelp(): ReactElement {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="bodyStrong">
        No stethoscope found
      </Text>
      {TIPS.map(({ icon, text }) => (
        <View key={icon} style={styles.tip}>
          <IconTile name={icon} size={36} />
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
