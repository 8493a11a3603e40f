import type { SignalQuality } from '@thrum/core/audio';
import { useKeepAwake } from 'expo-keep-awake';
import { useSyncExternalStore, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Chip } from '@/components/atoms/Chip';
import { Divider } from '@/components/atoms/Divider';
import { Dot } from '@/components/atoms/Dot';
import { MeasuredView } from '@/components/atoms/MeasuredView';
import { Text } from '@/components/atoms/Text';
import { useIsShortWindow } from '@/components/hooks/windowSize';
import { spacing, traceHeights } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import { LiveTrace } from './LiveTrace';
import type { Recorder } from './Recorder';

const HEADER_HEIGHT = 40;
const SHORT_TRACE_HEIGHT = 76;
export const SMALL_LIVE_CARD_HEIGHT = HEADER_HEIGHT + traceHeights.ready + 3;

const SAMPLES_PER_COLUMN = { small: 32, large: 20 };

const QUALITY_CHIPS: Record<SignalQuality, ComponentProps<typeof Chip>> = {
  none: { label: 'No signal', tone: 'warning', icon: 'cellular-outline' },
  weak: { label: 'Weak signal', tone: 'warning', icon: 'cellular-outline' },
  clipping: { label: 'Clipping', tone: 'warning', icon: 'warning' },
  good: { label: 'Good signal', tone: 'success', icon: 'cellular' },
};

interface LiveCardProps {
  recorder: Recorder;
  title: string;
  inputName?: string;
  /** A large card takes the free height of its parent. */
  size: 'small' | 'large';
}

/** Keeps the screen awake while it is shown, because a capture has no touch input. */
export function LiveCard({ recorder, title, inputName, size }: LiveCardProps): ReactElement {
  const quality = useSyncExternalStore(recorder.subscribe, () => recorder.getState().quality);
  const minHeight = useIsShortWindow() ? SHORT_TRACE_HEIGHT : traceHeights.ready;
  const textProps = {
    color: 'textSecondary',
    numberOfLines: 1,
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
  } as const;
  // Deactivation rejects on Android once the activity is gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Card padding="none" style={size === 'large' && styles.largeCard}>
      <View style={styles.header}>
        <Dot color={quality === null ? 'iconMuted' : 'accent'} />
        <View style={styles.titles}>
          <Text variant="overline" style={!inputName && styles.shrinking} {...textProps}>
            {title}
          </Text>
          {!!inputName && (
            <Text variant="caption" style={styles.inputName} {...textProps}>
              {inputName}
            </Text>
          )}
        </View>
        {quality !== null && <Chip {...QUALITY_CHIPS[quality]} />}
      </View>
      <Divider />
      <MeasuredView
        accessible
        role="img"
        aria-label="Live waveform"
        style={[{ minHeight }, size === 'large' && styles.largeTrace]}
      >
        {(traceSize) => (
          <LiveTrace
            recorder={recorder}
            samplesPerColumn={SAMPLES_PER_COLUMN[size]}
            {...traceSize}
          />
        )}
      </MeasuredView>
    </Card>
  );
}

const styles = StyleSheet.create({
  largeCard: { flexGrow: 3, flexBasis: SMALL_LIVE_CARD_HEIGHT },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: HEADER_HEIGHT,
    paddingLeft: spacing.cardPadding,
    paddingRight: spacing.sm,
  },
  titles: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shrinking: { flexShrink: 1 },
  inputName: { flex: 1 },
  largeTrace: { flexGrow: 1 },
});
