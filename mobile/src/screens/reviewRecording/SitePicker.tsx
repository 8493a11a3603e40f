import { SITE_LABELS } from '@thrum/core/clinical';
import type { Recording, Site } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/atoms/Icon';
import { Pressable } from '@/components/atoms/Pressable';
import { Text } from '@/components/atoms/Text';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { SiteTiles } from '@/components/molecules/SiteTiles';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { useRecordingUpdate } from '@/features/visits/visitsApi';
import { sizes, spacing } from '@/theme/layout';

/** Shows the recording's site and corrects it. */
export function SitePicker({ recording }: { recording: Recording }): ReactElement {
  const sheet = useDialogControl();
  const updateRecording = useRecordingUpdate(recording);

  async function changeSite(site: Site): Promise<void> {
    if (await updateRecording({ site })) sheet.close();
  }

  return (
    <>
      <Pressable
        aria-label={`${SITE_LABELS[recording.site]}, change site`}
        feedback="opacity"
        onPress={sheet.open}
        style={styles.button}
      >
        <Text variant="captionStrong" color="accentText">
          {SITE_LABELS[recording.site]}
        </Text>
        <Icon name="chevron-down" size={14} color="accentText" />
      </Pressable>
      {sheet.isOpen && (
        <BottomSheet title="Change site" subtitle="Where was the chestpiece?" onClose={sheet.close}>
          <SiteTiles value={recording.site} onChange={changeSite} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
