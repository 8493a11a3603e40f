import { DISCLAIMER } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sizes, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';

export function DisclaimerBanner(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Icon name="information-circle" size={18} color="warningText" />
      <Text
        variant="captionStrong"
        color="warningText"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.text}
      >
        {DISCLAIMER}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.banner,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    backgroundColor: colors.banner,
  },
  text: { flexShrink: 1 },
}));
