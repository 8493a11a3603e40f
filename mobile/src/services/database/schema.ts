import { errorResponseSchema } from '@thrum/core/api';
import {
  analysisSchema,
  clinicMemberSchema,
  patientSchema,
  reportSchema,
  visitSchema,
  type Visit,
} from '@thrum/core/records';
import { customType, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';
import { decodeVisit, encodeVisit } from './encoding/visitEncoding';
import { clinicDetailsSchema, clinicEditsSchema } from '../clinic/clinicEdits';
import type { PatientSummary } from './patientList/patientSummary';
import { unassignedRecordingSchema } from './unassignedRecording';

// These declarations type the queries. Keys, indexes and cascades are defined in migrations.ts.

type JsonType<TValue> = { data: TValue; driverData: string };

/** Returns a column type that stores JSON and validates it with schema on every read. */
function createJsonType<TValue>(
  schema: z.ZodType<TValue>,
): ReturnType<typeof customType<JsonType<TValue>>> {
  return customType<JsonType<TValue>>({
    dataType: () => 'text',
    toDriver: (value) => JSON.stringify(value),
    fromDriver: (json) => schema.parse(JSON.parse(json)),
  });
}

const encodedVisit = customType<JsonType<Visit>>({
  dataType: () => 'text',
  toDriver: encodeVisit,
  fromDriver: decodeVisit,
});

const unassignedRecordingJson = createJsonType(unassignedRecordingSchema);
const patientJson = createJsonType(patientSchema);
const visitJson = createJsonType(visitSchema);
const analysisJson = createJsonType(analysisSchema);
const reportJson = createJsonType(reportSchema);
const memberJson = createJsonType(clinicMemberSchema);
const clinicDetailsJson = createJsonType(clinicDetailsSchema);
const clinicEditsJson = createJsonType(clinicEditsSchema);
const rejectionJson = createJsonType(errorResponseSchema);

/** One row: the clinic that every other row belongs to. */
export const clinic = sqliteTable('clinic', {
  id: text('id').primaryKey(),
  /** The highest revision that the server has told this phone. */
  lastRevision: integer('last_revision').notNull().default(0),
  /** The server's time when this phone last had nothing to send. */
  lastSyncedAtMs: integer('last_synced_at_ms').notNull().default(0),
  details: clinicDetailsJson('details'),
  pendingEdits: clinicEditsJson('pending_edits'),
  replacedValues: clinicEditsJson('replaced_values'),
});

export const members = sqliteTable('members', {
  id: text('id').primaryKey(),
  record: memberJson('record').notNull(),
});

export const preferences = sqliteTable('preferences', {
  name: text('name').primaryKey(),
  value: text('value', { mode: 'json' }),
});

export const patients = sqliteTable('patients', {
  id: text('id').primaryKey(),
  /** 0 until the server has accepted the row. */
  revision: integer('revision').notNull(),
  createdAtMs: integer('created_at_ms').notNull(),
  searchText: text('search_text').notNull(),
  nameAndOwner: text('name_and_owner').notNull(),
  record: patientJson('record').notNull(),
});

/** One row per patient, created and marked stale by triggers. */
export const patientSummaries = sqliteTable('patient_summaries', {
  patientId: text('patient_id').primaryKey(),
  /** The SUMMARY_VERSION that computed the row; empty when its records have changed since. */
  version: text('version').notNull(),
  assessedOn: text('assessed_on').notNull(),
  expiresOn: text('expires_on'),
  lastActivityMs: integer('last_activity_ms').notNull(),
  needsReview: integer('needs_review', { mode: 'boolean' }).notNull(),
  recheckDueDate: text('recheck_due_date'),
  awaitingImagingSince: text('awaiting_imaging_since'),
  isArchived: integer('is_archived', { mode: 'boolean' }).notNull(),
  summary: text('summary', { mode: 'json' }).$type<PatientSummary>(),
});

export const visits = sqliteTable('visits', {
  id: text('id').primaryKey(),
  patientId: text('patient_id').notNull(),
  revision: integer('revision').notNull(),
  dateMs: integer('date_ms').notNull(),
  /** The aggregate as it syncs: recordings and finished analyses included. */
  record: encodedVisit('record').notNull(),
});

/** One row per recording, whether or not its file has been downloaded. */
export const audioFiles = sqliteTable('audio_files', {
  recordingId: text('recording_id').primaryKey(),
  visitId: text('visit_id').notNull(),
  /** True while this phone holds the only copy. */
  isUnsent: integer('is_unsent', { mode: 'boolean' }).notNull(),
  rejection: rejectionJson('rejection'),
});

/** This phone's pending and failed analyses. */
export const unfinishedAnalyses = sqliteTable('unfinished_analyses', {
  id: text('id').primaryKey(),
  recordingId: text('recording_id').notNull(),
  visitId: text('visit_id').notNull(),
  record: analysisJson('record').notNull(),
});

export const unassignedRecordings = sqliteTable('unassigned_recordings', {
  id: text('id').primaryKey(),
  record: unassignedRecordingJson('record').notNull(),
});

/** Audio files that were found beside an empty database, until the records are downloaded. */
export const recoveredAudio = sqliteTable('recovered_audio', {
  recordingId: text('recording_id').primaryKey(),
});

export const reports = sqliteTable('reports', {
  id: text('id').primaryKey(),
  visitId: text('visit_id').notNull(),
  pdfPath: text('pdf_path').notNull(),
  record: reportJson('record').notNull(),
});

/** The unsent audio and reports whose recording or visit is not in the database, but may return. */
export const detachedFiles = sqliteTable('detached_files', {
  /** The id of the recording or of the report. */
  id: text('id').primaryKey(),
  visitId: text('visit_id').notNull(),
  /** Null for audio. */
  report: reportJson('report'),
});

export type SyncedTableName = 'patients' | 'visits';

/** The push queue: at most one row per record. */
export const pendingChanges = sqliteTable('pending_changes', {
  tableName: text('table_name').$type<SyncedTableName>().notNull(),
  recordId: text('record_id').notNull(),
  rejection: rejectionJson('rejection'),
  change: text('change', { mode: 'json' }).notNull(),
});

export const syncCursors = sqliteTable('sync_cursors', {
  tableName: text('table_name').$type<SyncedTableName>().primaryKey(),
  cursor: integer('cursor').notNull(),
});

/** The server's rows that cannot be stored yet, kept as received. */
export const deferredRows = sqliteTable('deferred_rows', {
  tableName: text('table_name').$type<SyncedTableName>().notNull(),
  id: text('id').notNull(),
  revision: integer('revision').notNull(),
  /** The patient that a visit waits for. Null for a record that this release cannot read. */
  patientId: text('patient_id'),
  record: text('record', { mode: 'json' }).notNull(),
});

/** Deletions that the server did not apply, until their author has answered. */
export const refusedDeletions = sqliteTable('refused_deletions', {
  tableName: text('table_name').$type<SyncedTableName>().notNull(),
  id: text('id').notNull(),
});

/** The patients and visits that this phone has deleted, in case a server restore brings one back. */
export const appliedDeletions = sqliteTable('applied_deletions', {
  id: text('id').primaryKey(),
  /** The revisions of the edits that the record and its visits had when they were deleted. */
  seenRevisions: text('seen_revisions', { mode: 'json' }).$type<number[]>().notNull(),
});

export const formDrafts = sqliteTable('form_drafts', {
  key: text('key').primaryKey(),
  draft: text('draft', { mode: 'json' }).notNull(),
});

/** Patients with unsent edits that were deleted on another phone. */
export const orphanedPatients = sqliteTable('orphaned_patients', {
  id: text('id').primaryKey(),
  patient: patientJson('patient').notNull(),
});

/** Visits with unsent work that were deleted on another phone, alone or with their patient. */
export const orphanedVisits = sqliteTable('orphaned_visits', {
  id: text('id').primaryKey(),
  patientId: text('patient_id').notNull(),
  patient: patientJson('patient').notNull(),
  visit: visitJson('visit').notNull(),
});
