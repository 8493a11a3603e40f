import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/atoms/Icon';
import { Spinner } from '@/components/atoms/Spinner';
import { Text } from '@/components/atoms/Text';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { RecordingLengthSheet } from '@/components/organisms/RecordingLengthSheet';
import { formatLength } from '@/formatting/text';
import { spacing } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import { CaptionedButton } from './CaptionedButton';
import { RecordButton } from './RecordButton';
import type { CaptureSettingsEditor } from './useCaptureSettings';
import type { ImportControls } from './useImport';

interface RecordControlsProps {
  editor: CaptureSettingsEditor;
  importControls: ImportControls;
  canRecord: boolean;
  onRecord: () => Promise<void>;
}

export function RecordControls({
  editor,
  importControls,
  canRecord,
  onRecord,
}: RecordControlsProps): ReactElement {
  const lengthSheet = useDialogControl();
  const { lengthSec } = editor.settings;
  const { isPicking, pickFile } = importControls;

  return (
    <View style={styles.row}>
      <CaptionedButton caption="Import" onPress={pickFile}>
        {isPicking ? <Spinner /> : <Icon name="download-outline" size={22} />}
      </CaptionedButton>
      <RecordButton mode="record" disabled={!canRecord || isPicking} onPress={onRecord} />
      <CaptionedButton
        caption="Length"
        label={`Length, ${lengthSec} seconds`}
        onPress={lengthSheet.open}
      >
        <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {formatLength(lengthSec)}
        </Text>
      </CaptionedButton>
      {lengthSheet.isOpen && (
        <RecordingLengthSheet
          lengthSec={lengthSec}
          onSave={(nextLengthSec) => editor.changeSettings({ lengthSec: nextLengthSec })}
          onClose={lengthSheet.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
});
