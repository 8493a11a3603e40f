import { html } from '../../html';
import type { Block } from '../layout/blocks';
import { renderHeading } from '../layout/elements';
import { MOON_ICON } from '../layout/icons';
import type { ReportContent } from '../reportContent';
import { getOwnerAdvice } from './ownerWording';
import { getInlineName, insertName } from './patientName';

const BLOCK_HEIGHT_PX = 162;

export function createNextStepsBlock(content: ReportContent): Block {
  const name = getInlineName(content.patient.name, 'your dog');
  const steps = getOwnerAdvice(content).steps.map(
    ({ title, detail }, index) =>
      html`<div class="next-step">
        <b class="step-number">${index + 1}</b>
        <div>
          <p><b>${insertName(title, name)}</b></p>
          <p class="muted">${detail}</p>
        </div>
      </div>`,
  );
  const markup = html`<div class="next-steps">
    <div>${renderHeading('Next steps')}${steps}</div>
    <div class="when-to-call panel tone-accent">
      <h2 class="overline">${MOON_ICON} Sleeping breaths</h2>
      <p class="breath-limit">Up to 30 <small class="muted">a minute</small></p>
      <p>Call us if <bdi>${name}</bdi> repeatedly takes over 30 breaths a minute while asleep.</p>
      <p><b>Struggling to breathe, collapse or blue gums is an emergency.</b></p>
    </div>
  </div>`;
  return { markup, heightPx: BLOCK_HEIGHT_PX };
}
