import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/atoms/Icon';
import { Pressable } from '@/components/atoms/Pressable';
import { Spinner } from '@/components/atoms/Spinner';
import { Text } from '@/components/atoms/Text';
import { borderWidths, radii, spacing } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';

const DISC_SIZE = 48;

export interface CaptionedButtonProps {
  label: string;
  icon: IconName;
  isLoading?: boolean;
  onPress: () => unknown;
}

/** A round button with its label below it. */
export function CaptionedButton({
  label,
  icon,
  isLoading = false,
  onPress,
}: CaptionedButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable aria-label={label} ignoresDoubleTap onPress={onPress} style={styles.button}>
      <View style={styles.disc}>{isLoading ? <Spinner /> : <Icon name={icon} size={22} />}</View>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { flex: 1, alignItems: 'center', gap: spacing.xs },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radii.pill,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
