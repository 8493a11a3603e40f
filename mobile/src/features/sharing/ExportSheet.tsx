import { toCalendarDate } from '@thrum/core/assessment';
import type { Patient } from '@thrum/core/records';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { useRequest } from '@/features/session/useRequest';
import { exportRecords } from '@/services/sharing/exportRecords';
import { useAccount, useServices, useUser } from '@/store/contexts';

const BYTES_PER_MB = 1e6;

interface ExportSheetProps {
  /** Exports the whole clinic when absent. */
  patient?: Patient;
  onClose: () => void;
}

/** Closing the sheet cancels the download. */
export function ExportSheet({ patient, onClose }: ExportSheetProps): ReactElement {
  const account = useAccount();
  const { shareSheet } = useServices();
  const { clinicName } = useUser();
  const { isRunning, errorMessage, runRequest } = useRequest();
  const [downloadedMb, setDownloadedMb] = useState(0);
  const [abortController] = useState(() => new AbortController());
  useEffect(() => () => abortController.abort(), [abortController]);
  // iOS suspends the download when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function startExport(): Promise<void> {
    setDownloadedMb(0);
    const subject = patient ? `${patient.name} ${patient.practiceId}` : clinicName;
    await exportRecords(account, shareSheet, {
      patientId: patient?.id,
      title: `${subject} Thrum export ${toCalendarDate(new Date())}`,
      signal: abortController.signal,
      onProgress: (byteCount) => setDownloadedMb(Math.floor(byteCount / BYTES_PER_MB)),
    });
    onClose();
  }

  const progressLabel = downloadedMb === 0 ? 'Preparing…' : `Downloaded ${downloadedMb} MB…`;
  return (
    <BottomSheet
      title={patient ? `Export ${patient.name}` : 'Export all records'}
      subtitle="One ZIP file, to keep or to take elsewhere."
      onClose={onClose}
      footer={
        <Button
          label={isRunning ? progressLabel : 'Export'}
          icon="download-outline"
          isLoading={isRunning}
          onPress={() => runRequest(startExport)}
        />
      }
    >
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <ListCard>
        <ListRow
          size="input"
          icon="grid-outline"
          title="Spreadsheets"
          subtitle="Patients, visits, the cardiac record and signed grades"
        />
        <ListRow
          size="input"
          icon="pulse-outline"
          title="Every recording"
          subtitle="As WAV files, about 1 MB for eight"
        />
        <ListRow
          size="input"
          icon="code-slash-outline"
          title="The complete records"
          subtitle="As JSON, for other software"
        />
      </ListCard>
      <Text variant="caption" color="textSecondary">
        The file holds owners’ details and is not encrypted. Keep Thrum open until it has
        downloaded.
      </Text>
    </BottomSheet>
  );
}
