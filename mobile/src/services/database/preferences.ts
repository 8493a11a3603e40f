import {
  DEFAULT_RECORDING_SEC,
  MAX_RECORDING_SEC,
  MIN_RECORDING_SEC,
  recordingSchema,
} from '@thrum/core/records';
import { z } from 'zod';

const { gain, filterMode, noiseCancel } = recordingSchema.shape;

/** Settings of one account on one phone. They do not sync. */
export const preferencesSchema = z.object({
  recordingLengthSec: z
    .int()
    .min(MIN_RECORDING_SEC)
    .max(MAX_RECORDING_SEC)
    .default(DEFAULT_RECORDING_SEC),
  lastInputId: z.string().nullable().default(null),
  gain: gain.default(12),
  filterMode: filterMode.default('heart'),
  noiseCancel: noiseCancel.default(true),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
