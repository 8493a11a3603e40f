import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/theme/layout';
import { Skeleton } from '../atoms/Skeleton';

/** Draws one skeleton card for each of heights, which should match the cards that will load. */
export function LoadingState({ heights }: { heights: readonly number[] }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.cards}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} radius={radii.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.cardGap },
});
