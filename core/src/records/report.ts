import { z } from 'zod';
import { idSchema, storedNotesSchema, timestampSchema } from './fields';

export const reportTemplateSchema = z.enum(['owner', 'colleague']);
export type ReportTemplate = z.infer<typeof reportTemplateSchema>;

export const reportSchema = z.object({
  id: idSchema,
  visitId: idSchema,
  template: reportTemplateSchema,
  sections: z.array(z.string()),
  summary: storedNotesSchema,
  /** False when summary is the suggested text. */
  isSummaryEdited: z.boolean(),
  /** Relative to the account's file directory. */
  pdfPath: z.string(),
  /** Digest of what the PDF states; a mismatch marks the report as an earlier version. */
  contentDigest: z.string(),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;
