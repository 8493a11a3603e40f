import { eq, isNull } from 'drizzle-orm';
import type { Orm } from '../database/Connection';
import { readPatient } from '../database/repositories/patientEdits';
import { readVisit } from '../database/repositories/visitQueries';
import { audioFiles, deferredRows, pendingChanges, refusedDeletions } from '../database/schema';
import { listOrphanedWork } from './orphanedWork';
import { listRejectedChanges } from './rejectedChanges';
import type { QueueStatus, RefusedDeletion } from './SyncStatus';

/** Omits the records that have been deleted since. */
async function listRefusedDeletions(orm: Orm): Promise<RefusedDeletion[]> {
  const deletions: RefusedDeletion[] = [];
  for (const { tableName, id } of await orm.select().from(refusedDeletions)) {
    const visit = tableName === 'visits' ? await readVisit(orm, id) : null;
    const patient = await readPatient(orm, visit?.patientId ?? id);
    if (patient) deletions.push({ id, patientName: patient.name, visitDate: visit?.date ?? null });
  }
  return deletions;
}

export async function readQueueStatus(orm: Orm): Promise<QueueStatus> {
  const visitsWithUnsentAudio = orm
    .select({ id: audioFiles.visitId })
    .from(audioFiles)
    .where(eq(audioFiles.isUnsent, true));
  const unsentRecords = orm
    .select({ id: pendingChanges.recordId })
    .from(pendingChanges)
    .union(visitsWithUnsentAudio)
    .as('unsent_records');
  return {
    unsentCount: await orm.$count(unsentRecords),
    unreadableCount: await orm.$count(deferredRows, isNull(deferredRows.patientId)),
    rejectedChanges: await listRejectedChanges(orm),
    orphanedWork: await listOrphanedWork(orm),
    refusedDeletions: await listRefusedDeletions(orm),
  };
}
