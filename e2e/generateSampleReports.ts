import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { chromium } from '@playwright/test';
import { reportTemplateSchema } from '@thrum/core/records';
import { SAMPLE_CASES } from '../dev/src/reports/sampleCases';
import { createSampleData, renderSampleReport } from '../dev/src/reports/sampleReport';
import { findChromium } from '../dev/src/tooling/findChromium';
import { printPdf } from './support/pdf';

const [directoryArgument] = process.argv.slice(2);
if (directoryArgument === undefined) {
  console.error('Usage: npm run generate-sample-reports -- OUTPUT_DIRECTORY');
  process.exit(2);
}

// npm runs scripts in the repository root and reports the caller's directory as INIT_CWD.
const outputDirectory = resolve(process.env.INIT_CWD ?? '', directoryArgument);
await mkdir(outputDirectory, { recursive: true });

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const [caseName, sampleCase] of Object.entries(SAMPLE_CASES)) {
    const sampleData = createSampleData(sampleCase);
    for (const template of reportTemplateSchema.options) {
      const pdfPath = join(outputDirectory, `${template}-${caseName}.pdf`);
      await page.setContent(renderSampleReport(sampleData, template));
      await writeFile(pdfPath, await printPdf(page));
      console.log(pdfPath);
    }
  }
} finally {
  await browser.close();
}
