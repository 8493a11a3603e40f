import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { maxFontScales, textStyles, type TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for numbers that change in place. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
