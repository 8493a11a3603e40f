import { eq } from 'drizzle-orm';
import type { Orm } from '../database/Connection';
import { audioFiles, pendingChanges } from '../database/schema';
import { listOrphanedRecordings } from './orphanedRecordings';
import { listRejectedChanges } from './rejectedChanges';
import type { QueueStatus } from './SyncStatus';

export async function readQueueStatus(orm: Orm): Promise<QueueStatus> {
  const visitsWithUnsentAudio = orm
    .select({ id: audioFiles.visitId })
    .from(audioFiles)
    .where(eq(audioFiles.isUnsent, true));
  const unsentRecords = await orm
    .select({ id: pendingChanges.recordId })
    .from(pendingChanges)
    .union(visitsWithUnsentAudio);
  return {
    unsentCount: unsentRecords.length,
    rejectedChanges: await listRejectedChanges(orm),
    orphanedRecordings: await listOrphanedRecordings(orm),
  };
}
