import { ADJUSTED_LABEL, LOW_CONFIDENCE_LABEL, MITRAL_NOT_ASSESSED_LABEL } from '../../clinical';
import { html, type Html } from '../../html';
import {
  BODY_LINE_HEIGHT_PX,
  CAPTION_FONT_SIZE_PX,
  CAPTION_LINE_HEIGHT_PX,
  CONTENT_WIDTH_PX,
  HEADING_HEIGHT_PX,
  type Block,
} from './blocks';
import { EDIT_ICON } from './icons';
import { wrapText, type TextLine } from './wrapText';

export const MISSING_VALUE = '–';

/** Follows an overridden grade where a chip does not fit. */
export const ADJUSTED_MARK = '*';
export const ADJUSTED_LEGEND = `${ADJUSTED_MARK} ${ADJUSTED_LABEL}`;

const BLOCK_GAP = html`<div class="block-gap"></div>`;

function renderWarningChip(label: string): Html {
  return html`<span class="chip warning">${label}</span>`;
}

export const ADJUSTED_CHIP = html`<span class="chip adjusted">${EDIT_ICON}${ADJUSTED_LABEL}</span>`;
export const LOW_CONFIDENCE_CHIP = renderWarningChip(LOW_CONFIDENCE_LABEL);
export const MITRAL_NOT_ASSESSED_CHIP = renderWarningChip(MITRAL_NOT_ASSESSED_LABEL);

/** Returns the class that sets a grade's text and panel colours. */
export function getGradeClass(grade: number | null): string {
  if (grade === null) return 'tone-ungraded';
  return grade === 0 ? 'tone-clear' : 'tone-murmur';
}

export function renderHeading(title: string, caption = ''): Html {
  return html`<div class="heading">
    <h2 class="overline">${title}</h2>
    <span class="caption">${caption}</span>
  </div>`;
}

export function renderBlocks(blocks: Block[]): Html[] {
  return blocks.map(
    ({ markup }, index) =>
      html`${index > 0 && BLOCK_GAP}
        <section>${markup}</section>`,
  );
}

export function renderLines(lines: TextLine[]): Html[] {
  return lines.map(
    ({ text, direction }) => html`<p class="line" dir="${direction}">${text}<br /></p>`,
  );
}

export function createTextBlock(title: string, lines: TextLine[]): Block {
  return {
    markup: html`${renderHeading(title)}${renderLines(lines)}`,
    heightPx: HEADING_HEIGHT_PX + lines.length * BODY_LINE_HEIGHT_PX,
  };
}

export function createCaptionBlock(text: string): Block {
  const lines = wrapText(text, { widthPx: CONTENT_WIDTH_PX, fontSizePx: CAPTION_FONT_SIZE_PX });
  return {
    markup: html`<div class="caption">${renderLines(lines)}</div>`,
    heightPx: lines.length * CAPTION_LINE_HEIGHT_PX,
  };
}

/** Both dimensions are explicit: WebKit splits an SVG that has no height across pages. */
export function renderSvg(widthPx: number, heightPx: number, label: string, shapes: Html): Html {
  return html`<svg width="${widthPx}" height="${heightPx}" role="img" aria-label="${label}">
    ${shapes}
  </svg>`;
}
