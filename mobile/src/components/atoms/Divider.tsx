import type { ReactElement } from 'react';
import { View } from 'react-native';
import { borderWidths } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { alignSelf: 'stretch', height: borderWidths.regular, backgroundColor: colors.border },
}));
