import type { Recording } from '@thrum/core/records';
import { useToast } from '@/components/molecules/Toast';
import { formatCalendarDate } from '@/formatting/dates';
import { shareStoredFile } from '@/services/sharing/shareStoredFile';
import { useAccount, useServices } from '@/store/contexts';
import { describeAudioError } from './loadRecordingAudio';

/** Returns the function that shares a recording's unprocessed WAV file. It never rejects. */
export function useShareRecording(): (recording: Recording, patientName: string) => Promise<void> {
  const { shareSheet } = useServices();
  const { files, audioStore } = useAccount();
  const showToast = useToast();

  return async ({ id, site, filePath, createdAt }, patientName) => {
    try {
      // Downloads the file when another phone made the recording.
      await audioStore.getRecordingAudio(id);
      const title = `${patientName} ${site} ${formatCalendarDate(new Date(createdAt))}`;
      await shareStoredFile(files, shareSheet, { path: filePath, title, type: 'wav' });
    } catch (error) {
      showToast(describeAudioError(error), 'danger');
    }
  };
}
