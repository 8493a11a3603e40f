import {
  DEFAULT_RECORDING_SEC,
  MAX_RECORDING_SEC,
  MIN_RECORDING_SEC,
  recordingSchema,
} from '@thrum/core/records';
import { z } from 'zod';

const { gain, filterMode, noiseCancel } = recordingSchema.shape;

const lengthSecSchema = z.int().min(MIN_RECORDING_SEC).max(MAX_RECORDING_SEC);

/** Settings of one account on one phone. They do not sync. */
export const preferencesSchema = z.object({
  recordingLengthSec: lengthSecSchema.default(DEFAULT_RECORDING_SEC),
  /** The length last chosen on Record. It applies to that dog on that calendar date. */
  visitLength: z
    .object({ patientId: z.string(), date: z.string(), lengthSec: lengthSecSchema })
    .nullable()
    .default(null),
  lastInputId: z.string().nullable().default(null),
  gain: gain.default(12),
  filterMode: filterMode.default('heart'),
  noiseCancel: noiseCancel.default(true),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
