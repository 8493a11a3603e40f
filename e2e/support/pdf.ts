import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

const fontPath = createRequire(import.meta.url).resolve(
  '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
);

const FONT_URL = `data:font/woff2;base64,${readFileSync(fontPath, 'base64')}`;

/**
 * Inter stands in for a phone's system font, so that output does not depend on installed fonts.
 * sizeAdjust scales every glyph.
 */
export async function loadFont(page: Page, sizeAdjust = '100%'): Promise<void> {
  await page.evaluate(
    async ({ url, descriptors }) => {
      document.fonts.add(await new FontFace('Inter', `url(${url})`, descriptors).load());
    },
    { url: FONT_URL, descriptors: { weight: '100 900', sizeAdjust } },
  );
}

/** Prints the report that page shows. */
export async function printPdf(page: Page): Promise<Uint8Array> {
  await loadFont(page);
  return new Uint8Array(await page.pdf({ preferCSSPageSize: true }));
}

/** Returns the text of each page, with every run of white space replaced by one space. */
export async function readPdfPages(pdfBytes: Uint8Array): Promise<string[]> {
  const { text } = await extractText(pdfBytes);
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
