import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dot } from '@/components/atoms/Dot';
import { Text } from '@/components/atoms/Text';
import { spacing } from '@/theme/layout';

export function TraceLegend({ hasMurmur }: { hasMurmur: boolean }): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.entry}>
        <Dot color="trace" />
        <Text variant="caption" color="textSecondary">
          Heart sounds
        </Text>
      </View>
      {hasMurmur && (
        <View style={styles.entry}>
          <Dot color="warning" />
          <Text variant="caption" color="textSecondary">
            Murmur
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', columnGap: spacing.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
