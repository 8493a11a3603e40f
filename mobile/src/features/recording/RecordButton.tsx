import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from '@/components/atoms/Pressable';
import { Spinner } from '@/components/atoms/Spinner';
import { Text } from '@/components/atoms/Text';
import { radii, sizes, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

const LABELS = { record: 'Record', stop: 'Stop', saving: 'Saving…' };

interface RecordButtonProps {
  mode: keyof typeof LABELS;
  disabled: boolean;
  onPress: () => void;
}

export function RecordButton({ mode, disabled, onPress }: RecordButtonProps): ReactElement {
  const styles = useStyles();
  const isUnavailable = mode === 'record' && disabled;

  return (
    <Pressable
      aria-label={LABELS[mode]}
      haptic="none"
      ignoresDoubleTap={mode === 'stop'}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.ring, isUnavailable && styles.unavailableRing]}>
        {mode === 'saving' ? (
          <Spinner color="danger" />
        ) : (
          <View style={[styles.shape, styles[mode], isUnavailable && styles.unavailableShape]} />
        )}
      </View>
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        color={isUnavailable ? 'textSecondary' : 'textPrimary'}
      >
        {LABELS[mode]}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', alignSelf: 'center', gap: spacing.xs },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.recordButton,
    height: sizes.recordButton,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.danger,
    backgroundColor: colors.surface,
  },
  shape: { backgroundColor: colors.danger },
  record: { width: sizes.recordDisc, height: sizes.recordDisc, borderRadius: radii.pill },
  stop: { width: sizes.stopSquare, height: sizes.stopSquare, borderRadius: radii.segment },
  unavailableRing: { borderColor: colors.track },
  unavailableShape: { backgroundColor: colors.iconMuted, opacity: 0.45 },
}));
