import { expect, test } from '@playwright/test';
import { DISCLAIMER, IMAGING_NOTE } from '@thrum/core/clinical';
import { DRAFT_LABEL } from '@thrum/core/report';
import { createLongestTextCase, SAMPLE_CASES } from '../../dev/src/reports/sampleCases';
import { createSampleData, renderSampleReport } from '../../dev/src/reports/sampleReport';
import { loadReport, printPdf, readPdfPages } from '../support/pdf';

/** 296 mm: a taller page adds a blank one on iOS. */
const PAGE_HEIGHT_PX = 1118;
const TEXT_PATTERNS = ['W', 'mw OQ ', '🐶', 'אוושה בלב ', '心雑音', '<script>"../"</script>'];
const NUMBERED_WORDS = Array.from({ length: 1111 }, (_, index) => `word${1000 + index}`);

/** Runs in the page. Returns the pages of the wrong height and the text wider than its box. */
function findLayoutFaults(expectedHeightPx) {
  const pages = [...document.querySelectorAll('.page')];
  const textBoxes = [...document.querySelectorAll('h1, p, dd, td, .fact-line, .heading')];
  return [
    ...pages.filter((page) => page.offsetHeight !== expectedHeightPx),
    ...textBoxes.filter((box) => box.scrollWidth > box.clientWidth),
  ].map((element) => `${element.offsetHeight} px: ${element.innerText.slice(0, 80)}`);
}

for (const template of ['owner', 'colleague']) {
  const renderCase = (sampleCase) => renderSampleReport(createSampleData(sampleCase), template);

  test(`a four-site ${template} report is one page under 500 KB`, async ({ page }) => {
    const pdfBytes = await printPdf(page, renderCase(SAMPLE_CASES.reviewed));

    expect(pdfBytes.length).toBeLessThan(500_000);
    expect(await readPdfPages(pdfBytes)).toEqual([
      expect.stringContaining('Reviewed by Dr Anna Lee'),
    ]);
  });

  test(`a 10,000-character ${template} summary flows onto complete pages`, async ({ page }) => {
    const options = { summary: NUMBERED_WORDS.join(' ') };

    const pdfBytes = await printPdf(page, renderCase({ ...SAMPLE_CASES.draft, options }));

    const pageTexts = await readPdfPages(pdfBytes);
    expect(pageTexts.join(' ').match(/word\d{4}/g)).toEqual(NUMBERED_WORDS);
    expect(pageTexts.at(-1)).toContain(NUMBERED_WORDS.at(-1));
    pageTexts.forEach((pageText, pageIndex) => {
      const pageLabel = `Page ${pageIndex + 1} of ${pageTexts.length}`;
      expect(pageText).toContain(`${DISCLAIMER} ${IMAGING_NOTE} ${DRAFT_LABEL} ${pageLabel}`);
    });
  });

  test(`every ${template} page fits, with the longest text in any script`, async ({ page }) => {
    const sampleCases = [
      ...Object.values(SAMPLE_CASES),
      ...TEXT_PATTERNS.map(createLongestTextCase),
    ];

    for (const sampleCase of sampleCases) {
      await loadReport(page, renderCase(sampleCase));
      expect.soft(await page.evaluate(findLayoutFaults, PAGE_HEIGHT_PX)).toEqual([]);
    }
  });
}
