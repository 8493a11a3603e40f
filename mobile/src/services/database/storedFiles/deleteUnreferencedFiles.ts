import { AUDIO_DIRECTORY, getRecordingFilePath } from '@thrum/core/records';
import { isNotNull, isNull, sql } from 'drizzle-orm';
import {
  REPORT_DIRECTORY,
  REPORT_METADATA_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from '../../files/FileStore';
import type { Orm, Transaction } from '../Connection';
import {
  audioFiles,
  detachedFiles,
  orphanedVisits,
  recoveredAudio,
  reports,
  unassignedRecordings,
} from '../schema';
import { listFilePaths } from '../tables/dependentFiles';

const SWEPT_DIRECTORIES = [
  AUDIO_DIRECTORY,
  REPORT_DIRECTORY,
  REPORT_METADATA_DIRECTORY,
  TEMPORARY_DIRECTORY,
];

/** Returns the ids of the orphaned, unassigned and detached recordings. */
export async function listVisitlessRecordingIds(orm: Orm): Promise<string[]> {
  const orphanedRows = await orm.select({ visit: orphanedVisits.visit }).from(orphanedVisits);
  const rows = [
    ...orphanedRows.flatMap(({ visit }) => visit.recordings),
    ...(await orm.select({ id: unassignedRecordings.id }).from(unassignedRecordings)),
    ...(await orm.select().from(detachedFiles).where(isNull(detachedFiles.report))),
  ];
  return rows.map(({ id }) => id);
}

async function listReferencedPaths(orm: Orm): Promise<string[]> {
  // One value crosses the native boundary much faster than a row per recording.
  const [{ joinedIds }] = await orm
    .select({ joinedIds: sql<string | null>`group_concat(${audioFiles.recordingId})` })
    .from(audioFiles);
  const recoveredRows = await orm.select({ id: recoveredAudio.recordingId }).from(recoveredAudio);
  const recordingIds = [
    ...(joinedIds?.split(',') ?? []),
    ...recoveredRows.map(({ id }) => id),
    ...(await listVisitlessRecordingIds(orm)),
  ];
  const reportRows = [
    ...(await orm.select({ id: reports.id, report: reports.record }).from(reports)),
    ...(await orm.select().from(detachedFiles).where(isNotNull(detachedFiles.report))),
  ];
  return [...recordingIds.map(getRecordingFilePath), ...reportRows.flatMap(listFilePaths)];
}

/** Deletes temporary files, and those that a crash between a file and its row left behind. */
export async function deleteUnreferencedFiles(transaction: Transaction): Promise<void> {
  const { orm, files, obsoletePaths } = transaction;
  const referencedPaths = new Set(await listReferencedPaths(orm));
  for (const directory of SWEPT_DIRECTORIES) {
    for (const path of await files.listFiles(directory)) {
      if (!referencedPaths.has(path)) obsoletePaths.add(path);
    }
  }
}
