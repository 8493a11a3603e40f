import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { reportTemplateSchema } from '@thrum/core/records';
import { SAMPLE_CASES } from '../dev/src/reports/sampleCases';
import { createSampleData, renderSampleReport } from '../dev/src/reports/sampleReport';
import { findChromium } from '../dev/src/tooling/findChromium';
import { printPdf } from './support/pdf';
import { resolveOutputDirectory } from './support/resolveOutputDirectory';

const outputDirectory = resolveOutputDirectory(
  'npm run generate-sample-reports -- OUTPUT_DIRECTORY',
);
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
