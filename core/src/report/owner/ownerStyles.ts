import { html } from '../../html';
import { PALETTE } from '../layout/palette';

export const OWNER_STYLES = html`<style>
  .headline {
    display: grid;
    grid-template-columns: 545px 144px;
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
    line-height: 22px;
  }
  .fact-line {
    display: flex;
    align-items: flex-end;
    gap: 16px;
    height: 22px;
    font-size: 12px;
    line-height: 18px;
  }
  .fact {
    display: flex;
    flex: none;
    gap: 5px;
  }
  .fact b,
  .when-to-call p {
    color: ${PALETTE.ink};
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
  .next-steps {
    display: grid;
    grid-template-columns: 368px 321px;
    justify-content: space-between;
  }
  .next-step {
    display: grid;
    grid-template-columns: 24px 1fr;
    gap: 12px;
  }
  .next-step + .next-step {
    margin-top: 6px;
  }
  .step-number {
    height: 24px;
    border-radius: 12px;
    background: ${PALETTE.ink};
    color: ${PALETTE.paper};
    line-height: 24px;
    text-align: center;
  }
  .when-to-call {
    padding: 13px 12px 13px 16px;
  }
  .when-to-call h2 {
    display: flex;
    align-items: center;
    gap: 8px;
  }
  .breath-limit {
    height: 38px;
    font-size: 29px;
    font-weight: 800;
    line-height: 38px;
    letter-spacing: -0.6px;
  }
  .breath-limit small {
    font-size: 13.3px;
    font-weight: 600;
    letter-spacing: 0;
  }
</style>`;
