import { toCalendarDate } from '@thrum/core/assessment';
import { renderListeningWav } from '@thrum/core/audio';
import type { Patient, Recording } from '@thrum/core/records';
import { useToast } from '@/components/molecules/Toast';
import { logError } from '@/services/diagnostics/log';
import { shareBytes } from '@/services/sharing/shareStoredFile';
import { loadStoredSamples } from '@/services/sync/RecordingAudioStore';
import { useAccount, useServices } from '@/store/contexts';
import { describeAudioError } from './loadRecordingAudio';

/** Returns the function that shares a recording at listening volume. It never rejects. */
export function useShareRecording(): (recording: Recording, patient: Patient) => Promise<void> {
  const { shareSheet } = useServices();
  const { files, audioStore } = useAccount();
  const showToast = useToast();

  return async ({ id, site, createdAt }, { name, practiceId }) => {
    try {
      const bytes = renderListeningWav(await loadStoredSamples(audioStore, id));
      const title = `${name} ${practiceId} ${site} ${toCalendarDate(new Date(createdAt))}`;
      await shareBytes(files, shareSheet, { bytes, title, type: 'wav' });
    } catch (error) {
      logError('share recording', error);
      showToast(describeAudioError(error), 'danger');
    }
  };
}
