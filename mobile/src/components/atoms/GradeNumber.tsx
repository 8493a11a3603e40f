import { MAX_LEVINE_GRADE } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getGradeColors } from '@/theme/colors';
import { Text } from './Text';

interface GradeNumberProps {
  /** Null is drawn as a dash, never as 0. */
  grade: number | null;
  isClear?: boolean;
  size?: 'list' | 'display';
}

export function GradeNumber({ grade, isClear, size = 'list' }: GradeNumberProps): ReactElement {
  const isDisplay = size === 'display';
  const variant = isDisplay ? 'display' : 'headline';
  const color = getGradeColors(grade, isClear).number;

  if (grade === null) {
    return (
      <Text aria-hidden variant={variant} color={color}>
        –
      </Text>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`Grade ${grade} of ${MAX_LEVINE_GRADE}`}
      style={[styles.row, styles[size]]}
    >
      <Text variant={variant} color={color} isTabular>
        {grade}
      </Text>
      <Text variant={isDisplay ? 'headline' : 'captionStrong'} color="textSecondary">
        /{MAX_LEVINE_GRADE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline' },
  list: { gap: 1 },
  display: { gap: 6 },
});
