import { visitSchema } from '@thrum/core/records';
import type { z } from 'zod';

function hasUniqueIds(items: { id: string }[] = []): boolean {
  return new Set(items.map((item) => item.id)).size === items.length;
}

/** A pushed visit. An omitted recordings or analyses list keeps the stored one. */
export const visitInputSchema = visitSchema
  .extend({
    recordings: visitSchema.shape.recordings
      .unwrap()
      .optional()
      .refine(hasUniqueIds, 'duplicate id'),
    analyses: visitSchema.shape.analyses.unwrap().optional().refine(hasUniqueIds, 'duplicate id'),
  })
  .refine(({ id, recordings = [] }) => recordings.every((recording) => recording.visitId === id), {
    path: ['recordings'],
    message: 'visitId must equal the id of the visit',
  });
export type VisitInput = z.infer<typeof visitInputSchema>;
