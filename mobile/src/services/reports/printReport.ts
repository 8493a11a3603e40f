import type { Report } from '@thrum/core/records';
import type { ReportRepository } from '../database/Repositories';
import { REPORT_DIRECTORY, type FileStore } from '../files/FileStore';
import type { PdfPrinter } from '../printing/PdfPrinter';

interface PrintDependencies {
  pdfPrinter: PdfPrinter;
  files: FileStore;
  reports: ReportRepository;
  createId(): string;
}

type ReportFields = Omit<Report, 'id' | 'pdfPath' | 'createdAt'>;

export interface PrintJob {
  html: string;
  fields: ReportFields;
  /** The saved report that this one replaces. */
  reportId?: string;
}

function hasSameOptions(first: ReportFields, second: ReportFields): boolean {
  return (
    first.template === second.template &&
    first.sections.join() === second.sections.join() &&
    (first.summary === second.summary || (!first.isSummaryEdited && !second.isSummaryEdited))
  );
}

/** Prints and saves a report. Without reportId, it replaces a report that has the same options. */
export async function printReport(
  { pdfPrinter, files, reports, createId }: PrintDependencies,
  { html, fields, reportId }: PrintJob,
): Promise<Report> {
  const savedReports = await reports.listReports(fields.visitId);
  const id =
    reportId ?? savedReports.find((saved) => hasSameOptions(saved, fields))?.id ?? createId();

  // A new path leaves the replaced PDF intact until its row has been updated.
  const pdfPath = `${REPORT_DIRECTORY}/${createId()}.pdf`;
  await files.writeBytes(pdfPath, await pdfPrinter.printToPdf(html));
  try {
    return await reports.saveReport({
      ...fields,
      id,
      pdfPath,
      createdAt: new Date().toISOString(),
    });
  } catch (error) {
    await files.deleteFile(pdfPath);
    throw error;
  }
}
