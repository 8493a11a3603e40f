import { canDeleteRecording, SITE_LABELS, THRILL_LABELS } from '@thrum/core/clinical';
import { precordialThrillSchema, SITES, type Recording } from '@thrum/core/records';
import { isEmptyVisit } from '@thrum/core/sync';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { RadioList } from '@/components/molecules/RadioList';
import { Section } from '@/components/molecules/Section';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { useShareRecording } from '@/features/recording/useShareRecording';
import { useUser } from '@/features/session/sessionContext';
import { useMutationFeedback } from '@/store/useMutationFeedback';
import { describeRecording } from './describeRecording';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import type { PatientVisit } from './VisitLoader';
import { useDeleteRecordingMutation, useUpdateRecordingMutation } from './visitsApi';

const SITE_OPTIONS = SITES.map((value) => ({ value, label: SITE_LABELS[value] }));

interface RecordingSheetProps extends PatientVisit {
  recording: Recording;
  onClose: () => void;
  /** Called after a deletion that leaves the visit in place. */
  onDeleted: () => void;
}

/** Corrects the site and thrill of a recording, shares its audio, or deletes it. */
export function RecordingSheet({
  patient,
  visit,
  recording,
  onClose,
  onDeleted,
}: RecordingSheetProps): ReactElement {
  const navigation = useStackNavigation();
  const user = useUser();
  const awaitMutation = useMutationFeedback();
  const shareRecording = useShareRecording();
  const [updateRecording] = useUpdateRecordingMutation();
  const [deleteRecording] = useDeleteRecordingMutation();
  const [changedFields, setChangedFields] = useState<Partial<Recording>>({});
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const recordingKey = { visitId: visit.id, recordingId: recording.id };
  const { site, precordialThrill } = { ...recording, ...changedFields };
  const isChanged = site !== recording.site || precordialThrill !== recording.precordialThrill;

  async function saveChanges(): Promise<void> {
    if (await awaitMutation(updateRecording({ ...recordingKey, changedFields }))) onClose();
  }

  async function confirmDeletion(): Promise<void> {
    const deletion = deleteRecording(recordingKey);
    if (!(await awaitMutation(deletion, 'Recording deleted'))) return;
    const remainingVisit = await deletion.unwrap();
    if (remainingVisit === null) navigation.popTo('PatientDetail', { patientId: patient.id });
    else onDeleted();
  }

  if (isConfirmingDeletion) {
    const recordings = visit.recordings.filter(({ id }) => id !== recording.id);
    const deletedContent = isEmptyVisit({ ...visit, recordings })
      ? 'its audio, its result and this visit'
      : 'its audio and result';
    return (
      <ConfirmDialog
        isOpen
        isDestructive
        title={`Delete the ${recording.site} recording?`}
        message={`This permanently removes ${deletedContent}, for everyone at your clinic.`}
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    );
  }
  return (
    <BottomSheet
      isOpen
      title={`${SITE_LABELS[recording.site]} recording`}
      subtitle={describeRecording(recording)}
      onClose={onClose}
      footer={<Button label="Save recording" disabled={!isChanged} onPress={saveChanges} />}
    >
      <Section label="Site">
        <SegmentedControl
          label="Site"
          options={SITE_OPTIONS}
          value={site}
          onChange={(value) => setChangedFields({ ...changedFields, site: value })}
        />
      </Section>
      <RadioList
        label="Precordial thrill"
        options={precordialThrillSchema.options}
        optionLabels={THRILL_LABELS}
        value={precordialThrill}
        onChange={(value) => setChangedFields({ ...changedFields, precordialThrill: value })}
      />
      <Section label="Audio">
        <ListCard>
          <ListRow
            icon="share-outline"
            title="Share as WAV"
            hasChevron={false}
            onPress={() => shareRecording(recording, patient.name)}
          />
          {canDeleteRecording(user, visit, recording.id) && (
            <ListRow
              icon="trash-outline"
              title="Delete recording"
              isDestructive
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )}
        </ListCard>
      </Section>
    </BottomSheet>
  );
}
