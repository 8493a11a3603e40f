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
  lengthSec: number;
  onSave: (lengthSec: number) => unknown;
  /** Also called once onSave has finished. */
  onClose: () => void;
}

export function RecordingLengthSheet({
  lengthSec,
  onSave,
  onClose,
}: RecordingLengthSheetProps): ReactElement {
  const [selectedLengthSec, setSelectedLengthSec] = useState(lengthSec);

  async function saveLength(): Promise<void> {
    await onSave(selectedLengthSec);
    onClose();
  }

  return (
    <BottomSheet
      title="Recording length"
      subtitle="A longer recording captures more beats."
      onClose={onClose}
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
        onChange={setSelectedLengthSec}
      />
      <SegmentedControl
        label="Common lengths"
        options={Object.keys(PRESET_LABELS)}
        optionLabels={PRESET_LABELS}
        value={String(selectedLengthSec)}
        onChange={(value) => setSelectedLengthSec(Number(value))}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center', paddingTop: spacing.lg },
});
