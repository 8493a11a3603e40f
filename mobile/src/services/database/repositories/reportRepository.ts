import { compareByCreation } from '@thrum/core/assessment';
import { reportSchema, type Report } from '@thrum/core/records';
import { eq } from 'drizzle-orm';
import type { Connection, Transaction } from '../Connection';
import type { ReportRepository } from '../Repositories';
import { reports } from '../schema';
import { writeReportMetadata } from '../storedFiles/reportMetadata';
import { deleteReport, listFilePaths } from '../tables/dependentFiles';
import { requireVisit } from './visitQueries';

async function saveReport(transaction: Transaction, report: Report): Promise<Report> {
  const { orm, change, obsoletePaths } = transaction;
  const record = reportSchema.parse(report);
  const { id, visitId, pdfPath } = record;
  await requireVisit(orm, visitId);

  await deleteReport(transaction, id);
  await orm.insert(reports).values({ id, visitId, pdfPath, record });
  await writeReportMetadata(transaction, record);
  listFilePaths({ id, report: record }).forEach((path) => obsoletePaths.delete(path));
  change.visitIds.add(visitId);
  return record;
}

export function createReportRepository(connection: Connection): ReportRepository {
  return {
    listReports: (visitId) =>
      connection.runQuery(async (orm) => {
        const rows = await orm.select().from(reports).where(eq(reports.visitId, visitId));
        const records = rows.map(({ record }) => record);
        return records.sort(compareByCreation).reverse();
      }),

    saveReport: (report) =>
      connection.runTransaction((transaction) => saveReport(transaction, report)),

    deleteReport: connection.bindTransaction(deleteReport),
  };
}
