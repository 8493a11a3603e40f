import { format } from 'date-fns/format';
import { DISCLAIMER, IMAGING_NOTE } from '../../clinical';
import { html, type Html } from '../../html';
import type { ReportContent } from '../reportContent';
import { CAPTION_FONT_SIZE_PX, CAPTION_LINE_HEIGHT_PX, type Block, type FlowItem } from './blocks';
import { renderBlocks } from './elements';
import { CHECK_ICON, INFO_ICON, LOGO } from './icons';
import { paginateItems } from './paginateItems';
import { countLines } from './wrapText';

export const DRAFT_LABEL = 'Draft: not reviewed by a veterinarian';

/** 296 mm. WebKit rounds a 297 mm box up, which adds a blank page. */
const PAGE_HEIGHT_PX = 1118;
/** The padding of main, the disclaimer, and the margins around the review line. */
const FRAME_HEIGHT_PX = 122;

/** The font size includes the letter spacing. */
const CLINIC_BOX = { widthPx: 380, fontSizePx: 12.5, isBold: true };
const PATIENT_BOX = { widthPx: 240, fontSizePx: 12, isBold: true };
const REVIEW_BOX = { widthPx: 280, fontSizePx: CAPTION_FONT_SIZE_PX, isBold: true };

function createHeader({ patient, visit, clinicName }: ReportContent, title: string): Block {
  const { name, ownerLabel } = patient;
  const clinicHeightPx = 28 + 16 * countLines(clinicName.toUpperCase(), CLINIC_BOX);
  const patientHeightPx = 18 + 18 * countLines(`${name} · ${ownerLabel}`, PATIENT_BOX);
  const heightPx = Math.max(98, clinicHeightPx + 35, patientHeightPx + 35);
  const markup = html`<header style="height: ${heightPx}px">
    ${LOGO}
    <div class="header-titles">
      <p class="header-title">${title}</p>
      <p class="overline"><bdi>${clinicName}</bdi></p>
    </div>
    <div class="header-patient">
      <p><b dir="auto">${name}</b>${ownerLabel && html` · <bdi>${ownerLabel}</bdi>`}</p>
      <p>${format(visit.date, 'd MMMM yyyy')}</p>
    </div>
  </header>`;
  return { markup, heightPx };
}

function createReviewLine({ review }: ReportContent): Block {
  if (review === null) {
    return { markup: html`<b class="draft">${DRAFT_LABEL}</b>`, heightPx: CAPTION_LINE_HEIGHT_PX };
  }
  const date = format(review.reviewedAt, 'd MMM yyyy');
  const lineCount = countLines(`Reviewed by ${review.reviewerName}, ${date}`, REVIEW_BOX);
  return {
    markup: html`${CHECK_ICON}
      <p>Reviewed by <b dir="auto">${review.reviewerName}</b>, ${date}</p>`,
    heightPx: lineCount * CAPTION_LINE_HEIGHT_PX,
  };
}

function renderFooter(reviewLine: Block, pageLabel: string): Html {
  return html`<footer>
    <div class="disclaimer">
      ${INFO_ICON}
      <div>
        <p><b>${DISCLAIMER}</b></p>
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

/** Lays items out on A4 pages, each with the header, the disclaimer and the review line. */
export function renderPages(content: ReportContent, title: string, items: FlowItem[]): Html[] {
  const header = createHeader(content, title);
  const reviewLine = createReviewLine(content);
  const bodyHeightPx = PAGE_HEIGHT_PX - FRAME_HEIGHT_PX - header.heightPx - reviewLine.heightPx;
  const pages = paginateItems(items, bodyHeightPx);

  return pages.map(
    (blocks, pageIndex) =>
      html`<article class="page">
        ${header.markup}
        <main style="min-height: ${bodyHeightPx}px">${renderBlocks(blocks)}</main>
        ${renderFooter(reviewLine, `Page ${pageIndex + 1} of ${pages.length}`)}
      </article>`,
  );
}
