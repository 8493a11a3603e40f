import type { ReportTemplate } from '@thrum/core/records';
import {
  extractAudioExcerpt,
  listGraphedTakes,
  type ReportAudio,
  type ReportContent,
} from '@thrum/core/report';
import { logError } from '@/services/diagnostics/log';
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
  const loads = listGraphedTakes(content, template).map(async (take) => {
    try {
      const storedSamples = await loadStoredSamples(audioStore, take.recording.id);
      audio[take.recording.id] = extractAudioExcerpt(storedSamples, take);
    } catch (error) {
      logError('load report audio', error);
    }
  });
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve({ ...audio }), LOAD_TIMEOUT_MS);
    Promise.all(loads).then(() => {
      clearTimeout(timeoutId);
      resolve(audio);
    });
  });
}
