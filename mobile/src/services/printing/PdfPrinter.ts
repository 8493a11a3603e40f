import type { PaperSize } from '@thrum/core/clinic';

export interface PdfPrinter {
  /** Returns the bytes of a PDF with no margins. */
  printToPdf(html: string, paperSize: PaperSize): Promise<Uint8Array>;
}
