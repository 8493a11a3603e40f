import { html } from '../../html';
import { PALETTE } from '../layout/palette';

export const COLLEAGUE_STYLES = html`<style>
  .signalment {
    padding: 8px 12px;
  }
  .fields {
    display: flex;
    justify-content: space-between;
    white-space: nowrap;
  }
  .fields dd {
    font-size: 12px;
    font-weight: 600;
    line-height: 18px;
  }
  .unanswered {
    font-weight: 400;
  }
  .summary {
    padding: 7px 12px;
    border-color: ${PALETTE.accent};
  }
  .summary-line {
    font-weight: 600;
    line-height: 19px;
  }
  .summary .line {
    margin: 0;
  }
  .tiles {
    display: flex;
    gap: 8px;
    margin-bottom: 4px;
  }
  .tile {
    padding: 8px 12px;
    white-space: nowrap;
  }
  .tile-value {
    font-size: 21px;
    font-weight: 800;
    line-height: 26px;
    letter-spacing: -0.4px;
  }
  .tile-value.small {
    font-size: 14px;
    line-height: 22px;
    letter-spacing: 0;
  }
  .tile-detail {
    font-size: 10.5px;
    font-weight: 600;
    line-height: 15px;
  }
  .tone-stage {
    --panel: ${PALETTE.stagePanel};
    color: ${PALETTE.stageText};
  }
  .criterion {
    display: grid;
    grid-template-columns: 66px 48px 1fr 92px;
    font-size: 12px;
    white-space: nowrap;
  }
  .site {
    display: flex;
    align-items: center;
  }
  .site + .site {
    border-top: 1px solid ${PALETTE.rule};
  }
  .site-label {
    flex: 1;
    padding-left: 11px;
    font-size: 10.5px;
    line-height: 14px;
    white-space: nowrap;
  }
  .site-name b {
    font-size: 13px;
  }
  .text-only .site-label {
    display: grid;
    grid-template-columns: 240px 240px 1fr;
    align-items: baseline;
  }
  .rhythm {
    display: flex;
    justify-content: space-between;
  }
</style>`;
