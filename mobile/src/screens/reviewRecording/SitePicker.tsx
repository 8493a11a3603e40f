import { SITE_LABELS } from '@thrum/core/clinical';
import type { Recording, Site } from '@thrum/core/records';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/atoms/Icon';
import { Pressable } from '@/components/atoms/Pressable';
import { Text } from '@/components/atoms/Text';
import { SiteTiles } from '@/components/molecules/SiteTiles';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { useRecordingUpdate } from '@/features/visits/visitsApi';
import { sizes, spacing } from '@/theme/layout';

/** Shows the recording's site and corrects it. */
export function SitePicker({ recording }: { recording: Recording }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const updateRecording = useRecordingUpdate(recording);

  async function changeSite(site: Site): Promise<void> {
    if (await updateRecording({ site })) setIsOpen(false);
  }

  return (
    <>
      <Pressable
        aria-label={`${SITE_LABELS[recording.site]}, change site`}
        feedback="opacity"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="captionStrong" color="accentText">
          {SITE_LABELS[recording.site]}
        </Text>
        <Icon name="chevron-down" size={14} color="accentText" />
      </Pressable>
      <BottomSheet
        isOpen={isOpen}
        title="Change site"
        subtitle="Where was the chestpiece?"
        onClose={() => setIsOpen(false)}
      >
        <SiteTiles value={recording.site} onChange={changeSite} />
      </BottomSheet>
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
