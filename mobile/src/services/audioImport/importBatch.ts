import { MAX_INPUT_NAME_LENGTH, SITES, siteSchema, type Site } from '@thrum/core/records';
import { z } from 'zod';

export const IMPORT_DIRECTORY = 'imports';

const INPUT_NAME_PREFIX = 'Imported: ';
const EXTENSION_PATTERN = /\.[a-z][a-z0-9]{1,3}$/i;

const fileStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('queued'), decoder: z.enum(['phone', 'server']) }),
  /** The conversion failed for a reason other than the file, and will be retried. */
  z.object({ status: z.literal('deferred'), cause: z.enum(['offline', 'server', 'storage']) }),
  z.object({ status: z.literal('refused'), message: z.string() }),
  z.object({
    status: z.literal('converted'),
    durationSec: z.number(),
    gain: z.number(),
    isTruncated: z.boolean(),
  }),
]);
export type FileState = z.infer<typeof fileStateSchema>;
export type ConvertedState = Extract<FileState, { status: 'converted' }>;

const importFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  suggestedSite: siteSchema.nullable(),
  state: fileStateSchema,
});
export type ImportFile = z.infer<typeof importFileSchema>;

const destinationSchema = z.object({
  patientId: z.string().nullable(),
  recordedAt: z.string(),
  visitId: z.string().nullable(),
  /** Without visitId, false joins the dog's visit on the day of recordedAt, if it has one. */
  isNewVisit: z.boolean(),
});
export type ImportDestination = z.infer<typeof destinationSchema>;

/** The files that arrived together. Batches are kept apart, since each may be another dog's. */
export const importBatchSchema = z.object({
  id: z.string(),
  destination: destinationSchema,
  /** The files that are not saved or removed yet. */
  files: z.array(importFileSchema),
  savedCount: z.number(),
});
export type ImportBatch = z.infer<typeof importBatchSchema>;

/** Holds the original bytes, and after the conversion the WAV file to store. */
export function getImportFilePath(fileId: string): string {
  return `${IMPORT_DIRECTORY}/${fileId}`;
}

export function isAwaitingConversion({ state }: ImportFile): boolean {
  return state.status === 'queued' || state.status === 'deferred';
}

/** Returns null unless fileName names exactly one site. */
export function findSiteInName(fileName: string): Site | null {
  const sites = SITES.filter((site) => fileName.toLowerCase().includes(site));
  return sites.length === 1 ? sites[0] : null;
}

/** Returns Recording.inputName. Reports and second opinions hide it by its prefix. */
export function createInputName(fileName: string): string {
  const name = fileName.replace(/\p{Cc}/gu, ' ').trim();
  const extension = name.match(EXTENSION_PATTERN)?.[0] ?? '.wav';
  const prefixedStem = `${INPUT_NAME_PREFIX}${name.replace(EXTENSION_PATTERN, '')}`
    .slice(0, MAX_INPUT_NAME_LENGTH - extension.length)
    // The cut can split a surrogate pair.
    .replace(/[\ud800-\udbff]$/, '');
  return `${prefixedStem}${extension}`;
}
