import { z } from 'zod';
import { createRecordSchema, createTextSchema, idSchema, timestampSchema } from './fields';
import {
  MAX_AUDIO_SEC,
  MAX_GAIN,
  MAX_SAMPLE_RATE_HZ,
  MIN_GAIN,
  MIN_SAMPLE_RATE_HZ,
} from './limits';

/** Auscultation sites in examination order, which changes sides once. */
export const SITES = ['mitral', 'pulmonic', 'aortic', 'tricuspid'] as const;
export const siteSchema = z.enum(SITES);
export type Site = z.infer<typeof siteSchema>;

export const filterModeSchema = z.enum(['heart', 'wide']);
export type FilterMode = z.infer<typeof filterModeSchema>;

export const precordialThrillSchema = z.enum(['none', 'palpable', 'audible_off_chest']);
export type PrecordialThrill = z.infer<typeof precordialThrillSchema>;

/** Duration of one element of Recording.waveformPeaks. */
export const WAVEFORM_PEAK_SEC = 0.016;
export const MAX_WAVEFORM_PEAK_COUNT = 200;
export const MAX_INPUT_NAME_LENGTH = 300;

export const recordingSchema = createRecordSchema({
  id: idSchema,
  visitId: idSchema,
  site: siteSchema,
  /** Relative to the account's file directory; always getRecordingFilePath(id) on a phone. */
  filePath: createTextSchema(255),
  durationSec: z.number().positive().max(MAX_AUDIO_SEC),
  sampleRate: z.int().min(MIN_SAMPLE_RATE_HZ).max(MAX_SAMPLE_RATE_HZ),
  gain: z.number().min(MIN_GAIN).max(MAX_GAIN),
  noiseCancel: z.boolean(),
  filterMode: filterModeSchema,
  /** Normalized amplitude envelope of an excerpt, so that lists read no audio file. */
  waveformPeaks: z.array(z.number().min(-1).max(1)).max(10 * MAX_WAVEFORM_PEAK_COUNT),
  /** Offset of the waveformPeaks excerpt in the recording. */
  waveformStartSec: z.number().min(0).max(MAX_AUDIO_SEC).default(0),
  /** A thrill entered with this take. It counts for the site, like those in Visit.findings. */
  precordialThrill: precordialThrillSchema.default('none'),
  /** True when someone chose another take of the site to count. */
  isSetAside: z.boolean().default(false),
  /** Name of the audio input or the imported file. */
  inputName: createTextSchema(MAX_INPUT_NAME_LENGTH).default(''),
  createdAt: timestampSchema,
});
export type Recording = z.infer<typeof recordingSchema>;

export const AUDIO_DIRECTORY = 'audio';

export function getRecordingFilePath(recordingId: string): string {
  return `${AUDIO_DIRECTORY}/${recordingId}.wav`;
}
