import { MAX_LEVINE_GRADE } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/atoms/Text';
import { getGradeColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

const GRADES = Array.from({ length: MAX_LEVINE_GRADE + 1 }, (_, grade) => grade);
const BAR_WIDTH = 12;
const HEIGHT_PER_GRADE = 8;

/** Rising bars, filled up to grade. Hidden from screen readers, since it repeats the number. */
export function GradeScale({ grade, isClear }: { grade: number; isClear: boolean }): ReactElement {
  const { colors } = useTheme();
  const { fill, word } = getGradeColors(grade, isClear);

  return (
    <View aria-hidden style={styles.scale}>
      {GRADES.map((barGrade) => {
        const isCurrent = barGrade === grade;
        const isExceeded = barGrade > 0 && barGrade < grade;
        const barStyle = {
          height: BAR_WIDTH + barGrade * HEIGHT_PER_GRADE,
          backgroundColor: isCurrent || isExceeded ? colors[fill] : colors.primaryTint,
        };
        return (
          <View key={barGrade} style={styles.column}>
            <View style={[styles.bar, barStyle, isExceeded && styles.exceeded]} />
            <Text variant="axisLabel" color={isCurrent ? word : 'textSecondary'} align="center">
              {barGrade}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    flexGrow: 1,
    maxWidth: 132,
    gap: spacing.xs,
    marginTop: -spacing.xs,
  },
  column: { width: BAR_WIDTH, gap: spacing.xs },
  bar: { borderRadius: radii.pill },
  exceeded: { opacity: 0.45 },
});
