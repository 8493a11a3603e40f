import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradeNumber } from '../atoms/GradeNumber';
import { GradeWord } from '../atoms/GradeWord';

/** The grade above its word, for the right edge of a card or row. */
export function GradeSummary({ grade }: { grade: number | null }): ReactElement {
  return (
    <View style={styles.summary}>
      <View style={styles.number}>
        <GradeNumber grade={grade} />
      </View>
      <GradeWord grade={grade} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-end' },
  // Digits have no descenders, so the word can overlap their line box.
  number: { marginBottom: -4 },
});
