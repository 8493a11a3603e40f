import { visitSchema } from '@thrum/core/records';
import { z } from 'zod';

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map((item) => item.id)).size === items.length;
}

/**
 * Validates a list up to its first invalid item. Zod would otherwise collect an issue for every
 * invalid value, and the million that fit in one request exhaust the heap.
 */
function createChildListSchema<TItem extends { id: string }>(
  listSchema: z.ZodArray<z.ZodType<TItem>>,
): z.ZodType<TItem[]> {
  return z.preprocess(
    (items) => {
      if (!Array.isArray(items)) return items;
      const invalidIndex = items.findIndex((item) => !listSchema.element.validate(item));
      return invalidIndex === -1 ? items : items.slice(0, invalidIndex + 1);
    },
    listSchema.refine(hasUniqueIds, 'duplicate id'),
  );
}

/** A pushed visit. An omitted recordings or analyses list keeps the stored one. */
export const visitInputSchema = visitSchema
  .extend({
    recordings: createChildListSchema(visitSchema.shape.recordings.unwrap()).optional(),
    analyses: createChildListSchema(visitSchema.shape.analyses.unwrap()).optional(),
  })
  .refine(({ id, recordings = [] }) => recordings.every((recording) => recording.visitId === id), {
    path: ['recordings'],
    message: 'visitId must equal the id of the visit',
  });
export type VisitInput = z.infer<typeof visitInputSchema>;
