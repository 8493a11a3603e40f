import { html } from '../../html';
import {
  BODY_FONT_SIZE_PX,
  BODY_LINE_HEIGHT_PX,
  CAPTION_FONT_SIZE_PX,
  CAPTION_LINE_HEIGHT_PX,
  HALF_WIDTH_PX,
} from './blocks';
import { PALETTE } from './palette';

export const BASE_STYLES = html`<style>
  * {
    box-sizing: border-box;
    min-width: 0;
    margin: 0;
    padding: 0;
  }
  html {
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  body {
    color: ${PALETTE.ink};
    font-family: -apple-system, Inter, Roboto, Arial, sans-serif;
    font-size: ${BODY_FONT_SIZE_PX}px;
    line-height: ${BODY_LINE_HEIGHT_PX}px;
    overflow-wrap: break-word;
    text-rendering: geometricPrecision;
  }
  svg {
    display: block;
    flex: none;
  }
  svg text {
    fill: ${PALETTE.muted};
    font-size: 11px;
    font-weight: 600;
    text-anchor: middle;
  }
  .icon {
    fill: none;
    stroke: currentColor;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .overline {
    font-size: 11px;
    font-weight: 700;
    line-height: 16px;
    letter-spacing: 0.8px;
    text-transform: uppercase;
  }
  .caption {
    font-size: ${CAPTION_FONT_SIZE_PX}px;
    line-height: ${CAPTION_LINE_HEIGHT_PX}px;
  }
  .caption,
  .muted {
    color: ${PALETTE.muted};
  }
  .heading {
    display: flex;
    justify-content: space-between;
    height: 20px;
    margin-bottom: 6px;
    border-bottom: 1px solid ${PALETTE.rule};
  }
  .halves {
    display: grid;
    grid-template-columns: repeat(2, ${HALF_WIDTH_PX}px);
    justify-content: space-between;
  }
  .frame {
    overflow: hidden;
    border: 1px solid ${PALETTE.rule};
    border-radius: 12px;
  }
  .panel {
    border-radius: 12px;
    background: var(--panel, ${PALETTE.panel});
  }
  .tone-ungraded {
    color: ${PALETTE.muted};
  }
  .tone-clear {
    --panel: ${PALETTE.clearPanel};
    color: ${PALETTE.clearText};
  }
  .tone-murmur {
    --panel: ${PALETTE.murmurPanel};
    color: ${PALETTE.murmurText};
  }
  .tone-accent {
    --panel: ${PALETTE.accentPanel};
    color: ${PALETTE.accentText};
  }
  .tone-ink {
    color: ${PALETTE.ink};
  }
  .row {
    display: flex;
    justify-content: space-between;
  }
  .row > :last-child:not(:first-child) {
    text-align: right;
  }
  .row .line {
    margin: 0;
    white-space: nowrap;
  }
  .row + .row {
    margin-top: -1px;
    border-top: 1px solid ${PALETTE.rule};
  }
  .flag {
    display: flex;
    gap: 7px;
    font-size: 12px;
    line-height: 18px;
  }
  .flag .icon {
    margin-top: 2px;
  }
  svg .date {
    font-size: 10px;
  }
  svg text[class] {
    fill: currentColor;
  }
  .chip {
    display: inline-flex;
    flex: none;
    align-items: center;
    gap: 4px;
    padding: 0 7px;
    border-radius: 9px;
    font-size: 11px;
    font-weight: 600;
    line-height: 18px;
    white-space: nowrap;
  }
  .chip.adjusted {
    background: ${PALETTE.accentPanel};
    color: ${PALETTE.accentText};
  }
  .chip.warning {
    background: ${PALETTE.murmurPanel};
    color: ${PALETTE.murmurText};
  }
  .panel .chip {
    display: flex;
    width: fit-content;
    margin-top: 2px;
    background: ${PALETTE.paper};
  }
</style>`;
