import type { Site } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { useIsShortWindow } from '@/components/hooks/windowSize';
import { DogDrawing } from '@/components/molecules/DogDrawing';
import { formatTime } from '@/formatting/dates';
import { spacing } from '@/theme/layout';

export const SITE_PLACEMENTS: Record<Site, { side: string; landmark: string }> = {
  mitral: { side: 'Left side', landmark: '5th rib space, low, just behind the elbow' },
  pulmonic: { side: 'Left side', landmark: '3rd rib space, low, under the foreleg' },
  aortic: { side: 'Left side', landmark: '4th rib space, level with the shoulder' },
  tricuspid: { side: 'Right side', landmark: '4th rib space, low, level with the elbow' },
};

const DRAWING_HEIGHT = 104;
const SHORT_DRAWING_HEIGHT = 64;

interface SiteGuideProps {
  site: Site;
  /** When each of the site's takes in this visit was made, oldest first. */
  takeTimestamps: string[];
}

/** Shows where to hold the chestpiece. */
export function SiteGuide({ site, takeTimestamps }: SiteGuideProps): ReactElement {
  const { side, landmark } = SITE_PLACEMENTS[site];
  const height = useIsShortWindow() ? SHORT_DRAWING_HEIGHT : DRAWING_HEIGHT;

  return (
    <Card padding="horizontal" style={styles.card}>
      <View style={styles.column}>
        <DogDrawing activeSite={site} height={height} />
      </View>
      <View style={[styles.column, styles.texts]}>
        <Text variant="overline" color="textSecondary">
          {side}
        </Text>
        <Text variant="captionStrong">{landmark}</Text>
        {takeTimestamps.length > 0 && (
          <Text variant="caption" color="accentText">
            Recorded at {takeTimestamps.map(formatTime).join(', ')}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 2 },
  column: { flex: 1 },
  texts: { paddingVertical: spacing.sm },
});
