import { getVisitDate } from '../../assessment';
import { formatDateInOrder, type PaperSize } from '../../clinic';
import { DISCLAIMER, IMAGING_NOTE } from '../../clinical';
import { html, type Html } from '../../html';
import { joinParts } from '../../summary';
import type { ReportContent } from '../reportContent';
import { CAPTION_FONT_SIZE_PX, CAPTION_LINE_HEIGHT_PX, type Block, type FlowItem } from './blocks';
import { CHECK_ICON, INFO_ICON, LOGO } from './icons';
import { paginateItems } from './paginateItems';
import { countLines } from './wrapText';

export const DRAFT_LABEL = 'Draft: not reviewed by a veterinarian';

/** heightPx is 1 mm less than the sheet: WebKit rounds a full-height box up, adding a blank page. */
export const PAPERS: Record<PaperSize, { widthMm: number; widthPx: number; heightPx: number }> = {
  a4: { widthMm: 210, widthPx: 794, heightPx: 1118 },
  letter: { widthMm: 215.9, widthPx: 816, heightPx: 1052 },
};

/** The padding of main, the disclaimer, and the margins around the review line. */
const FRAME_HEIGHT_PX = 116;
const MIN_HEADER_HEIGHT_PX = 98;
const HEADER_PADDING_PX = 24;

/** The font size includes the letter spacing. */
const CLINIC_BOX = { widthPx: 410, fontSizePx: 12.5, isBold: true };
const CONTACT_BOX = { widthPx: 400, fontSizePx: 10.5 };
const PATIENT_BOX = { widthPx: 215, fontSizePx: 12, isBold: true };
const REVIEW_BOX = { widthPx: 280, fontSizePx: CAPTION_FONT_SIZE_PX, isBold: true };

const BLOCK_GAP = html`<div class="block-gap"></div>`;

export function formatAddress(address: string): string {
  return joinParts(
    address.split('\n').map((line) => line.trim().replace(/,$/, '')),
    ', ',
  );
}

function createHeader(content: ReportContent, title: string): Block {
  const { patient, visit, clinicName, settings } = content;
  const { name, ownerLabel, practiceId } = patient;
  const contact = joinParts([formatAddress(settings.address), settings.phone, settings.email]);
  const idLabel = `Patient ID ${practiceId}`;
  const clinicHeightPx =
    28 +
    16 * countLines(clinicName.toUpperCase(), CLINIC_BOX) +
    15 * countLines(contact, CONTACT_BOX);
  const patientHeightPx = 18 + 18 * countLines(`${name} · ${ownerLabel}\n${idLabel}`, PATIENT_BOX);
  const heightPx = Math.max(
    MIN_HEADER_HEIGHT_PX,
    Math.max(clinicHeightPx, patientHeightPx) + HEADER_PADDING_PX,
  );
  const markup = html`<header style="height: ${heightPx}px">
    ${LOGO}
    <div class="header-titles">
      <p class="header-title">${title}</p>
      <p class="overline"><bdi>${clinicName}</bdi></p>
      <p class="header-contact"><bdi>${contact}</bdi></p>
    </div>
    <div class="header-patient">
      <p><b dir="auto">${name}</b>${ownerLabel && html` · <bdi>${ownerLabel}</bdi>`}</p>
      ${practiceId && html`<p>${idLabel}</p>`}
      <p>${formatDateInOrder(getVisitDate(visit), settings.dateOrder, 'longDate')}</p>
    </div>
  </header>`;
  return { markup, heightPx };
}

function createReviewLine({ review, settings }: ReportContent): Block {
  if (review === null) {
    return { markup: html`<b class="draft">${DRAFT_LABEL}</b>`, heightPx: CAPTION_LINE_HEIGHT_PX };
  }
  const date = formatDateInOrder(review.signedAt, settings.dateOrder);
  const lineCount = countLines(`Reviewed by ${review.signerName}, ${date}`, REVIEW_BOX);
  return {
    markup: html`${CHECK_ICON}
      <p>Reviewed by <b dir="auto">${review.signerName}</b>, ${date}</p>`,
    heightPx: lineCount * CAPTION_LINE_HEIGHT_PX,
  };
}

function renderFooter({ history }: ReportContent, reviewLine: Block, pageLabel: string): Html {
  return html`<footer>
    <div class="disclaimer">
      ${INFO_ICON}
      <div>
        <p>
          <b>${DISCLAIMER}</b>
          ${history.diagnosis && html`<span class="imaging-note">This applies to the recordings, not to what a vet confirmed.</span>`}
        </p>
        <p class="imaging-note">${IMAGING_NOTE}</p>
      </div>
    </div>
    <div class="footer-line caption">
      <div class="review-line" style="min-height: ${reviewLine.heightPx}px">
        ${reviewLine.markup}
      </div>
      <b class="page-number">${pageLabel}</b>
      <p class="credit">Recorded with Thrum</p>
    </div>
  </footer>`;
}

/**
 * Returns pages that each have the header, the disclaimer and the review line. layouts are
 * alternatives, most spacious first; the first that needs the fewest pages is used.
 */
export function renderPages(content: ReportContent, title: string, layouts: FlowItem[][]): Html[] {
  const paper = PAPERS[content.settings.paperSize];
  const header = createHeader(content, title);
  const reviewLine = createReviewLine(content);
  const bodyHeightPx = paper.heightPx - FRAME_HEIGHT_PX - header.heightPx - reviewLine.heightPx;
  const pages = layouts
    .map((items) => paginateItems(items, bodyHeightPx))
    .reduce((shortestCandidate, candidate) =>
      candidate.length < shortestCandidate.length ? candidate : shortestCandidate,
    );

  return pages.map(
    (blocks, pageIndex) =>
      html`<article class="page" style="width: ${paper.widthMm}mm">
        ${header.markup}
        <main style="min-height: ${bodyHeightPx}px">
          ${blocks.map(
            ({ markup }, index) =>
              html`${index > 0 && BLOCK_GAP}
                <section>${markup}</section>`,
          )}
        </main>
        ${renderFooter(content, reviewLine, `Page ${pageIndex + 1} of ${pages.length}`)}
      </article>`,
  );
}
