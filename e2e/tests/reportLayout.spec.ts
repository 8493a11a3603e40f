import { expect, test } from '@playwright/test';
import { DISCLAIMER, IMAGING_NOTE } from '@thrum/core/clinical';
import { DRAFT_LABEL, PAPERS } from '@thrum/core/report';
import { createMedicationFixture } from '@thrum/core/testing';
import {
  createLongestTextCase,
  createReportText,
  SAMPLE_CASES,
} from '../../dev/src/reports/sampleCases';
import { createSampleData, renderSampleReport } from '../../dev/src/reports/sampleReport';
import { loadFont, printPdf, readPdfPages } from '../support/pdf';

const PAPER_SIZES = ['a4', 'letter'];
const TEMPLATES = ['owner', 'colleague'];
const TEXT_PATTERNS = ['W', 'mw OQ ', '🐶', 'אוושה בלב ', '心雑音', '<script>"../"</script>'];
const MEDICINE_NAMES = Array.from({ length: 30 }, (_, index) => `medicine${10 + index}`);
const NUMBERED_WORDS = Array.from({ length: 1111 }, (_, index) => `word${1000 + index}`);

/** Runs in the page. Returns the pages of the wrong height and the text wider than its box. */
function findOverflows({ reportHtml, expectedHeightPx }) {
  document.documentElement.innerHTML = reportHtml;
  const pages = [...document.querySelectorAll('.page')];
  const textBoxes = [
    ...document.querySelectorAll('h1, h2, p, dt, .fact-line, .heading, .row, .tile'),
  ];
  return [
    ...pages.filter((page) => page.offsetHeight !== expectedHeightPx),
    ...textBoxes.filter((box) => box.scrollWidth > box.clientWidth),
  ].map((element) => `${element.offsetHeight} px: ${element.innerText.slice(0, 80)}`);
}

async function printCase(page, sampleCase, template, paperSize) {
  await page.setContent(
    renderSampleReport(createSampleData({ ...sampleCase, settings: { paperSize } }), template),
  );
  return printPdf(page);
}

for (const [template, paperSize, expectedPageCount] of [
  ['owner', 'a4', 1],
  ['owner', 'letter', 1],
  ['colleague', 'a4', 1],
  ['colleague', 'letter', 2],
]) {
  test(`a treated dog’s ${template} report is ${expectedPageCount} ${paperSize} page(s) under 500 KB`, async ({
    page,
  }) => {
    const pdfBytes = await printCase(page, SAMPLE_CASES['treated-b2'], template, paperSize);

    expect(pdfBytes.length).toBeLessThan(500_000);
    expect(await readPdfPages(pdfBytes)).toEqual(
      Array(expectedPageCount).fill(expect.stringContaining('Reviewed by Dr Anna Lee')),
    );
  });

  test(`10,000 characters and 30 medicines fill complete ${paperSize} pages of the ${template} report`, async ({
    page,
  }) => {
    const sampleCase = {
      sites: { mitral: { grade: 2 } },
      patient: {
        cardiacRecord: MEDICINE_NAMES.map((name) => createMedicationFixture({ id: name, name })),
      },
      visit: { reportTexts: [createReportText(`${template}-summary`, NUMBERED_WORDS.join(' '))] },
      isDraft: true,
    };

    const pageTexts = await readPdfPages(await printCase(page, sampleCase, template, paperSize));

    expect(pageTexts.join(' ').match(/word\d{4}/g)).toEqual(NUMBERED_WORDS);
    expect(pageTexts.join(' ').match(/medicine\d{2}/g)).toEqual(MEDICINE_NAMES);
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
    const { source, ...sampleData } = createSampleData(sampleCase);
    for (const paperSize of PAPER_SIZES) {
      const paperSource = { ...source, settings: { ...source.settings, paperSize } };
      for (const template of TEMPLATES) {
        const overflows = await page.evaluate(findOverflows, {
          reportHtml: renderSampleReport({ ...sampleData, source: paperSource }, template),
          expectedHeightPx: PAPERS[paperSize].heightPx,
        });
        expect.soft(overflows).toEqual([]);
      }
    }
  }
});
