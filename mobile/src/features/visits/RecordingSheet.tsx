import { canDeleteRecording, SITE_LABELS, THRILL_LABELS } from '@thrum/core/clinical';
import { precordialThrillSchema, SITES, type Recording } from '@thrum/core/records';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { RadioList } from '@/components/molecules/RadioList';
import { Section } from '@/components/molecules/Section';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { useShareRecording } from '@/features/playback/useShareRecording';
import { useUser } from '@/store/contexts';
import { DeleteRecordingDialog } from './DeleteRecordingDialog';
import { describeRecording } from './describeRecording';
import type { PatientVisit } from './VisitLoader';
import { useRecordingUpdate, type RecordingFields } from './visitsApi';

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
  const user = useUser();
  const shareRecording = useShareRecording();
  const updateRecording = useRecordingUpdate(recording);
  const [changedFields, setChangedFields] = useState<Partial<RecordingFields>>({});
  const deletionDialog = useDialogControl();

  const { site, precordialThrill } = { ...recording, ...changedFields };
  const isChanged = site !== recording.site || precordialThrill !== recording.precordialThrill;

  async function saveChanges(): Promise<void> {
    if (await updateRecording(changedFields)) onClose();
  }

  if (deletionDialog.isOpen) {
    return (
      <DeleteRecordingDialog
        visit={visit}
        recording={recording}
        onDeleted={onDeleted}
        onClose={deletionDialog.close}
      />
    );
  }
  return (
    <BottomSheet
      title={`${SITE_LABELS[recording.site]} recording`}
      subtitle={describeRecording(recording)}
      onClose={onClose}
      footer={<Button label="Save recording" disabled={!isChanged} onPress={saveChanges} />}
    >
      <Section label="Site">
        <SegmentedControl
          label="Site"
          options={SITES}
          optionLabels={SITE_LABELS}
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
              onPress={deletionDialog.open}
            />
          )}
        </ListCard>
      </Section>
    </BottomSheet>
  );
}
