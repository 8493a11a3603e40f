import { hasOverride } from '@thrum/core/assessment';
import {
  getRecordingFilePath,
  gradeByEarSchema,
  VET_ONLY_ANALYSIS_FIELDS,
  type GradeByEar,
  type RecordChange,
  type SyncedRecord,
  type Visit,
} from '@thrum/core/records';
import {
  listNewContent,
  omitDetachedAnalyses,
  PATIENT_MERGE_RULES,
  VISIT_MERGE_RULES,
  type MergeRules,
  type PendingChange,
} from '@thrum/core/sync';
import { and, eq, inArray } from 'drizzle-orm';
import type { Orm, Transaction } from '../database/Connection';
import { readPatient, requirePatient } from '../database/repositories/patientEdits';
import { audioFiles, orphanedPatients, orphanedVisits } from '../database/schema';
import { patientTable } from '../database/tables/patientTable';
import { readPendingChanges } from '../database/tables/pendingChanges';
import { visitTable } from '../database/tables/visitTable';
import type { OrphanedWork } from './SyncStatus';

/** Returns what the server lacks of a queued record, or 'all' when it has no version of it. */
function listUnsentContent<TRecord extends SyncedRecord>(
  change: PendingChange<TRecord> | undefined,
  rules: MergeRules<TRecord>,
): RecordChange[] | 'all' {
  if (!change?.record) return [];
  if (change.baseRecord === null || change.sentChange?.isLost) return 'all';
  return listNewContent(change.baseRecord, change.record, rules);
}

/** A review, or a result with no decision on it, is not worth keeping without its recording. */
function isSubstantiveChange({ type, path, values }: RecordChange): boolean {
  if (path[0] === 'signature' || path[0] === 'recordings') return false;
  return path[0] !== 'analyses' || type === 'set' || values.overriddenBy !== null;
}

/** Returns the unsent decisions on recordings other than keptIds, as grades by ear at their sites. */
function convertDecisions(
  visit: Visit,
  keptIds: string[],
  unsentContent: RecordChange[] | 'all',
): GradeByEar[] {
  const isUnsent = (id: string): boolean =>
    unsentContent === 'all' || unsentContent.some(({ path }) => path[1] === id);
  return visit.analyses
    .filter((analysis) => hasOverride(analysis) && isUnsent(analysis.id))
    .filter(({ recordingId }) => !keptIds.includes(recordingId))
    .map((analysis) =>
      gradeByEarSchema.parse({
        ...Object.fromEntries(VET_ONLY_ANALYSIS_FIELDS.map((field) => [field, analysis[field]])),
        id: analysis.id,
        site: visit.recordings.find(({ id }) => id === analysis.recordingId)?.site,
        recordingId: null,
        createdAt: analysis.createdAt,
      }),
    );
}

/**
 * Copies the visits that are about to be deleted and have unsent work, without the recordings that
 * the server had. Returns the paths of the recordings in the copies.
 */
export async function storeOrphanedVisits(
  { orm, createId }: Transaction,
  visitIds: string[],
): Promise<string[]> {
  const unsentAudioRows = await orm
    .select()
    .from(audioFiles)
    .where(and(eq(audioFiles.isUnsent, true), inArray(audioFiles.visitId, visitIds)));
  const unsentIds = unsentAudioRows.map(({ recordingId }) => recordingId);
  const changes = await readPendingChanges(orm, visitTable, visitIds);
  const candidateIds = [
    ...unsentAudioRows.map((row) => row.visitId),
    ...changes.map(({ id }) => id),
  ];

  for (const { record } of await visitTable.readRows(orm, candidateIds)) {
    const change = changes.find(({ id }) => id === record.id);
    const unsentContent = listUnsentContent(change, VISIT_MERGE_RULES);
    const recordings = record.recordings.filter(({ id }) => unsentIds.includes(id));
    const hasUnsentEdit = unsentContent === 'all' || unsentContent.some(isSubstantiveChange);
    if (recordings.length === 0 && !hasUnsentEdit) continue;

    const gradesByEar = [
      ...record.gradesByEar,
      ...convertDecisions(record, unsentIds, unsentContent),
    ];
    const visit = omitDetachedAnalyses({ ...record, recordings, gradesByEar });
    const patient = await requirePatient(orm, visit.patientId);
    await orm
      .insert(orphanedVisits)
      .values({ id: createId(), patientId: patient.id, patient, visit });
  }
  return unsentIds.map(getRecordingFilePath);
}

/** Copies the patients that are about to be deleted and have unsent edits. */
export async function storeOrphanedPatients(orm: Orm, patientIds: string[]): Promise<void> {
  for (const change of await readPendingChanges(orm, patientTable, patientIds)) {
    const unsentContent = listUnsentContent(change, PATIENT_MERGE_RULES);
    if (change.record === null || unsentContent.length === 0) continue;
    await orm.insert(orphanedPatients).values({ id: change.id, patient: change.record });
  }
}

export async function listOrphanedWork(orm: Orm): Promise<OrphanedWork[]> {
  const patientRows = await orm.select().from(orphanedPatients);
  const visitRows = await orm.select().from(orphanedVisits);
  const patientsById = new Map(
    [...visitRows, ...patientRows].map(({ patient }) => [patient.id, patient]),
  );
  const orphanedWork: OrphanedWork[] = [];
  for (const [patientId, { name }] of patientsById) {
    const visits = visitRows.filter((row) => row.patientId === patientId).map(({ visit }) => visit);
    orphanedWork.push({
      patientId,
      patientName: name,
      isPatientDeleted: (await readPatient(orm, patientId)) === null,
      hasPatientEdits: patientRows.some(({ id }) => id === patientId),
      visitCount: visits.length,
      recordingCount: visits.flatMap(({ recordings }) => recordings).length,
    });
  }
  return orphanedWork;
}
