import {
  BLOCK_GAP_PX,
  BODY_FONT_SIZE_PX,
  BODY_LINE_HEIGHT_PX,
  CONTENT_WIDTH_PX,
  HEADING_HEIGHT_PX,
  type Block,
  type FlowItem,
  type TextSection,
} from './blocks';
import { createTextBlock } from './elements';
import { wrapText } from './wrapText';

/** A section that would start with fewer lines at the foot of a page starts on the next page. */
const MIN_OPENING_LINE_COUNT = 3;

function getLineCapacity(heightPx: number): number {
  return Math.floor((heightPx - HEADING_HEIGHT_PX) / BODY_LINE_HEIGHT_PX);
}

function splitTextSection(
  { title, text }: TextSection,
  freeHeightPx: number,
  pageHeightPx: number,
): Block[] {
  const lines = wrapText(text, { widthPx: CONTENT_WIDTH_PX, fontSizePx: BODY_FONT_SIZE_PX });
  const startsOnThisPage = getLineCapacity(freeHeightPx) >= MIN_OPENING_LINE_COUNT;
  const blocks: Block[] = [];
  while (lines.length > 0) {
    const isFirst = blocks.length === 0;
    const lineCount = getLineCapacity(isFirst && startsOnThisPage ? freeHeightPx : pageHeightPx);
    const heading = isFirst ? title : `${title}, continued`;
    blocks.push(createTextBlock(heading, lines.splice(0, lineCount)));
    if (lines.at(0)?.text === '') lines.shift();
  }
  return blocks;
}

/**
 * Assigns items to pages of pageHeightPx. Pages are computed here because WebKit, which prints on
 * iOS, repeats neither fixed elements nor table footers, and every page needs the disclaimer.
 */
export function paginateItems(items: FlowItem[], pageHeightPx: number): Block[][] {
  const pages: Block[][] = [];
  let freeHeightPx = 0;
  for (const item of items) {
    const blocks = 'text' in item ? splitTextSection(item, freeHeightPx, pageHeightPx) : [item];
    for (const block of blocks) {
      if (block.heightPx > freeHeightPx) {
        pages.push([]);
        freeHeightPx = pageHeightPx;
      }
      pages[pages.length - 1].push(block);
      freeHeightPx -= block.heightPx + BLOCK_GAP_PX;
    }
  }
  return pages;
}
