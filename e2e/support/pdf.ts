import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

const fontPath = createRequire(import.meta.url).resolve(
  '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
);

/** Inter stands in for a phone's system font, so that output does not depend on installed fonts. */
const FONT_FACE = `@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url(data:font/woff2;base64,${readFileSync(fontPath, 'base64')});
}`;

/** Replaces the page's content with reportHtml. */
export async function loadReport(page: Page, reportHtml: string): Promise<void> {
  await page.setContent(reportHtml);
  await page.addStyleTag({ content: FONT_FACE });
  await page.evaluate(() => document.fonts.load('1em Inter'));
}

export async function printPdf(page: Page, reportHtml: string): Promise<Uint8Array> {
  await loadReport(page, reportHtml);
  return new Uint8Array(await page.pdf({ preferCSSPageSize: true }));
}

/** Returns the text of each page, with every run of white space replaced by one space. */
export async function readPdfPages(pdfBytes: Uint8Array): Promise<string[]> {
  const { text } = await extractText(pdfBytes);
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
