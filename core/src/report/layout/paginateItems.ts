import {
  BLOCK_GAP_PX,
  HEADING_HEIGHT_PX,
  sumHeights,
  type Block,
  type FlowItem,
  type RowSection,
} from './blocks';
import { createSectionBlock } from './elements';

/** A section that would start with fewer rows at the foot of a page starts on the next page. */
const MIN_OPENING_ROW_COUNT = 3;

/** Returns how many leading rows fit under a heading in heightPx, and at least 1. */
function countFittingRows(rows: Block[], heightPx: number): number {
  let usedHeightPx = HEADING_HEIGHT_PX;
  for (const [index, row] of rows.entries()) {
    usedHeightPx += row.heightPx;
    if (usedHeightPx > heightPx) return Math.max(1, index);
  }
  return rows.length;
}

function splitSection(section: RowSection, freeHeightPx: number, pageHeightPx: number): Block[] {
  const rows = [...section.rows];
  const openingHeightPx = HEADING_HEIGHT_PX + sumHeights(rows.slice(0, MIN_OPENING_ROW_COUNT));
  const firstHeightPx = openingHeightPx <= freeHeightPx ? freeHeightPx : pageHeightPx;
  const blocks: Block[] = [];
  while (rows.length > 0) {
    const isFirst = blocks.length === 0;
    const rowCount = countFittingRows(rows, isFirst ? firstHeightPx : pageHeightPx);
    const title = isFirst ? section.title : `${section.title}, continued`;
    blocks.push(createSectionBlock({ ...section, title, rows: rows.splice(0, rowCount) }));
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
    const blocks = 'rows' in item ? splitSection(item, freeHeightPx, pageHeightPx) : [item];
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
