import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status label. For a selectable option, use Pill. */
export function Chip({ label, tone = 'neutral', icon }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text
        variant="captionStrong"
        color={text}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
