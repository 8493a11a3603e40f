import { z } from 'zod';
import { idSchema, notesSchema, timestampSchema } from './fields';

export const reportTemplateSchema = z.enum(['owner', 'colleague']);
export type ReportTemplate = z.infer<typeof reportTemplateSchema>;

export const reportSchema = z.object({
  id: idSchema,
  visitId: idSchema,
  template: reportTemplateSchema,
  sections: z.array(z.string()),
  summary: notesSchema,
  /** False when summary is the suggested text, which a rebuild replaces. */
  isSummaryEdited: z.boolean(),
  /** Relative to the account's file directory. */
  pdfPath: z.string(),
  /** Digest of the data that the PDF was built from; a mismatch marks the report out of date. */
  contentDigest: z.string(),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;
