import { html } from '../../html';
import { PALETTE } from '../layout/palette';

export const OWNER_STYLES = html`<style>
  .headline {
    display: grid;
    grid-template-columns: 535px 160px;
    align-items: start;
    justify-content: space-between;
  }
  h1 {
    margin-bottom: 4px;
    font-size: 29px;
    font-weight: 800;
    line-height: 34px;
    letter-spacing: -0.7px;
  }
  .lead {
    font-size: 14.5px;
    line-height: 21px;
  }
  .fact-line {
    display: flex;
    gap: 8px;
    font-size: 12.5px;
    line-height: 20px;
  }
  .fact-line b {
    color: ${PALETTE.ink};
  }
  .fact-line .chip {
    align-self: center;
  }
  .grade-tile {
    display: flex;
    flex-direction: column;
    align-items: center;
    padding: 11px 0 13px;
  }
  .grade-figure {
    height: 56px;
    font-size: 54px;
    font-weight: 700;
    line-height: 56px;
  }
  .tone-murmur .grade-figure {
    color: ${PALETTE.gradeNumber};
  }
  .grade-figure small {
    margin-left: 3px;
    font-size: 22px;
  }
  .beat-cards {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 12px;
  }
  .beat-card {
    padding: 11px 16px;
  }
  .beat-card h3 {
    font-size: 15px;
  }
  .illustration-label {
    float: right;
    margin-top: 3px;
    font-weight: 400;
  }
  .beat-card text {
    font-size: 13px;
  }
  .dot {
    display: inline-block;
    width: 8px;
    height: 8px;
    margin: 0 4px 1px 0;
    border-radius: 4px;
  }
  .loudness-scale {
    display: grid;
    grid-template: 38px 20px / repeat(7, minmax(max-content, 1fr));
    gap: 2px 4px;
    align-items: center;
    text-align: center;
  }
  .step {
    border-radius: 8px;
    font-size: 14.5px;
    font-weight: 600;
    line-height: 28px;
  }
  .current {
    font-weight: 700;
  }
  .step.current {
    padding: 3px 10px;
    border: 2px solid ${PALETTE.ink};
  }
  .next-step {
    display: grid;
    grid-template-columns: 30px 1fr;
    align-items: center;
  }
  .step-number {
    width: 20px;
    border-radius: 10px;
    background: ${PALETTE.ink};
    color: ${PALETTE.paper};
    font-size: 11px;
    text-align: center;
  }
  .cards {
    display: flex;
    gap: 12px;
  }
  .card {
    flex: 1;
    padding: 10px 16px;
  }
  .card.narrow {
    flex: 0 0 270px;
  }
  .card h2 {
    display: flex;
    align-items: center;
    gap: 8px;
    margin-bottom: 2px;
    color: ${PALETTE.accentText};
  }
  .card-figure {
    height: 34px;
    font-size: 24px;
    font-weight: 800;
    line-height: 32px;
    letter-spacing: -0.6px;
    white-space: nowrap;
  }
  .card-figure small {
    font-size: 13.3px;
    font-weight: 600;
    letter-spacing: 0;
  }
  .breath-table {
    display: grid;
    flex: 1;
    grid-template-columns: 72px repeat(7, 1fr);
    align-items: stretch;
    border-color: ${PALETTE.tableRule};
    font-size: 11px;
    font-weight: 600;
  }
  .breath-table p {
    display: flex;
    align-items: center;
    justify-content: center;
    margin: -1px 0 0 -1px;
    border: solid ${PALETTE.tableRule};
    border-width: 1px 0 0 1px;
  }
  .breath-table .muted {
    background: ${PALETTE.panel};
  }
  .when-to-call {
    display: grid;
    grid-template-columns: 460px 235px;
    justify-content: space-between;
  }
  .phone {
    font-size: 19px;
    font-weight: 800;
    line-height: 24px;
  }
</style>`;
