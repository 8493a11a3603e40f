import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { spacing } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';
import { describeSyncStatus } from './syncLabels';
import { useSyncStatus } from './useSyncStatus';

const ICON_SIZE = 14;

export function SyncStatusLine(): ReactElement | null {
  const styles = useStyles();
  const message = useSyncStatus(describeSyncStatus);
  const hasFailed = useSyncStatus((status) => status.failure !== null);
  if (message === null) return null;

  return (
    <View role="status" aria-live="polite" style={styles.line}>
      <Icon
        name={hasFailed ? 'cloud-offline-outline' : 'cloud-download-outline'}
        size={ICON_SIZE}
        color="textSecondary"
      />
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.track,
  },
  message: { flexShrink: 1 },
}));
