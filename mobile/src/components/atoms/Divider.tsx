import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { borderWidths } from '@/theme/layout';

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { alignSelf: 'stretch', height: borderWidths.regular, backgroundColor: colors.border },
}));
