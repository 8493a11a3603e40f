export interface PdfPrinter {
  /** Returns the bytes of a PDF with A4 pages and no margins. */
  printToPdf(html: string): Promise<Uint8Array>;
}
