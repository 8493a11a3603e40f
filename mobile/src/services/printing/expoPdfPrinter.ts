import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from '../Services';

/** In points. */
const PAGE_SIZES = { a4: { width: 595.28, height: 841.89 }, letter: { width: 612, height: 792 } };

export const expoPdfPrinter: PdfPrinter = {
  async printToPdf(html, paperSize) {
    const { uri } = await printToFileAsync({
      html,
      ...PAGE_SIZES[paperSize],
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Android otherwise applies the system font scale, which would overflow the pages.
      textZoom: 100,
    });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      // The cache is outside the account's directory, so deleting a patient would not reach it.
      file.delete();
    }
  },
};
