import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradeNumber } from '../atoms/GradeNumber';
import { GradeWord } from '../atoms/GradeWord';

interface GradeSummaryProps {
  grade: number | null;
  isClear?: boolean;
}

/** The grade above its word, for the right edge of a card or row. */
export function GradeSummary(props: GradeSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <View style={styles.number}>
        <GradeNumber {...props} />
      </View>
      <GradeWord {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-end' },
  // Digits have no descenders, so the word can overlap their line box.
  number: { marginBottom: -4 },
});
