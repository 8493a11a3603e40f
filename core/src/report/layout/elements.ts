import { formatDateInOrder } from '../../clinic';
import { ADJUSTED_LABEL } from '../../clinical';
import { html, type Html } from '../../html';
import type { ReportText } from '../../records';
import type { ReportContent } from '../reportContent';
import {
  BODY_FONT_SIZE_PX,
  BODY_LINE_HEIGHT_PX,
  CAPTION_FONT_SIZE_PX,
  CAPTION_LINE_HEIGHT_PX,
  CONTENT_WIDTH_PX,
  HEADING_HEIGHT_PX,
  sumHeights,
  type Block,
  type RowSection,
} from './blocks';
import { EDIT_ICON, FLAG_ICON } from './icons';
import { countLines, estimateWidthEm, wrapText, type TextBox, type TextLine } from './wrapText';

export const MISSING_VALUE = '–';
export const ADJUSTED_CHIP = html`<span class="chip adjusted">${EDIT_ICON}${ADJUSTED_LABEL}</span>`;

const FLAG_BOX = { widthPx: CONTENT_WIDTH_PX - 21, fontSizePx: 12, isBold: true };
const FLAG_LINE_HEIGHT_PX = 18;
const COLUMN_GAP_PX = 24;

export function renderWarningChip(label: string): Html {
  return html`<span class="chip warning">${label}</span>`;
}

/** Returns the class that sets a grade's text and panel colours. Only isClear is green. */
export function getGradeClass(grade: number | null, isClear: boolean): string {
  if (isClear) return 'tone-clear';
  return grade ? 'tone-murmur' : 'tone-ungraded';
}

export function renderHeading(title: string, caption = ''): Html {
  return html`<div class="heading">
    <h2 class="overline">${title}</h2>
    <span class="caption">${caption}</span>
  </div>`;
}

function renderLine({ text, direction }: TextLine): Html {
  return html`<p class="line" dir="${direction}">${text}<br /></p>`;
}

export function joinBlocks(blocks: Block[]): Block {
  return { markup: html`${blocks.map(({ markup }) => markup)}`, heightPx: sumHeights(blocks) };
}

/** Returns section as one block, which is not split across pages. */
export function createSectionBlock({ title, caption, rows }: RowSection): Block {
  return joinBlocks([
    { markup: renderHeading(title, caption), heightPx: HEADING_HEIGHT_PX },
    ...rows,
  ]);
}

/** Returns one row for each line of text. className must give box's font and lineHeightPx. */
export function createLineRows(
  text: string,
  box: TextBox,
  lineHeightPx: number,
  className: string,
): Block[] {
  return wrapText(text, box).map((line) => ({
    markup: html`<div class="${className}">${renderLine(line)}</div>`,
    heightPx: lineHeightPx,
  }));
}

export function createBodyRows(text: string, widthPx = CONTENT_WIDTH_PX, className = ''): Block[] {
  const box = { widthPx, fontSizePx: BODY_FONT_SIZE_PX };
  return createLineRows(text, box, BODY_LINE_HEIGHT_PX, className);
}

export function createCaptionRows(text: string, widthPx = CONTENT_WIDTH_PX): Block[] {
  const box = { widthPx, fontSizePx: CAPTION_FONT_SIZE_PX };
  return createLineRows(text, box, CAPTION_LINE_HEIGHT_PX, 'caption');
}

/** Returns the line that names who wrote storedText; suggested text has none. */
export function createCreditRows(
  { settings }: ReportContent,
  storedText: ReportText | null,
  widthPx?: number,
): Block[] {
  if (storedText === null) return [];
  const date = formatDateInOrder(storedText.writtenAt, settings.dateOrder);
  return createCaptionRows(`Written by ${storedText.authorName}, ${date}`, widthPx);
}

/** Returns a ruled row with name in bold on the left and value on the right. */
export function createNameValueRow(
  name: string,
  value: string,
  widthPx: number,
  paddingPx: number,
): Block {
  const fontSizePx = BODY_FONT_SIZE_PX;
  const nameWidthPx = Math.min(widthPx / 2, 1.1 * fontSizePx * estimateWidthEm(name));
  const nameLines = wrapText(name, { widthPx: nameWidthPx, fontSizePx, isBold: true });
  const valueLines = wrapText(value, {
    widthPx: widthPx - nameWidthPx - COLUMN_GAP_PX,
    fontSizePx,
  });
  return {
    markup: html`<div class="row tone-ink" style="padding: ${paddingPx}px 0">
      <b>${nameLines.map(renderLine)}</b>
      <div>${valueLines.map(renderLine)}</div>
    </div>`,
    heightPx: Math.max(nameLines.length, valueLines.length) * BODY_LINE_HEIGHT_PX + 2 * paddingPx,
  };
}

export function createFlagRow({ label, advice }: { label: string; advice: string }): Block {
  return {
    markup: html`<div class="flag">
      ${FLAG_ICON}
      <p><b class="tone-murmur">${label}.</b> ${advice}</p>
    </div>`,
    heightPx: FLAG_LINE_HEIGHT_PX * countLines(`${label}. ${advice}`, FLAG_BOX),
  };
}

/** Both dimensions are explicit: WebKit splits an SVG that has no height across pages. */
export function renderSvg(widthPx: number, heightPx: number, label: string, shapes: Html): Html {
  return html`<svg width="${widthPx}" height="${heightPx}" role="img" aria-label="${label}">
    ${shapes}
  </svg>`;
}
