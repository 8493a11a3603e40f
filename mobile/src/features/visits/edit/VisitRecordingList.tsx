import { listRecordingStates, SITE_LABELS } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { Field } from '@/components/molecules/Field';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { describeRecording } from '../describeRecording';
import { RecordingSheet } from '../RecordingSheet';
import type { PatientVisit } from '../VisitLoader';

export function VisitRecordingList({ patient, visit }: PatientVisit): ReactElement {
  const sheet = useDialogControl<string>();
  const selectedRecording = sheet.isOpen && visit.recordings.find(({ id }) => id === sheet.value);

  return (
    <Field label="Recordings" hint="Open one to correct its site or thrill, share it or delete it.">
      <ListCard>
        {listRecordingStates(patient, visit).map(({ recording }) => (
          <ListRow
            key={recording.id}
            title={SITE_LABELS[recording.site]}
            titleAccessory={recording.precordialThrill !== 'none' && 'Thrill'}
            subtitle={describeRecording(recording)}
            onPress={() => sheet.open(recording.id)}
          />
        ))}
      </ListCard>
      {selectedRecording && (
        <RecordingSheet
          patient={patient}
          visit={visit}
          recording={selectedRecording}
          onClose={sheet.close}
          onDeleted={sheet.close}
        />
      )}
    </Field>
  );
}
