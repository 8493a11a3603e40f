import { findTake } from '@thrum/core/assessment';
import { canEditRecording, SITE_LABELS } from '@thrum/core/clinical';
import type { Recording } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/atoms/Icon';
import { Pressable } from '@/components/atoms/Pressable';
import { Text } from '@/components/atoms/Text';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { SiteSheet } from '@/features/visits/edit/SiteSheet';
import { useAssessedVisit } from '@/features/visits/visitsApi';
import { useUser } from '@/store/contexts';
import { sizes, spacing } from '@/theme/layout';

/** Shows the recording's site and corrects it. */
export function SitePicker({ recording }: { recording: Recording }): ReactElement | null {
  const sheet = useDialogControl();
  const user = useUser();
  const { assessedVisit } = useAssessedVisit(recording.visitId);
  const take = assessedVisit && findTake(assessedVisit.assessment.sites, recording.id);
  if (!take) return null;

  return (
    <>
      <Pressable
        aria-label={`${SITE_LABELS[recording.site]}, change site`}
        feedback="opacity"
        disabled={!canEditRecording(user, assessedVisit.visit, recording.id)}
        onPress={sheet.open}
        style={styles.button}
      >
        <Text variant="captionStrong" color="accentText">
          {SITE_LABELS[recording.site]}
        </Text>
        <Icon name="chevron-down" size={14} color="accentText" />
      </Pressable>
      {sheet.isOpen && <SiteSheet {...assessedVisit} take={take} onClose={sheet.close} />}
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
