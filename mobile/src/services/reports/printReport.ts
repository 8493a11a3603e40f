import type { PaperSize } from '@thrum/core/clinic';
import type { Report } from '@thrum/core/records';
import type { ReportRepository } from '../database/Repositories';
import { REPORT_DIRECTORY, type FileStore } from '../files/FileStore';
import type { PdfPrinter } from '../Services';

interface PrintDependencies {
  pdfPrinter: PdfPrinter;
  files: FileStore;
  reports: ReportRepository;
  createId(): string;
}

export interface PrintJob {
  html: string;
  paperSize: PaperSize;
  fields: Omit<Report, 'id' | 'pdfPath' | 'createdAt'>;
}

/** Prints and saves a new report. Earlier reports stay, as the record of what was sent. */
export async function printReport(
  { pdfPrinter, files, reports, createId }: PrintDependencies,
  { html, paperSize, fields }: PrintJob,
): Promise<Report> {
  const id = createId();
  const pdfPath = `${REPORT_DIRECTORY}/${id}.pdf`;
  await files.writeBytes(pdfPath, await pdfPrinter.printToPdf(html, paperSize));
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
