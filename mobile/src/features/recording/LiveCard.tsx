import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Divider } from '@/components/atoms/Divider';
import { Dot } from '@/components/atoms/Dot';
import { MeasuredView } from '@/components/atoms/MeasuredView';
import { Text } from '@/components/atoms/Text';
import { spacing, traceHeights } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';
import { ConnectionPrompt } from './ConnectionPrompt';
import { LiveHeartRate } from './LiveHeartRate';
import { LiveTrace } from './LiveTrace';
import { SignalChip } from './SignalChip';
import { useRecorderField, type LiveInput } from './useLiveInput';

const STATUS_ROW_HEIGHT = 40;
const COMPACT_TEXT_PROPS = {
  color: 'textSecondary',
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

interface LiveCardProps {
  input: LiveInput;
  /** Drawn above the trace. */
  header: ReactNode;
  /** Drawn below the trace. */
  children?: ReactNode;
}

/**
 * Takes the free height of its parent, and replaces the trace with a prompt while there is no
 * stream. It keeps the screen awake, because a capture has no touch input.
 */
export function LiveCard({ input, header, children }: LiveCardProps): ReactElement {
  const styles = useStyles();
  const { recorder, inputName, needsConnection } = input;
  // Deactivation rejects on Android once the activity is gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Card padding="none" style={styles.card}>
      {needsConnection ? (
        <ConnectionPrompt recorder={recorder} />
      ) : (
        <>
          {header}
          <Divider />
          <View style={styles.traceArea}>
            <MeasuredView accessible role="img" aria-label="Live waveform" style={styles.trace}>
              {(size) => <LiveTrace recorder={recorder} {...size} />}
            </MeasuredView>
            <Text variant="axisLabel" style={styles.inputName} {...COMPACT_TEXT_PROPS}>
              {inputName}
            </Text>
          </View>
        </>
      )}
      {children}
    </Card>
  );
}

interface LiveStatusRowProps {
  input: LiveInput;
  hasHeartRate?: boolean;
}

export function LiveStatusRow({
  input: { recorder },
  hasHeartRate = true,
}: LiveStatusRowProps): ReactElement {
  const styles = useStyles();
  const isStreaming = useRecorderField(recorder, 'quality') !== null;
  return (
    <View style={styles.statusRow}>
      <View style={styles.status}>
        <Dot color={isStreaming ? 'accent' : 'iconMuted'} />
        <Text variant="overline" {...COMPACT_TEXT_PROPS}>
          {isStreaming ? 'Live' : 'Waiting…'}
        </Text>
        {hasHeartRate && isStreaming && <LiveHeartRate recorder={recorder} size="inline" />}
      </View>
      <SignalChip recorder={recorder} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: STATUS_ROW_HEIGHT,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.cardPadding,
    paddingRight: spacing.sm,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  traceArea: { flexGrow: 1 },
  trace: { flexGrow: 1, minHeight: traceHeights.ready },
  inputName: {
    position: 'absolute',
    maxWidth: '80%',
    paddingHorizontal: spacing.cardPadding,
    backgroundColor: colors.surface,
  },
}));
