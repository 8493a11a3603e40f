import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, sizes, spacing } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';
import { Pressable } from '../atoms/Pressable';
import { Text } from '../atoms/Text';

/** An inline track is drawn shorter than its segments' touch targets. */
const INLINE_INSET = (sizes.touchTarget - sizes.inlineSegmentedControl) / 2;

interface SegmentedControlProps<TValue extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly TValue[];
  optionLabels: Record<TValue, string>;
  value: TValue | null;
  onChange: (value: TValue) => void;
  /** An inline control sits at the end of a row and is as wide as its content. */
  size?: 'regular' | 'inline';
}

export function SegmentedControl<TValue extends string>({
  label,
  options,
  optionLabels,
  value,
  onChange,
  size = 'regular',
}: SegmentedControlProps<TValue>): ReactElement {
  const styles = useStyles();
  const isInline = size === 'inline';
  const hasEqualWidths = !isInline && options.length === 2;

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={[styles.track, isInline && styles.inlineTrack]} />
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Pressable
            key={option}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option)}
            style={[
              styles.target,
              isInline && styles.inlineTarget,
              hasEqualWidths && styles.equalWidth,
            ]}
          >
            <View
              style={[
                styles.segment,
                isInline && styles.inlineSegment,
                isSelected && styles.selected,
              ]}
            >
              <Text
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {optionLabels[option]}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  track: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.field,
    backgroundColor: colors.track,
  },
  inlineTrack: { marginVertical: INLINE_INSET },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  inlineTarget: { flexGrow: 0, minWidth: 76 },
  equalWidth: { flexBasis: 0 },
  segment: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.segment,
    overflow: 'hidden',
  },
  inlineSegment: { minHeight: sizes.inlineSegmentedControl - 2 * spacing.xs },
  selected: { backgroundColor: colors.primary },
}));
