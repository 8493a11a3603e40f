import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StateView } from '@/components/molecules/StateView';
import { formatCount } from '@/formatting/text';
import { radii, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

interface ImportProgressProps {
  storedCount: number;
  totalCount: number;
}

export function ImportProgress({ storedCount, totalCount }: ImportProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <StateView
      icon="download-outline"
      title="Importing"
      message={`${storedCount.toLocaleString('en')} of ${formatCount(totalCount, 'dog')}`}
    >
      <View
        accessible
        role="progressbar"
        aria-label="Import progress"
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={storedCount}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${(100 * storedCount) / totalCount}%` }]} />
      </View>
    </StateView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 240, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
