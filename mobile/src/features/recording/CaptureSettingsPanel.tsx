import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/atoms/Divider';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { GainRow } from '@/components/molecules/GainRow';
import { SettingCells } from '@/components/molecules/SettingCells';
import { RecordingLengthSheet } from '@/components/organisms/RecordingLengthSheet';
import { formatLength } from '@/formatting/text';
import { sizes, spacing } from '@/theme/layout';
import type { CaptureSettingsEditor } from './useCaptureSettings';

/** The foot of a LiveCard. */
export function CaptureSettingsPanel({ editor }: { editor: CaptureSettingsEditor }): ReactElement {
  const lengthSheet = useDialogControl();
  const { gain, lengthSec } = editor.settings;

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
      <SettingCells
        settings={editor.settings}
        onChange={editor.storeSettings}
        lastCell={{ label: 'Length', value: formatLength(lengthSec), onPress: lengthSheet.open }}
      />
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

const styles = StyleSheet.create({
  // The row is taller than its slider's touch target.
  gain: {
    marginVertical: (sizes.touchTarget - sizes.row) / 2,
    paddingHorizontal: spacing.cardPadding,
  },
});
