import { MAX_RECORDING_SEC, MIN_RECORDING_SEC } from '@thrum/core/records';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/layout';
import { Button } from '../atoms/Button';
import { Slider } from '../atoms/Slider';
import { Text } from '../atoms/Text';
import { SegmentedControl } from '../molecules/SegmentedControl';
import { BottomSheet } from './BottomSheet';

const PRESET_LABELS = { 5: '5 s', 10: '10 s', 15: '15 s', 20: '20 s', 30: '30 s' };

interface RecordingLengthSheetProps {
  isOpen: boolean;
  lengthSec: number;
  onSave: (lengthSec: number) => unknown;
  /** Also called once onSave has finished. */
  onClose: () => void;
}

export function RecordingLengthSheet({
  isOpen,
  lengthSec,
  onSave,
  onClose,
}: RecordingLengthSheetProps): ReactElement {
  const [draftLengthSec, setDraftLengthSec] = useState<number | null>(null);
  const selectedLengthSec = draftLengthSec ?? lengthSec;

  function closeSheet(): void {
    setDraftLengthSec(null);
    onClose();
  }

  async function saveLength(): Promise<void> {
    await onSave(selectedLengthSec);
    closeSheet();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title="Recording length"
      subtitle="A longer recording captures more beats."
      onClose={closeSheet}
      footer={<Button label="Save" onPress={saveLength} />}
    >
      <View aria-hidden style={styles.readout}>
        <Text variant="display" isTabular>
          {selectedLengthSec}
        </Text>
        <Text variant="overline" color="textSecondary">
          seconds
        </Text>
      </View>
      <Slider
        label="Length"
        value={selectedLengthSec}
        min={MIN_RECORDING_SEC}
        max={MAX_RECORDING_SEC}
        formatValue={(value) => `${value} seconds`}
        onChange={setDraftLengthSec}
      />
      <SegmentedControl
        label="Common lengths"
        options={Object.keys(PRESET_LABELS)}
        optionLabels={PRESET_LABELS}
        value={String(selectedLengthSec)}
        onChange={(value) => setDraftLengthSec(Number(value))}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center', paddingTop: spacing.lg },
});
