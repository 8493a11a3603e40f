import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/atoms/Text';
import { spacing } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import type { Recorder } from './Recorder';
import { useRecorderField } from './useLiveInput';

interface LiveHeartRateProps {
  recorder: Recorder;
  size: 'inline' | 'display';
}

export function LiveHeartRate({ recorder, size }: LiveHeartRateProps): ReactElement {
  const heartRateBpm = useRecorderField(recorder, 'heartRateBpm');
  const isInline = size === 'inline';
  const wordProps = {
    variant: isInline ? 'caption' : 'bodyStrong',
    color: 'textSecondary',
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={heartRateBpm === null ? 'No heart rate yet' : `About ${heartRateBpm} bpm`}
      style={[styles.row, { gap: isInline ? spacing.xs : spacing.sm }]}
    >
      {heartRateBpm !== null && <Text {...wordProps}>About</Text>}
      <Text
        variant={isInline ? 'subtitle' : 'display'}
        color={heartRateBpm === null ? 'textSecondary' : 'textPrimary'}
        maxFontSizeMultiplier={isInline ? COMPACT_MAX_FONT_SCALE : 1}
        isTabular
        style={!isInline && styles.displayNumber}
      >
        {heartRateBpm ?? '–'}
      </Text>
      <Text {...wordProps}>bpm</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline' },
  // Offsets the negative letter spacing after the last digit, which Android would clip.
  displayNumber: { paddingRight: 3 },
});
