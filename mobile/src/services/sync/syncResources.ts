import { applySignature } from '@thrum/core/assessment';
import {
  analysisSchema,
  patientSchema,
  recordingSchema,
  visitSchema,
  type Beat,
  type Patient,
  type Visit,
} from '@thrum/core/records';
import {
  mergePatient,
  mergeVisit,
  PATIENT_MERGE_RULES,
  VISIT_MERGE_RULES,
  type ClockReading,
  type MergeContext,
  type MergeRules,
  type Versions,
} from '@thrum/core/sync';
import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import type { Orm } from '../database/Connection';
import type { LocalDatabase } from '../database/openLocalDatabase';
import { patientTable } from '../database/tables/patientTable';
import type { SyncedTable } from '../database/tables/SyncedTable';
import { findMissingPatientIds, visitTable } from '../database/tables/visitTable';

/** What the steps of one sync run share. */
export interface SyncContext {
  database: LocalDatabase;
  http: AxiosInstance;
  signal: AbortSignal;
  /** The signed-in user's name, for the conflicts of their edits. */
  authorName: string;
  /** Null when the server does not tell the time. */
  clock: ClockReading | null;
}

/** Everything that differs between syncing patients and syncing visits. */
export interface SyncResource<TRecord> {
  path: string;
  pullPageSize: number;
  /** How many rows are parsed and stored without a turn of the event loop. */
  chunkSize: number;
  table: SyncedTable<TRecord>;
  schema: z.ZodType<TRecord>;
  /** Reads a record from the server. A record that fails it needs a later release. */
  serverRecordSchema: z.ZodType<TRecord>;
  mergeRules: MergeRules<TRecord>;
  mergeVersions(versions: Versions<TRecord>, context: MergeContext): TRecord;
  /** Returns record with the fields that follow from its content, such as a visit's status. */
  deriveFields(record: TRecord): TRecord;
  /** Returns the id of the patient that record needs and this phone lacks, by record id. */
  findMissingParents(orm: Orm, records: TRecord[]): Promise<Map<string, string>>;
}

/** Skips the elements of peaks and beats. The server has validated them, and they take longest. */
const serverVisitSchema = visitSchema.extend({
  recordings: z
    .array(recordingSchema.extend({ waveformPeaks: z.custom<number[]>(Array.isArray) }))
    .default([]),
  analyses: z
    .array(analysisSchema.extend({ beats: z.custom<Beat[]>(Array.isArray).default([]) }))
    .default([]),
});

export const patientResource: SyncResource<Patient> = {
  path: '/patients',
  pullPageSize: 500,
  chunkSize: 50,
  table: patientTable,
  schema: patientSchema,
  serverRecordSchema: patientSchema,
  mergeRules: PATIENT_MERGE_RULES,
  mergeVersions: mergePatient,
  deriveFields: (patient) => patient,
  findMissingParents: () => Promise.resolve(new Map()),
};

export const visitResource: SyncResource<Visit> = {
  path: '/visits',
  // Screens wait while a page is parsed and stored, and one visit is about 10 KB of JSON.
  pullPageSize: 100,
  chunkSize: 25,
  table: visitTable,
  schema: visitSchema,
  serverRecordSchema: serverVisitSchema,
  mergeRules: VISIT_MERGE_RULES,
  mergeVersions: mergeVisit,
  deriveFields: (visit) => applySignature(visit, visit.signature),
  async findMissingParents(orm, visits) {
    const missingIds = await findMissingPatientIds(orm, visits);
    const blockedVisits = visits.filter(({ patientId }) => missingIds.has(patientId));
    return new Map(blockedVisits.map(({ id, patientId }) => [id, patientId]));
  },
};
