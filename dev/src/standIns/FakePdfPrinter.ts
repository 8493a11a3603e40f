import type { PdfPrinter } from '@/services/Services';

/** Returns the HTML itself as the file's bytes, since a web page cannot print to a file. */
export class FakePdfPrinter implements PdfPrinter {
  isFailing = false;

  async printToPdf(html: string): Promise<Uint8Array> {
    if (this.isFailing) throw new Error('simulated print failure');
    return new TextEncoder().encode(html);
  }
}
