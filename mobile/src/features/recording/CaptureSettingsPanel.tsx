import { FILTER_MODE_LABELS } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/atoms/Divider';
import { Pressable, type PressableProps } from '@/components/atoms/Pressable';
import { Text } from '@/components/atoms/Text';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { GainRow } from '@/components/molecules/GainRow';
import { RecordingLengthSheet } from '@/components/organisms/RecordingLengthSheet';
import { formatLength } from '@/formatting/text';
import { borderWidths, sizes, spacing } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';
import type { CaptureSettingsEditor } from './useCaptureSettings';

interface SettingCellProps extends Pick<
  PressableProps,
  'onPress' | 'role' | 'aria-checked' | 'aria-label'
> {
  label: string;
  value: string;
}

function SettingCell({ label, value, ...pressableProps }: SettingCellProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      aria-label={`${label}, ${value}`}
      haptic="selection"
      feedback="opacity"
      style={styles.cell}
      {...pressableProps}
    >
      <Text variant="axisLabel" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodyStrong" color="accentText" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {value}
      </Text>
    </Pressable>
  );
}

/** The foot of a LiveCard. Filter and noise cancellation switch with one tap. */
export function CaptureSettingsPanel({ editor }: { editor: CaptureSettingsEditor }): ReactElement {
  const styles = useStyles();
  const lengthSheet = useDialogControl();
  const { gain, filterMode, noiseCancel, lengthSec } = editor.settings;

  return (
    <>
      <Divider />
      <View style={styles.gain}>
        <GainRow
          value={gain}
          onChange={(nextGain) => editor.changeSettings({ gain: nextGain })}
          onChangeEnd={(nextGain) => editor.storeSettings({ gain: nextGain })}
        />
      </View>
      <View style={styles.cells}>
        <SettingCell
          label="Filter"
          value={FILTER_MODE_LABELS[filterMode]}
          onPress={() =>
            editor.storeSettings({ filterMode: filterMode === 'heart' ? 'wide' : 'heart' })
          }
        />
        <View style={styles.separator} />
        <SettingCell
          role="switch"
          aria-label="Noise cancellation"
          aria-checked={noiseCancel}
          label="Noise cancellation"
          value={noiseCancel ? 'On' : 'Off'}
          onPress={() => editor.storeSettings({ noiseCancel: !noiseCancel })}
        />
        <View style={styles.separator} />
        <SettingCell label="Length" value={formatLength(lengthSec)} onPress={lengthSheet.open} />
      </View>
      {lengthSheet.isOpen && (
        <RecordingLengthSheet
          lengthSec={lengthSec}
          onSave={editor.storeLength}
          onClose={lengthSheet.close}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The row is taller than its slider's touch target.
  gain: {
    marginVertical: (sizes.touchTarget - sizes.row) / 2,
    paddingHorizontal: spacing.cardPadding,
  },
  cells: { flexDirection: 'row', paddingBottom: spacing.xs },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  separator: {
    width: borderWidths.regular,
    marginVertical: spacing.xs,
    backgroundColor: colors.border,
  },
}));
