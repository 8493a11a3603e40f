import type { Site } from '@thrum/core/records';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { MeasuredView } from '@/components/atoms/MeasuredView';
import { Text } from '@/components/atoms/Text';
import { useIsShortWindow } from '@/components/hooks/windowSize';
import { DogDrawing } from '@/components/molecules/DogDrawing';
import { spacing } from '@/theme/layout';

const PLACEMENTS: Record<Site, string> = {
  mitral: '5th rib space, low, just behind the elbow',
  tricuspid: '4th rib space, low, level with the elbow',
  pulmonic: '3rd rib space, low, under the foreleg',
  aortic: '4th rib space, level with the shoulder',
};

/** Shows where to hold the chestpiece, and takes the free height of its parent. */
export const SiteGuide = memo(function SiteGuide({ site }: { site: Site }): ReactElement {
  const isCompact = useIsShortWindow();
  const isRightSide = site === 'tricuspid';
  const cornerStyle = [styles.corner, isRightSide ? styles.leftCorner : styles.rightCorner];

  const drawing = (
    <MeasuredView style={isCompact ? styles.compactDrawing : styles.drawing}>
      {({ height }) => <DogDrawing activeSite={site} height={height} />}
    </MeasuredView>
  );
  const texts = (
    <>
      <Text variant="overline" color="textSecondary" style={!isCompact && cornerStyle}>
        {isRightSide ? 'Right side' : 'Left side'}
      </Text>
      <Text variant="captionStrong" align={isCompact ? 'left' : 'center'}>
        {PLACEMENTS[site]}
      </Text>
    </>
  );

  return (
    <Card padding="horizontal" style={isCompact ? styles.compactCard : styles.card}>
      {drawing}
      {isCompact ? <View style={styles.compactTexts}>{texts}</View> : texts}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
  drawing: { flexGrow: 1, minHeight: 96 },
  corner: { position: 'absolute', top: spacing.md },
  leftCorner: { left: spacing.cardPadding },
  rightCorner: { right: spacing.cardPadding },
  compactCard: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm, paddingVertical: 2 },
  compactDrawing: { flex: 3, minHeight: 56 },
  compactTexts: { flex: 4, justifyContent: 'center' },
});
