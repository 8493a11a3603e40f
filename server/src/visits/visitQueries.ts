import { MAX_SYNC_PAGE_SIZE } from '@thrum/core/api';
import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { patients, visits, type StoredRow } from '../database/recordTables';
import { replaceVisitRecordings } from '../recordings/recordingQueries';
import { reserveRevisions } from '../sync/revisions';
import { matchesAnyId, SYNC_COLUMN_UPDATES } from '../sync/syncQueries';
import { VISIT_TOMBSTONE, type VisitContent } from './visitContent';

type VisitRow = StoredRow & VisitContent;

export function findVisitRows(
  transaction: Queryable,
  clinicId: string,
  ids: string[],
): Promise<VisitRow[]> {
  return transaction
    .select()
    .from(visits)
    .where(and(eq(visits.clinicId, clinicId), matchesAnyId(visits.id, ids)));
}

/** A patient that was never pushed has no entry. */
export async function findPatientStates(
  transaction: Queryable,
  clinicId: string,
  patientIds: string[],
): Promise<Map<string, 'active' | 'deleted'>> {
  const rows = await transaction
    .select({ id: patients.id, isDeleted: sql<boolean>`${patients.record} is null` })
    .from(patients)
    .where(and(eq(patients.clinicId, clinicId), matchesAnyId(patients.id, patientIds)));
  return new Map(rows.map((row) => [row.id, row.isDeleted ? 'deleted' : 'active']));
}

/** Also deletes the audio of every recording that rows no longer hold. */
export async function saveVisitRows(
  transaction: Queryable,
  clinicId: string,
  rows: VisitRow[],
): Promise<void> {
  if (rows.length === 0) return;
  await transaction
    .insert(visits)
    .values(rows.map((row) => ({ ...row, clinicId })))
    .onConflictDoUpdate({
      target: [visits.clinicId, visits.id],
      set: {
        ...SYNC_COLUMN_UPDATES,
        patientId: sql`excluded.patient_id`,
        removedRecordingIds: sql`excluded.removed_recording_ids`,
        removedAnalysisIds: sql`excluded.removed_analysis_ids`,
      },
    });
  const visitIds = rows.map((row) => row.id);
  await replaceVisitRecordings(
    transaction,
    clinicId,
    visitIds,
    rows.flatMap((row) => row.record?.recordings ?? []),
  );
}

interface PatientVisit {
  id: string;
  patientId: string | null;
  revision: number;
  isReviewed: boolean;
}

export async function listPatientVisits(
  transaction: Queryable,
  clinicId: string,
  patientIds: string[],
): Promise<PatientVisit[]> {
  if (patientIds.length === 0) return [];
  return transaction
    .select({
      id: visits.id,
      patientId: visits.patientId,
      revision: visits.revision,
      isReviewed: sql<boolean>`${visits.record}->>'status' = 'reviewed'`,
    })
    .from(visits)
    .where(and(eq(visits.clinicId, clinicId), matchesAnyId(visits.patientId, patientIds)));
}

/** Replaces visits with tombstones. Requires the clinic's lock. */
export async function deleteVisits(
  transaction: Queryable,
  clinicId: string,
  visitIds: string[],
): Promise<void> {
  const firstRevision = await reserveRevisions(transaction, clinicId, visitIds.length);
  const tombstones = visitIds.map((id, index) => ({
    ...VISIT_TOMBSTONE,
    id,
    revision: firstRevision + index,
    acceptedChanges: [],
  }));

  for (let offset = 0; offset < tombstones.length; offset += MAX_SYNC_PAGE_SIZE) {
    await saveVisitRows(
      transaction,
      clinicId,
      tombstones.slice(offset, offset + MAX_SYNC_PAGE_SIZE),
    );
  }
}
