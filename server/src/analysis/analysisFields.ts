import {
  analysisInputsSchema,
  createDecimalTextSchema,
  recordingSchema,
} from '@thrum/core/records';
import { z } from 'zod';

const { ageYears, weightKg } = analysisInputsSchema.shape;
const { gain, filterMode } = recordingSchema.shape;

/**
 * The text parts of POST /analysis. The audio is unprocessed and its header holds the sample
 * rate, so sampleRate, gain and filterMode do not affect the result.
 */
export const analysisFieldsSchema = analysisInputsSchema.extend({
  sampleRate: createDecimalTextSchema(z.number()).optional(),
  gain: createDecimalTextSchema(gain).optional(),
  filterMode: filterMode.optional(),
  noiseCancel: z.stringbool().default(false),
  ageYears: createDecimalTextSchema(ageYears.unwrap().unwrap()).nullable().default(null),
  weightKg: createDecimalTextSchema(weightKg.unwrap().unwrap()).nullable().default(null),
});
