import type { ReportTemplate } from '@thrum/core/records';
import {
  extractAudioExcerpt,
  listGraphedSites,
  type ReportAudio,
  type ReportContent,
} from '@thrum/core/report';
import { loadStoredSamples, type RecordingAudioStore } from '@/services/sync/RecordingAudioStore';

/** A stalled download must not block a report that can be drawn from the stored peaks. */
const LOAD_TIMEOUT_MS = 4000;

/** Resolves to the audio that loaded within LOAD_TIMEOUT_MS. It never rejects. */
export function loadReportAudio(
  audioStore: Pick<RecordingAudioStore, 'getRecordingAudio'>,
  content: ReportContent,
  template: ReportTemplate,
): Promise<ReportAudio> {
  const audio: ReportAudio = {};
  const loads = listGraphedSites(content, template).map(async (site) => {
    const storedSamples = await loadStoredSamples(audioStore, site.recording.id);
    audio[site.recording.id] = extractAudioExcerpt(storedSamples, site);
  });
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve({ ...audio }), LOAD_TIMEOUT_MS);
    Promise.allSettled(loads).then(() => {
      clearTimeout(timeoutId);
      resolve(audio);
    });
  });
}
