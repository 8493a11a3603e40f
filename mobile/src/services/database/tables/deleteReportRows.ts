import type { SQL } from 'drizzle-orm';
import type { Transaction } from '../Connection';
import { reports } from '../schema';

/** Deletes the reports that match filter, and their PDFs after the commit. */
export async function deleteReportRows(transaction: Transaction, filter: SQL): Promise<void> {
  const { orm, change, obsoletePaths } = transaction;
  const rows = await orm
    .delete(reports)
    .where(filter)
    .returning({ id: reports.id, visitId: reports.visitId, pdfPath: reports.pdfPath });
  for (const { id, visitId, pdfPath } of rows) {
    change.reportIds.add(id);
    change.visitIds.add(visitId);
    obsoletePaths.add(pdfPath);
  }
}
