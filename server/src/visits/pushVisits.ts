import type { PushResult, SyncChange } from '@thrum/core/api';
import { idSchema, visitSchema, type User, type Visit } from '@thrum/core/records';
import { authorizeVisit, VISIT_MERGE_RULES } from '@thrum/core/sync';
import { z } from 'zod';
import { recordActivities, type NewActivity } from '../clinic/activity';
import type { Queryable } from '../database/connection';
import { findVisitIdsByRecordingId } from '../recordings/recordingQueries';
import { createPushContext, PushBatch } from '../sync/PushBatch';
import { RejectedChangeError } from '../sync/RejectedChangeError';
import {
  buildVisitContent,
  listRemovedIds,
  omitRemovedItems,
  VISIT_TOMBSTONE,
  visitInputSchema,
  type VisitContent,
} from './visitContent';
import { findPatientStates, findVisitRows, saveVisitRows } from './visitQueries';

/** The ids in a pushed visit that refer to other rows, which are loaded before it is parsed. */
const referencesSchema = z.object({
  patientId: idSchema.optional(),
  recordings: z.array(z.object({ id: idSchema })).default([]),
});

/** Adds the recordings of visit to visitIdsByRecordingId, unless one belongs to another visit. */
function assignRecordings(visitIdsByRecordingId: Map<string, string>, visit: Visit): void {
  const conflict = visit.recordings.find(
    ({ id }) => (visitIdsByRecordingId.get(id) ?? visit.id) !== visit.id,
  );
  if (conflict !== undefined) {
    const message = `recordings: id ${conflict.id} belongs to another visit`;
    throw new RejectedChangeError('recording_conflict', message);
  }
  for (const { id } of visit.recordings) visitIdsByRecordingId.set(id, visit.id);
}

function listActivities(previousVisit: Visit | null, visit: Visit | null): NewActivity[] {
  const subject = visit ?? previousVisit;
  if (subject === null) return [];
  const ids = { patientId: subject.patientId, visitId: subject.id };
  const wasReviewed = previousVisit?.status === 'reviewed';
  if (visit === null) return [{ action: 'visit_deleted', ...ids, wasReviewed }];

  const activities = listRemovedIds(previousVisit?.recordings ?? [], visit.recordings).map(
    (): NewActivity => ({ action: 'recording_deleted', ...ids, wasReviewed }),
  );
  const previousSignedAt = previousVisit?.reviewedAt ?? previousVisit?.signature?.signedAt;
  const isNewReview = visit.status === 'reviewed' && visit.reviewedAt !== previousSignedAt;
  return isNewReview ? [...activities, { action: 'visit_reviewed', ...ids }] : activities;
}

export async function pushVisits(
  transaction: Queryable,
  user: User,
  changes: SyncChange<unknown>[],
): Promise<PushResult<Visit>[]> {
  const { clinicId } = user;
  const references = changes
    .filter(({ record }) => referencesSchema.validate(record))
    .map(({ record }) => referencesSchema.parse(record));
  const visitIds = changes.map(({ id }) => id);
  const storedRows = await findVisitRows(transaction, clinicId, visitIds);
  const patientIds = [...references, ...storedRows].flatMap(({ patientId }) => patientId ?? []);
  const patientStates = await findPatientStates(transaction, clinicId, patientIds);
  const visitIdsByRecordingId = await findVisitIdsByRecordingId(
    transaction,
    clinicId,
    references.flatMap(({ recordings }) => recordings.map(({ id }) => id)),
  );

  /** A visit that is moved to a deleted patient stays with the one that it has. */
  function resolvePatientId({ patientId }: Visit, currentRow: VisitContent): string {
    const state = patientStates.get(patientId);
    if (state === undefined) {
      throw new RejectedChangeError('unknown_patient', `patientId ${patientId} does not exist`);
    }
    return state === 'deleted' && currentRow.patientId !== null ? currentRow.patientId : patientId;
  }

  const context = await createPushContext(transaction, user, changes);
  const batch = new PushBatch<Visit, VisitContent>(storedRows, context, {
    schema: visitSchema,
    inputSchema: visitInputSchema,
    mergeRules: VISIT_MERGE_RULES,
    tombstone: VISIT_TOMBSTONE,
    isParentDeleted: ({ patientId }) => patientStates.get(patientId) === 'deleted',
    authorizeRecord(pushedVisit, currentRow, authorization) {
      const patientId = resolvePatientId(pushedVisit, currentRow);
      const visit = { ...omitRemovedItems(pushedVisit, currentRow), patientId };
      return authorizeVisit(visit, currentRow.record, authorization, pushedVisit);
    },
    buildContent(visit, currentRow) {
      assignRecordings(visitIdsByRecordingId, visit);
      return buildVisitContent(visit, currentRow);
    },
  });
  const results = changes.map((change) => batch.applyChange(change));

  const changedRows = batch.listChangedRows();
  await saveVisitRows(transaction, clinicId, changedRows);
  const storedVisits = new Map(storedRows.map(({ id, record }) => [id, record]));
  // The sender of a lost version is not the member who deleted its recordings.
  const lostIds = new Set(changes.filter(({ isLost }) => isLost).map(({ id }) => id));
  const activities = changedRows
    .flatMap(({ id, record }) => listActivities(storedVisits.get(id) ?? null, record))
    .filter(({ action, visitId }) => action !== 'recording_deleted' || !lostIds.has(visitId ?? ''));
  await recordActivities(transaction, user, activities);
  return results;
}
