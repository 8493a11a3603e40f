import { CLOCK_TOLERANCE_MS, type ClockReading } from '@thrum/core/sync';
import type { AxiosInstance } from 'axios';
import { syncClinic } from '../clinic/syncClinic';
import type { Transaction } from '../database/Connection';
import type { LocalDatabase } from '../database/openLocalDatabase';
import { clinic, pendingChanges } from '../database/schema';
import { resolveDetachedFiles } from '../database/tables/dependentFiles';
import { releaseDeferredVisits } from './deferredRows';
import { repeatLostDeletions } from './deletionOutcomes';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { requeueLostRecords } from './requeueLostRecords';
import { patientResource, visitResource, type SyncContext } from './syncResources';
import { isRevisionLostError, readSyncState } from './syncState';
import type { SyncStatus } from './SyncStatus';
import { uploadAudio } from './uploadAudio';

/** lastSyncedAtMs is written no more often, so that an idle run writes nothing. */
const SYNC_TIME_RESOLUTION_MS = 600_000;

interface SyncRunOptions {
  database: LocalDatabase;
  http: AxiosInstance;
  userId: string;
  signal: AbortSignal;
  uploadAttemptCounts: Map<string, number>;
  updateStatus(changedFields: Partial<SyncStatus>): void;
}

async function readClock({ orm, getNow }: Transaction, serverTime: string): Promise<ClockReading> {
  const serverTimeMs = Date.parse(serverTime);
  return {
    serverTimeMs,
    offsetMs: serverTimeMs - getNow().getTime(),
    earliestEditTimeMs: (await readSyncState(orm)).lastSyncedAtMs,
  };
}

/** Every later edit is newer than this time, which is how a clock that is behind shows itself. */
async function storeSyncTime({ orm }: Transaction, clock: ClockReading): Promise<void> {
  const isDue = Math.abs(clock.serverTimeMs - clock.earliestEditTimeMs) > SYNC_TIME_RESOLUTION_MS;
  if (!isDue || (await orm.$count(pendingChanges)) > 0) return;
  await orm.update(clinic).set({ lastSyncedAtMs: clock.serverTimeMs });
}

/** As the first request of a run, it keeps the default timeout to detect a dead network early. */
async function startRun(options: SyncRunOptions): Promise<SyncContext> {
  const { database, http, userId, signal } = options;
  const { repositories, connection } = database;
  const memberList = await syncClinic({ repositories, http, userId, requestConfig: { signal } });
  const { members, lostRevisions, serverTime } = memberList;
  const clock = serverTime
    ? await connection.runTransaction((transaction) => readClock(transaction, serverTime))
    : null;
  options.updateStatus({ isClockWrong: Math.abs(clock?.offsetMs ?? 0) > CLOCK_TOLERANCE_MS });

  const authorName = members.find(({ id }) => id === userId)?.displayName ?? '';
  const context = { database, http, signal, authorName, clock };
  await requeueLostRecords(context, lostRevisions);
  return context;
}

/** Returns true when its pull has left changes to send: repeated deletions, or released visits. */
async function exchangeRecords(context: SyncContext, onMorePages: () => void): Promise<boolean> {
  const { connection } = context.database;
  // A patient is deleted after its visits are pushed, since one may have moved to another patient.
  await pushChanges(context, patientResource, { omitsDeletions: true });
  await pushChanges(context, visitResource);
  await pushChanges(context, patientResource);
  // A refused deletion releases the unsent edits of the patient's visits.
  if ((await connection.runTransaction(releaseDeferredVisits, 'sync')) > 0) {
    await pushChanges(context, visitResource);
  }
  // Pushing first leaves no unanswered push when a pull skips the rows with queued changes.
  await pullChanges(context, patientResource, onMorePages);
  await pullChanges(context, visitResource, onMorePages);
  return connection.runTransaction(async (transaction) => {
    const releasedCount = await releaseDeferredVisits(transaction);
    await resolveDetachedFiles(transaction);
    return (await repeatLostDeletions(transaction)) || releasedCount > 0;
  }, 'sync');
}

async function exchangeRecordsAndAudio(options: SyncRunOptions): Promise<void> {
  const context = await startRun(options);
  const { database, clock } = context;
  const onMorePages = (): void => options.updateStatus({ isRestoring: true, failure: null });
  let hasMoreWork = true;
  while (hasMoreWork) {
    hasMoreWork =
      (await exchangeRecords(context, onMorePages)) ||
      (await uploadAudio(context, options.uploadAttemptCounts));
  }
  if (clock) {
    await database.connection.runTransaction((transaction) => storeSyncTime(transaction, clock));
  }
  await database.reconcileAudioFiles();
}

/** Sends and receives everything that is waiting. It starts again if the server was restored. */
export async function runSync(options: SyncRunOptions): Promise<void> {
  try {
    await exchangeRecordsAndAudio(options);
  } catch (error) {
    if (!isRevisionLostError(error)) throw error;
    await exchangeRecordsAndAudio(options);
  }
}
