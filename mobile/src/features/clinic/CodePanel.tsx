import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/atoms/Text';
import { radii, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

interface CodePanelProps {
  code: string;
  caption: string;
}

/** A longer code would wrap in the title style. */
const MAX_TITLE_LENGTH = 9;

/** Shows a code that is copied by hand. */
export function CodePanel({ code, caption }: CodePanelProps): ReactElement {
  const styles = useStyles();
  const variant = code.length > MAX_TITLE_LENGTH ? 'headline' : 'title';
  return (
    <View style={styles.panel}>
      <Text selectable variant={variant} align="center">
        {code}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
}));
