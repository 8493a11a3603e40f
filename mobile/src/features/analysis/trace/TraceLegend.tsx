import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dot } from '@/components/atoms/Dot';
import { Text } from '@/components/atoms/Text';
import { spacing } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

export function TraceLegend({ hasMurmur }: { hasMurmur: boolean }): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.entry}>
        <Dot color="trace" />
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          Heart sounds
        </Text>
      </View>
      {hasMurmur && (
        <View style={styles.entry}>
          <Dot color="warning" />
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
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
