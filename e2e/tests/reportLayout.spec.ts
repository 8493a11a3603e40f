import { expect, test } from '@playwright/test';
import { DISCLAIMER, IMAGING_NOTE } from '@thrum/core/clinical';
import { DRAFT_LABEL } from '@thrum/core/report';
import { createLongestTextCase, SAMPLE_CASES } from '../../dev/src/reports/sampleCases';
import { createSampleData, renderSampleReport } from '../../dev/src/reports/sampleReport';
import { loadFont, printPdf, readPdfPages } from '../support/pdf';

/** 296 mm: a taller page adds a blank one on iOS. */
const PAGE_HEIGHT_PX = 1118;
const TEMPLATES = ['owner', 'colleague'];
const TEXT_PATTERNS = ['W', 'mw OQ ', '🐶', 'אוושה בלב ', '心雑音', '<script>"../"</script>'];
const NUMBERED_WORDS = Array.from({ length: 1111 }, (_, index) => `word${1000 + index}`);

/** Runs in the page. Returns the pages of the wrong height and the text wider than its box. */
function findOverflows({ reportHtml, expectedHeightPx }) {
  document.documentElement.innerHTML = reportHtml;
  const pages = [...document.querySelectorAll('.page')];
  const textBoxes = [...document.querySelectorAll('h1, p, td, .fact-line, .heading')];
  return [
    ...pages.filter((page) => page.offsetHeight !== expectedHeightPx),
    ...textBoxes.filter((box) => box.scrollWidth > box.clientWidth),
  ].map((element) => `${element.offsetHeight} px: ${element.innerText.slice(0, 80)}`);
}

for (const template of TEMPLATES) {
  const renderCase = (sampleCase) => renderSampleReport(createSampleData(sampleCase), template);

  test(`a four-site ${template} report is one page under 500 KB`, async ({ page }) => {
    await page.setContent(renderCase(SAMPLE_CASES.reviewed));

    const pdfBytes = await printPdf(page);

    expect(pdfBytes.length).toBeLessThan(500_000);
    expect(await readPdfPages(pdfBytes)).toEqual([
      expect.stringContaining('Reviewed by Dr Anna Lee'),
    ]);
  });

  test(`a 10,000-character ${template} summary flows onto complete pages`, async ({ page }) => {
    const options = { summary: NUMBERED_WORDS.join(' ') };
    await page.setContent(renderCase({ ...SAMPLE_CASES.draft, options }));

    const pdfBytes = await printPdf(page);

    const pageTexts = await readPdfPages(pdfBytes);
    expect(pageTexts.join(' ').match(/word\d{4}/g)).toEqual(NUMBERED_WORDS);
    expect(pageTexts.at(-1)).toContain(NUMBERED_WORDS.at(-1));
    pageTexts.forEach((pageText, pageIndex) => {
      const pageLabel = `Page ${pageIndex + 1} of ${pageTexts.length}`;
      expect(pageText).toContain(`${DISCLAIMER} ${IMAGING_NOTE} ${DRAFT_LABEL} ${pageLabel}`);
    });
  });
}

test('every page fits, with the longest text in any script and a font 5% wider than Inter', async ({
  page,
}) => {
  const sampleCases = [...Object.values(SAMPLE_CASES), ...TEXT_PATTERNS.map(createLongestTextCase)];
  await page.setContent('<!doctype html>');
  await loadFont(page, '105%');

  for (const sampleCase of sampleCases) {
    const sampleData = createSampleData(sampleCase);
    for (const template of TEMPLATES) {
      const reportHtml = renderSampleReport(sampleData, template);
      const overflows = await page.evaluate(findOverflows, {
        reportHtml,
        expectedHeightPx: PAGE_HEIGHT_PX,
      });
      expect.soft(overflows).toEqual([]);
    }
  }
});
