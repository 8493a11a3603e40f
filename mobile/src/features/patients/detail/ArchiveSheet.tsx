import type { Archive, Patient } from '@thrum/core/records';
import { ARCHIVE_REASON_LABELS } from '@thrum/core/summary';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { RadioList } from '@/components/molecules/RadioList';
import { BottomSheet } from '@/components/organisms/BottomSheet';

const REASONS: Archive['reason'][] = ['died', 'moved_away', 'other'];

interface ArchiveSheetProps {
  patient: Patient;
  onArchive: (reason: Archive['reason']) => unknown;
  onClose: () => void;
}

export function ArchiveSheet({ patient, onArchive, onClose }: ArchiveSheetProps): ReactElement {
  const [reason, setReason] = useState<Archive['reason']>('other');
  return (
    <BottomSheet
      title={`Archive ${patient.name}`}
      subtitle="Every record is kept. The dog leaves the list and the rechecks, and can be restored."
      onClose={onClose}
      footer={
        <Button
          label="Archive"
          icon="archive-outline"
          ignoresDoubleTap
          onPress={() => onArchive(reason)}
        />
      }
    >
      <RadioList
        label="Reason"
        options={REASONS}
        optionLabels={ARCHIVE_REASON_LABELS}
        value={reason}
        onChange={setReason}
      />
    </BottomSheet>
  );
}
