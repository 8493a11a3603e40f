import { applySignature } from '@thrum/core/assessment';
import { getRecordingFilePath, type Patient, type User, type Visit } from '@thrum/core/records';
import { authorizePatient, authorizeVisit, type AuthorizationContext } from '@thrum/core/sync';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/Connection';
import { readPatient } from '../database/repositories/patientEdits';
import { orphanedPatients, orphanedVisits } from '../database/schema';
import { markAudioUnsent } from '../database/tables/dependentFiles';
import { patientTable } from '../database/tables/patientTable';
import { saveLocalRecord } from '../database/tables/pendingChanges';
import { visitTable } from '../database/tables/visitTable';

/** Returns the removed copies. Their files are deleted after the commit. */
export async function deleteOrphanedWork(
  { orm, obsoletePaths }: Transaction,
  patientId: string,
): Promise<{ patient: Patient | undefined; visits: Visit[] }> {
  const patientRows = await orm
    .delete(orphanedPatients)
    .where(eq(orphanedPatients.id, patientId))
    .returning();
  const visitRows = await orm
    .delete(orphanedVisits)
    .where(eq(orphanedVisits.patientId, patientId))
    .returning();
  const visits = visitRows.map(({ visit }) => visit);
  for (const { id } of visits.flatMap(({ recordings }) => recordings)) {
    obsoletePaths.add(getRecordingFilePath(id));
  }
  return { patient: [...patientRows, ...visitRows].at(0)?.patient, visits };
}

/** Every id is new, because the server keeps the old ones as deleted. */
async function saveVisitCopy(
  transaction: Transaction,
  sourceVisit: Visit,
  authorization: AuthorizationContext,
): Promise<void> {
  const { createId, createFile, files, orm } = transaction;
  const visitId = createId();
  const newIds = new Map(sourceVisit.recordings.map(({ id }) => [id, createId()]));
  const getNewId = (recordingId: string): string => newIds.get(recordingId) ?? recordingId;
  for (const [sourceId, id] of newIds) {
    await createFile(
      getRecordingFilePath(id),
      await files.readBytes(getRecordingFilePath(sourceId)),
    );
  }

  const visit: Visit = {
    ...sourceVisit,
    id: visitId,
    edits: [],
    recordings: sourceVisit.recordings.map((recording) => {
      const id = getNewId(recording.id);
      return { ...recording, id, visitId, filePath: getRecordingFilePath(id) };
    }),
    analyses: sourceVisit.analyses.map((analysis) => ({
      ...analysis,
      recordingId: getNewId(analysis.recordingId),
    })),
    gradesByEar: sourceVisit.gradesByEar.map((grade) => ({
      ...grade,
      recordingId: grade.recordingId && getNewId(grade.recordingId),
    })),
  };
  const record = authorizeVisit(applySignature(visit, null), null, authorization);
  await saveLocalRecord(transaction, visitTable, record);
  await markAudioUnsent(orm, record.recordings);
}

/**
 * Saves the work in new visits, under a new patient when theirs was deleted. It leaves out what
 * user may not write, such as a colleague's decision.
 */
export async function restoreOrphanedWork(
  transaction: Transaction,
  patientId: string,
  user: User,
): Promise<void> {
  const { orm, createId, getNow } = transaction;
  const { patient: patientCopy, visits } = await deleteOrphanedWork(transaction, patientId);
  if (patientCopy === undefined) return;

  const authorization = { user, now: getNow(), reportViolation: () => undefined };
  let patient = await readPatient(orm, patientId);
  if (patient === null) {
    patient = authorizePatient({ ...patientCopy, id: createId(), edits: [] }, null, authorization);
    await saveLocalRecord(transaction, patientTable, patient);
  }
  for (const visit of visits) {
    await saveVisitCopy(transaction, { ...visit, patientId: patient.id }, authorization);
  }
}
