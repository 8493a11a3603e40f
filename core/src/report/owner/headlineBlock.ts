import { getGradeWord, type VisitResult } from '../../clinical';
import { html, type Html } from '../../html';
import { MAX_LEVINE_GRADE } from '../../records';
import { isCauseLowConfidence } from '../contentSelectors';
import { CHIP_HEIGHT_PX, type Block } from '../layout/blocks';
import {
  ADJUSTED_CHIP,
  getGradeClass,
  LOW_CONFIDENCE_CHIP,
  MISSING_VALUE,
  MITRAL_NOT_ASSESSED_CHIP,
  renderLines,
} from '../layout/elements';
import { countLines, wrapText } from '../layout/wrapText';
import type { ReportContent } from '../reportContent';
import { getHeadline, isResultIncomplete, PLAIN_CAUSE_LABELS } from './ownerWording';
import { insertName } from './patientName';

const HEADLINE_BOX = { widthPx: 545, fontSizePx: 28, isBold: true };
const LEAD_BOX = { widthPx: 530, fontSizePx: 14.5 };
const MAX_LEAD_LINE_COUNT = 6;
const LINE_HEIGHT_PX = 22;

/** Returns true when summary is short enough to stand under the headline. */
export function canFitUnderHeadline(summary: string): boolean {
  return countLines(summary, LEAD_BOX) <= MAX_LEAD_LINE_COUNT;
}

function createGradeTile(content: ReportContent): Block {
  const { result } = content;
  const grade = result?.grade ?? null;
  const className = getGradeClass(isResultIncomplete(content) ? null : grade);
  const chips = [
    result?.isGradeAdjusted && ADJUSTED_CHIP,
    result?.isLowConfidence && LOW_CONFIDENCE_CHIP,
  ].filter(Boolean);
  const markup = html`<div class="grade-tile panel ${className}">
    <p class="grade-figure">
      ${grade === null ? MISSING_VALUE : html`${grade}<small>/${MAX_LEVINE_GRADE}</small>`}
    </p>
    <p class="overline">${getGradeWord(grade)}</p>
    ${chips}
  </div>`;
  return { markup, heightPx: 96 + chips.length * CHIP_HEIGHT_PX };
}

function renderFact(label: string, value: string, isAdjusted: boolean): Html {
  return html`<span class="fact">${label} <b>${value}</b>${isAdjusted && ADJUSTED_CHIP}</span>`;
}

/** Returns one element for each line. Cause and stage share a line unless both have a chip. */
function listFactLines(result: VisitResult): Html[] {
  const { murmurPresent, etiology, stage, isEtiologyAdjusted, isStageAdjusted } = result;
  const facts: Html[] = [];
  if (murmurPresent) {
    facts.push(renderFact('Likely cause', PLAIN_CAUSE_LABELS[etiology], isEtiologyAdjusted));
  }
  if (stage !== 'indeterminate') {
    facts.push(renderFact('Probable stage', stage, isStageAdjusted));
  } else if (murmurPresent && isStageAdjusted) {
    facts.push(renderFact('Stage', 'Not known', isStageAdjusted));
  }

  const sharesLine = facts.length > 1 && !(isEtiologyAdjusted && isStageAdjusted);
  const lines = sharesLine ? [html`${facts}`] : facts;
  if (isCauseLowConfidence(result)) lines.push(LOW_CONFIDENCE_CHIP);
  if (!result.isMitralAssessed) lines.push(MITRAL_NOT_ASSESSED_CHIP);
  return lines;
}

export function createHeadlineBlock(content: ReportContent, lead: string): Block {
  const { patient, result } = content;
  const headline = getHeadline(content);
  const leadLines = wrapText(lead, LEAD_BOX);
  const factLines = result === null ? [] : listFactLines(result);
  const gradeTile = createGradeTile(content);
  const headlineLineCount = countLines(headline.split('{name}').join(patient.name), HEADLINE_BOX);
  const textHeightPx =
    34 * headlineLineCount + 4 + LINE_HEIGHT_PX * (leadLines.length + factLines.length);

  const markup = html`<div class="headline">
    <div>
      <h1>${insertName(headline, patient.name)}</h1>
      <div class="lead muted">${renderLines(leadLines)}</div>
      ${factLines.map((line) => html`<div class="fact-line muted">${line}</div>`)}
    </div>
    ${gradeTile.markup}
  </div>`;
  return { markup, heightPx: Math.max(textHeightPx, gradeTile.heightPx) };
}
