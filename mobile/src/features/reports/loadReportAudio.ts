import type { ReportTemplate } from '@thrum/core/records';
import { listGraphedSites, type ReportAudio, type ReportContent } from '@thrum/core/report';
import { loadRecordingAudio } from '@/features/playback/loadRecordingAudio';
import type { SyncEngine } from '@/services/sync/SyncEngine';

/** A stalled download must not hold up a report that can be drawn from the stored peaks. */
const LOAD_TIMEOUT_MS = 4000;

/** Resolves to the audio that loaded within LOAD_TIMEOUT_MS. It never rejects. */
export function loadReportAudio(
  sync: SyncEngine,
  content: ReportContent,
  template: ReportTemplate,
): Promise<ReportAudio> {
  const audio: ReportAudio = {};
  const loads = listGraphedSites(content, template).map(async ({ recording }) => {
    audio[recording.id] = await loadRecordingAudio(sync, recording);
  });
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve({ ...audio }), LOAD_TIMEOUT_MS);
    Promise.allSettled(loads).then(() => {
      clearTimeout(timeoutId);
      resolve(audio);
    });
  });
}
