import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from '@/components/atoms/Pressable';
import { Text } from '@/components/atoms/Text';
import { borderWidths, radii, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

const DISC_SIZE = 48;

interface CaptionedButtonProps {
  caption: string;
  /** The accessible name; defaults to caption. */
  label?: string;
  onPress: () => unknown;
  /** The content of the disc. */
  children: ReactNode;
}

/** A round button with a caption below it. */
export function CaptionedButton({
  caption,
  label = caption,
  onPress,
  children,
}: CaptionedButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={styles.disc}>{children}</View>
      <Text variant="caption" color="textSecondary">
        {caption}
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
