import { reportSchema, type Report } from '@thrum/core/records';
import { logError } from '../../diagnostics/log';
import { readText, REPORT_METADATA_DIRECTORY } from '../../files/FileStore';
import type { Transaction } from '../Connection';
import { detachedFiles, reports } from '../schema';
import { getReportMetadataPath } from '../tables/dependentFiles';

export function writeReportMetadata({ createFile }: Transaction, report: Report): Promise<void> {
  const jsonBytes = new TextEncoder().encode(JSON.stringify(report));
  return createFile(getReportMetadataPath(report), jsonBytes);
}

/** Covers the reports that 1.0.0 saved. A full disk must not keep the database from opening. */
export async function writeMissingReportMetadata(transaction: Transaction): Promise<void> {
  const storedPaths = new Set(await transaction.files.listFiles(REPORT_METADATA_DIRECTORY));
  for (const { record } of await transaction.orm.select().from(reports)) {
    if (storedPaths.has(getReportMetadataPath(record))) continue;
    await writeReportMetadata(transaction, record).catch((error: unknown) =>
      logError('write report metadata', error),
    );
  }
}

/** Keeps the reports beside an empty database as detached, until their visits are downloaded. */
export async function registerRecoveredReports({ orm, files }: Transaction): Promise<void> {
  for (const path of await files.listFiles(REPORT_METADATA_DIRECTORY)) {
    try {
      const report = reportSchema.parse(JSON.parse((await readText(files, path)) ?? ''));
      await orm.insert(detachedFiles).values({ id: report.id, visitId: report.visitId, report });
    } catch (error) {
      logError('recover report', error);
    }
  }
}
