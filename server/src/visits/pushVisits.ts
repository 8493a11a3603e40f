import type { PushResult } from '@thrum/core/api';
import type { User, Visit } from '@thrum/core/records';
import type { Queryable } from '../database/connection';
import { findVisitIdsByRecordingId } from '../recordings/recordingQueries';
import { listValidRecords, type ParsedChange } from '../sync/parseChanges';
import { PushBatch } from '../sync/PushBatch';
import { RejectedChangeError } from '../sync/RejectedChangeError';
import { reserveRevisions } from '../sync/syncQueries';
import { buildVisitContent, VISIT_TOMBSTONE, type VisitContent } from './visitContent';
import type { VisitInput } from './visitInput';
import { findPatientStates, findVisitRows, saveVisitRows } from './visitQueries';

/** Adds the recordings of visit to visitIdsByRecordingId, unless one belongs to another visit. */
function assignRecordings(visitIdsByRecordingId: Map<string, string>, visit: Visit): void {
  const conflict = visit.recordings.find(
    ({ id }) => (visitIdsByRecordingId.get(id) ?? visit.id) !== visit.id,
  );
  if (conflict !== undefined) {
    throw new RejectedChangeError(
      'recording_conflict',
      'One of the recordings belongs to another visit.',
    );
  }
  for (const { id } of visit.recordings) visitIdsByRecordingId.set(id, visit.id);
}

export async function pushVisits(
  transaction: Queryable,
  user: User,
  changes: ParsedChange<VisitInput>[],
): Promise<PushResult<Visit>[]> {
  const { clinicId } = user;
  const inputs = listValidRecords(changes);
  const visitIds = changes.map((change) => change.id);
  const patientIds = inputs.map((input) => input.patientId);
  const recordingIds = inputs.flatMap(({ recordings = [] }) => recordings.map(({ id }) => id));

  const storedRows = await findVisitRows(transaction, clinicId, visitIds);
  const patientStates = await findPatientStates(transaction, clinicId, patientIds);
  const visitIdsByRecordingId = await findVisitIdsByRecordingId(
    transaction,
    clinicId,
    recordingIds,
  );
  const firstRevision = await reserveRevisions(transaction, clinicId, changes.length);

  const batch = new PushBatch<VisitInput, Visit, VisitContent>(storedRows, firstRevision, {
    tombstone: VISIT_TOMBSTONE,
    buildContent: (input, current) => {
      const patientState = patientStates.get(input.patientId);
      if (patientState === undefined) {
        throw new RejectedChangeError(
          'unknown_patient',
          'This visit’s patient is not on the server yet.',
        );
      }
      if (patientState === 'deleted' && current === undefined) return VISIT_TOMBSTONE;

      const content = buildVisitContent(user, input, current);
      assignRecordings(visitIdsByRecordingId, content.record);
      return content;
    },
  });
  const results = changes.map((change) => batch.applyChange(change));

  await saveVisitRows(transaction, clinicId, batch.listChangedRows());
  return results;
}
