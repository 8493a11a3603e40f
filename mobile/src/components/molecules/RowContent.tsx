import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { sizes, spacing } from '@/theme/layout';
import type { TextVariant } from '@/theme/typography';
import { Text } from '../atoms/Text';
import { useIsLargeText } from '../hooks/windowSize';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Follows the title. A string is drawn as a small accent label. */
  titleAccessory?: ReactNode;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  /** Right-aligned and truncated before the title wraps; under large text it follows the title. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  size?: 'regular' | 'compact' | 'input';
}

/** The layout that list, switch and radio rows share. */
export function RowContent({
  title,
  subtitle,
  titleAccessory,
  titleVariant = 'bodyStrong',
  titleColor,
  value,
  leading,
  trailing,
  size = 'regular',
}: RowContentProps): ReactElement {
  const isValueInline = !useIsLargeText() && !!value;
  const captions = [subtitle, !isValueInline && value].filter(Boolean);

  return (
    <View style={[styles.row, styles[size]]}>
      {leading}
      <View style={[styles.texts, !isValueInline && styles.growing]}>
        <View style={styles.titleRow}>
          <Text variant={titleVariant} color={titleColor} style={styles.title}>
            {title}
          </Text>
          {typeof titleAccessory === 'string' ? (
            <Text variant="captionStrong" color="accent">
              {titleAccessory}
            </Text>
          ) : (
            titleAccessory
          )}
        </View>
        {captions.map((caption, index) => (
          <Text key={index} variant="caption" color="textSecondary">
            {caption}
          </Text>
        ))}
      </View>
      {isValueInline && (
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  regular: { minHeight: sizes.row },
  compact: { minHeight: sizes.touchTarget },
  input: { minHeight: sizes.inputRow },
  texts: { flexShrink: 1, paddingVertical: spacing.sm },
  growing: { flexGrow: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { minWidth: 0, flexShrink: 1 },
  value: { flex: 1, minWidth: spacing.section },
});
