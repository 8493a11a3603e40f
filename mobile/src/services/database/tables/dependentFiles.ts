import { getRecordingFilePath, type Recording, type Report } from '@thrum/core/records';
import { and, eq, inArray, isNull, not, sql, type SQL } from 'drizzle-orm';
import { REPORT_METADATA_DIRECTORY, SHARED_COPY_DIRECTORY } from '../../files/FileStore';
import type { Orm, Transaction } from '../Connection';
import {
  audioFiles,
  deferredRows,
  detachedFiles,
  pendingChanges,
  reports,
  visits,
} from '../schema';

type DependentFile = Pick<typeof detachedFiles.$inferInsert, 'id' | 'report'>;

export function getReportMetadataPath({ id }: Report): string {
  return `${REPORT_METADATA_DIRECTORY}/${id}.json`;
}

export function listFilePaths({ id, report }: DependentFile): string[] {
  return report ? [report.pdfPath, getReportMetadataPath(report)] : [getRecordingFilePath(id)];
}

/** Deletes every shared copy after the commit, since no row says which record a copy came from. */
export async function deleteSharedCopies({ files, obsoletePaths }: Transaction): Promise<void> {
  for (const path of await files.listFiles(SHARED_COPY_DIRECTORY)) obsoletePaths.add(path);
}

function deleteFilesAfterCommit(
  { obsoletePaths }: Transaction,
  dependentFiles: DependentFile[],
): void {
  dependentFiles.flatMap(listFilePaths).forEach((path) => obsoletePaths.add(path));
}

/** The server may refuse a deletion that is made on this phone, so that one only detaches files. */
async function deleteOrDetachFiles(
  transaction: Transaction,
  rows: (typeof detachedFiles.$inferInsert)[],
): Promise<void> {
  if (rows.length === 0) return;
  if (transaction.change.origin === 'sync') return deleteFilesAfterCommit(transaction, rows);
  await transaction.orm.insert(detachedFiles).values(rows).onConflictDoNothing();
}

/** Audio that the server holds is deleted at once, since it can be downloaded again. */
export async function deleteAudioRows(
  transaction: Transaction,
  filter: SQL | undefined,
): Promise<void> {
  const { recordingId: id, visitId, isUnsent } = audioFiles;
  const rows = await transaction.orm
    .delete(audioFiles)
    .where(filter)
    .returning({ id, visitId, isUnsent });
  if (rows.length === 0) return;
  await deleteSharedCopies(transaction);
  deleteFilesAfterCommit(
    transaction,
    rows.filter((row) => !row.isUnsent),
  );
  await deleteOrDetachFiles(
    transaction,
    rows.filter((row) => row.isUnsent),
  );
}

async function deleteReportRows(
  transaction: Transaction,
  filter: SQL,
): Promise<(typeof detachedFiles.$inferInsert)[]> {
  const { orm, change } = transaction;
  const { id, visitId, record: report } = reports;
  const rows = await orm.delete(reports).where(filter).returning({ id, visitId, report });
  rows.forEach((row) => change.visitIds.add(row.visitId));
  if (rows.length > 0) await deleteSharedCopies(transaction);
  return rows;
}

export async function deleteVisitReports(
  transaction: Transaction,
  visitIds: string[],
): Promise<void> {
  const rows = await deleteReportRows(transaction, inArray(reports.visitId, visitIds));
  await deleteOrDetachFiles(transaction, rows);
}

export async function deleteReport(transaction: Transaction, reportId: string): Promise<void> {
  deleteFilesAfterCommit(
    transaction,
    await deleteReportRows(transaction, eq(reports.id, reportId)),
  );
}

export async function markAudioUnsent(
  orm: Orm,
  recordings: Pick<Recording, 'id'>[],
): Promise<void> {
  const ids = recordings.map(({ id }) => id);
  await orm.update(audioFiles).set({ isUnsent: true }).where(inArray(audioFiles.recordingId, ids));
}

export async function deleteDetachedFiles(
  transaction: Transaction,
  visitIds: string[],
): Promise<void> {
  const isOfVisits = inArray(detachedFiles.visitId, visitIds);
  deleteFilesAfterCommit(
    transaction,
    await transaction.orm.delete(detachedFiles).where(isOfVisits).returning(),
  );
}

/** Restores the row of each detached file whose recording or visit is stored again. */
export async function reattachFiles({ orm, change }: Transaction, filter?: SQL): Promise<void> {
  const isOwnerStored = sql`iif(
    ${isNull(detachedFiles.report)},
    ${detachedFiles.id} IN (SELECT ${audioFiles.recordingId} FROM ${audioFiles}),
    ${detachedFiles.visitId} IN (SELECT ${visits.id} FROM ${visits}))`;
  const rows = await orm.delete(detachedFiles).where(and(filter, isOwnerStored)).returning();
  for (const { id, visitId, report: record } of rows) {
    change.visitIds.add(visitId);
    if (record) await orm.insert(reports).values({ id, visitId, pdfPath: record.pdfPath, record });
    else await markAudioUnsent(orm, [{ id }]);
  }
}

/**
 * Reattaches each detached file whose recording or visit is back, keeps it while a queued or
 * deferred version could bring that back, and otherwise deletes it. Omitting visitIds covers every
 * visit, and requires a complete pull.
 */
export async function resolveDetachedFiles(
  transaction: Transaction,
  visitIds?: Set<string>,
): Promise<void> {
  const { orm } = transaction;
  if (visitIds?.size === 0 || (await orm.$count(detachedFiles)) === 0) return;
  const { id, visitId, report } = detachedFiles;
  const filter = visitIds && inArray(visitId, [...visitIds]);
  await reattachFiles(transaction, filter);

  const canOwnerReturn = sql`(
    ${visitId} IN (SELECT ${deferredRows.id} FROM ${deferredRows})
    OR EXISTS (
      SELECT 1 FROM ${pendingChanges}
      WHERE ${pendingChanges.recordId} = ${visitId}
      AND (${report} IS NOT NULL OR instr(${pendingChanges.change}, json_quote(${id})))))`;
  const isObsolete = and(filter, not(canOwnerReturn));
  deleteFilesAfterCommit(
    transaction,
    await orm.delete(detachedFiles).where(isObsolete).returning(),
  );
}
