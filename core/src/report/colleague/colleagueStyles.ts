import { html } from '../../html';
import { PALETTE } from '../layout/palette';

export const COLLEAGUE_STYLES = html`<style>
  .signalment {
    display: grid;
    justify-content: space-between;
    row-gap: 6px;
    padding: 10px 12px;
  }
  .signalment dd {
    font-size: 12.5px;
    font-weight: 600;
    line-height: 18px;
  }
  .tiles {
    display: grid;
    grid-template-columns: 200px 204px 164px 113px;
    gap: 8px;
    margin-bottom: 5px;
  }
  .tile {
    padding: 8px 12px;
  }
  .tile-value {
    height: 26px;
    font-size: 13px;
    font-weight: 600;
    line-height: 30px;
    white-space: nowrap;
  }
  .tile-value b,
  .tile-value strong {
    font-size: 22px;
    font-weight: 800;
    line-height: 0;
    letter-spacing: -0.4px;
  }
  .tile-value strong {
    font-size: 15px;
  }
  .tone-stage {
    --panel: ${PALETTE.stagePanel};
    color: ${PALETTE.stageText};
  }
  .sites,
  .sites tbody {
    display: block;
  }
  .sites tr {
    display: grid;
    grid-template-columns: 78px 102px 1fr 140px 68px;
    height: 26px;
    padding: 0 12px;
    border-bottom: 1px solid ${PALETTE.rule};
    white-space: nowrap;
  }
  .sites .overline {
    background: ${PALETTE.panel};
  }
  .sites th,
  .sites td {
    display: flex;
    align-items: center;
    gap: 7px;
  }
  .numeric {
    justify-content: flex-end;
  }
  .strip {
    display: flex;
    align-items: center;
    margin-bottom: 4px;
    border-radius: 9px;
  }
  .strip text {
    font-size: 10px;
  }
  .strip-label {
    flex: 1;
    padding-left: 11px;
    font-size: 10.5px;
    line-height: 14px;
    white-space: nowrap;
  }
  .strip-label h3 {
    font-size: 13.3px;
    line-height: 18px;
  }
</style>`;
