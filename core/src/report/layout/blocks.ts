import type { Html } from '../../html';

/** A4 is 794 px wide, less two 44 px margins. Letter has wider margins. */
export const CONTENT_WIDTH_PX = 705;
export const HALF_WIDTH_PX = 340;
export const BLOCK_GAP_PX = 8;
export const HEADING_HEIGHT_PX = 26;
/** A chip in a panel, with its margin. */
export const CHIP_HEIGHT_PX = 20;
export const BODY_FONT_SIZE_PX = 13.3;
export const BODY_LINE_HEIGHT_PX = 20;
export const CAPTION_FONT_SIZE_PX = 11;
export const CAPTION_LINE_HEIGHT_PX = 16;

/** Markup that is never split across pages. */
export interface Block {
  markup: Html;
  /** An upper bound of the rendered height. */
  heightPx: number;
}

/** Rows under a heading, which continue on as many pages as they need. */
export interface RowSection {
  title: string;
  caption?: string;
  rows: Block[];
}

export type FlowItem = Block | RowSection;

export function sumHeights(blocks: Block[]): number {
  return blocks.reduce((sum, { heightPx }) => sum + heightPx, 0);
}
