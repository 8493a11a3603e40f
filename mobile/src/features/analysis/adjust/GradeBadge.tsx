import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/atoms/Text';
import { getGradeColors } from '@/theme/colors';
import { radii, sizes } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

const BASE_OPACITY = 0.12;
const OPACITY_PER_GRADE = { light: 0.095, dark: 0.055 };

/** A disc whose fill deepens with the grade. */
export function GradeBadge({ grade }: { grade: number }): ReactElement {
  const { colors, isDark } = useTheme();
  const fillStyle = {
    backgroundColor: colors[getGradeColors(grade).fill],
    opacity: BASE_OPACITY + grade * OPACITY_PER_GRADE[isDark ? 'dark' : 'light'],
  };

  return (
    <View style={styles.badge}>
      <View style={[StyleSheet.absoluteFill, fillStyle]} />
      <Text variant="subtitle" allowFontScaling={false}>
        {grade}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.pill,
    height: sizes.pill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
