import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import { Slider, type SliderProps } from '../atoms/Slider';
import { Text } from '../atoms/Text';

/** Wide enough for the longest value, so that the track does not resize during a drag. */
const MIN_LABEL_WIDTH = 74;

export function SliderRow(sliderProps: SliderProps): ReactElement {
  const { label, value, min, max, formatValue = String } = sliderProps;
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_MAX_FONT_SCALE);

  return (
    <View style={styles.row}>
      <Text
        variant="bodyStrong"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={{ minWidth: MIN_LABEL_WIDTH * fontScale }}
      >
        {label}{' '}
        <Text
          variant="bodyStrong"
          color="accent"
          isTabular
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {formatValue(value)}
        </Text>
      </Text>
      <Text aria-hidden variant="axisLabel" color="textSecondary">
        {formatValue(min)}
      </Text>
      <View style={styles.slider}>
        <Slider {...sliderProps} />
      </View>
      <Text aria-hidden variant="axisLabel" color="textSecondary">
        {formatValue(max)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.row },
  slider: { flex: 1 },
});
