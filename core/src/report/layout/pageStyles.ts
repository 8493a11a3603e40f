import { html } from '../../html';
import { CONTENT_WIDTH_PX } from './blocks';
import { PALETTE } from './palette';

export const PAGE_STYLES = html`<style>
  .page {
    background: ${PALETTE.paper};
  }
  .page + .page {
    page-break-before: always;
  }
  @media screen {
    .page + .page {
      margin-top: 24px;
    }
  }
  header {
    display: flex;
    align-items: center;
    padding: 0 calc((100% - ${CONTENT_WIDTH_PX}px) / 2);
    border-bottom: 3px solid ${PALETTE.accent};
    background: ${PALETTE.ink};
    color: ${PALETTE.onHeader};
  }
  header b,
  header .icon,
  .header-title {
    color: ${PALETTE.paper};
  }
  .header-titles {
    width: 410px;
    margin: 0 auto 0 12px;
  }
  .header-title {
    font-size: 21px;
    font-weight: 800;
    line-height: 28px;
    letter-spacing: -0.4px;
  }
  .header-contact {
    font-size: 10.5px;
    line-height: 15px;
  }
  .header-patient {
    width: 220px;
    font-size: 12px;
    line-height: 18px;
    text-align: right;
  }
  main,
  footer {
    box-sizing: content-box;
    width: ${CONTENT_WIDTH_PX}px;
    margin: 0 auto;
  }
  main {
    display: flex;
    flex-direction: column;
    padding: 16px 0 10px;
  }
  /* The gaps absorb a block that is taller or shorter than its heightPx. */
  .block-gap {
    flex: 1 0 2px;
    max-height: 22px;
  }
  /* A line that is wider than estimated extends into the margin before it wraps. */
  .line {
    margin-inline-end: -5%;
  }
  .disclaimer {
    display: flex;
    align-items: center;
    gap: 12px;
    height: 50px;
    padding: 0 12px 0 16px;
    border-radius: 12px;
    background: ${PALETTE.murmurPanel};
    color: ${PALETTE.murmurText};
    line-height: 18px;
  }
  .imaging-note {
    font-size: 11px;
    line-height: 15px;
  }
  .footer-line {
    display: grid;
    grid-template-columns: 300px 1fr 300px;
    align-items: center;
    margin-top: 10px;
    padding: 9px 0 4px;
    border-top: 1px solid ${PALETTE.rule};
  }
  footer {
    padding-bottom: 16px;
  }
  .footer-line b {
    color: ${PALETTE.ink};
  }
  .footer-line .draft {
    color: ${PALETTE.murmurText};
    font-size: 12px;
  }
  .review-line {
    display: flex;
    align-items: center;
    gap: 6px;
  }
  .page-number {
    text-align: center;
  }
  .credit {
    text-align: right;
  }
</style>`;
