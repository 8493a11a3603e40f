import { formatDiagnosis } from '../../assessment';
import { formatDateInOrder } from '../../clinic';
import { getGradeWord, LOW_CONFIDENCE_LABEL } from '../../clinical';
import { html, type Html } from '../../html';
import { MAX_LEVINE_GRADE, type AcvimStage, type Etiology } from '../../records';
import { joinParts } from '../../summary';
import { CHIP_HEIGHT_PX, type Block } from '../layout/blocks';
import {
  ADJUSTED_CHIP,
  createCreditRows,
  createLineRows,
  getGradeClass,
  joinBlocks,
  MISSING_VALUE,
  renderWarningChip,
} from '../layout/elements';
import { countLines } from '../layout/wrapText';
import { findFlag, type ReportContent } from '../reportContent';
import type { EditableText } from '../reportTexts';
import { DIAGNOSIS_TOPICS } from './ownerTopics';
import { getHeadline, listStatedDiagnoses } from './ownerWording';
import { insertName } from './patientName';

const COLUMN_WIDTH_PX = 525;
const HEADLINE_BOX = { widthPx: 535, fontSizePx: 27, isBold: true };
const LEAD_BOX = { widthPx: COLUMN_WIDTH_PX, fontSizePx: 14.5 };
const FACT_BOX = { widthPx: COLUMN_WIDTH_PX, fontSizePx: 12.5, isBold: true };
const MAX_LEAD_LINE_COUNT = 6;
const LEAD_LINE_HEIGHT_PX = 21;
const FACT_LINE_HEIGHT_PX = 20;
const LONG_SUMMARY_LEAD = 'Please read our summary at the end of this report.';

const CAUSE_LABELS: Record<Etiology, string> = {
  mitral_regurgitation: 'Leaky mitral valve',
  tricuspid_regurgitation: 'Leaky tricuspid valve',
  congenital_shunt: 'A defect present since birth',
  flow_innocent: 'Fast blood flow',
  other: 'Needs a scan',
  unknown: 'Not known',
};

const STAGE_MEANINGS: Record<AcvimStage, string> = {
  B1: 'the valve leaks, with little or no enlargement of the heart when it was measured.',
  B2: 'the valve leaks enough to have enlarged the heart.',
  C: 'the leak has caused heart failure, now or in the past.',
  D: 'heart failure that the usual treatment no longer controls.',
  indeterminate: '',
};

/** Returns true when summary is short enough to stand under the headline. */
export function canFitUnderHeadline(summary: string): boolean {
  return countLines(summary, LEAD_BOX) <= MAX_LEAD_LINE_COUNT;
}

function getTileLabel(content: ReportContent): string {
  const { grade, isIncomplete } = content.assessment;
  if (grade === null) return getGradeWord(grade);
  if (grade > 0) return grade < 5 ? `${getGradeWord(grade)} murmur` : 'With a thrill';
  if (isIncomplete) return 'Incomplete';
  return findFlag(content, 'thrill') ? 'To be rechecked' : getGradeWord(grade);
}

function createGradeTile(content: ReportContent): Block {
  const { grade, loudestTake, isIncomplete } = content.assessment;
  const chips = [
    loudestTake?.gradeSource === 'adjusted' && ADJUSTED_CHIP,
    loudestTake?.gradeSource === 'by_ear' && html`<span class="chip adjusted">Graded by ear</span>`,
    loudestTake?.isLowConfidence && renderWarningChip(LOW_CONFIDENCE_LABEL),
    isIncomplete && Boolean(grade) && renderWarningChip('Incomplete'),
  ].filter(Boolean);
  const markup = html`<div class="grade-tile panel ${getGradeClass(grade, content.isClear)}">
    <p class="grade-figure">
      ${grade === null ? MISSING_VALUE : html`${grade}<small>/${MAX_LEVINE_GRADE}</small>`}
    </p>
    <p class="overline">${getTileLabel(content)}</p>
    ${chips}
  </div>`;
  return { markup, heightPx: 96 + chips.length * CHIP_HEIGHT_PX };
}

function createFact(label: string, value: string, detail = '', chip?: Html | false): Block {
  return {
    markup: html`<div class="fact-line muted">
      <p>${label} <b dir="auto">${value}</b>${detail}</p>
      ${chip}
    </div>`,
    heightPx: FACT_LINE_HEIGHT_PX * countLines(`${label} ${value}${detail}`, FACT_BOX),
  };
}

/** Only a confirmed stage is printed. */
function listFacts(content: ReportContent): Block[] {
  const { assessment, etiology, stage, settings } = content;
  const facts: Block[] = [];
  for (const diagnosis of listStatedDiagnoses(content)) {
    const name = DIAGNOSIS_TOPICS[diagnosis.diagnosis].name ?? formatDiagnosis(diagnosis);
    const date = formatDateInOrder(diagnosis.date, settings.dateOrder);
    const confirmation = joinParts([`, confirmed ${date}`, diagnosis.authorName], ' by ');
    facts.push(createFact('Diagnosis:', name, confirmation));
    if (stage.source === 'diagnosis' && diagnosis.stage !== null) {
      facts.push(createFact('Stage', stage.value, `: ${STAGE_MEANINGS[stage.value]}`));
    }
  }
  const isAdjusted = etiology.source === 'adjusted';
  if (isAdjusted || (assessment.grade && etiology.source !== 'diagnosis')) {
    const alternative = stage.estimatedReason === 'large_dog' ? ', or a weak heart muscle' : '';
    const cause = CAUSE_LABELS[etiology.value] + alternative;
    facts.push(createFact('Likely cause:', cause, '', isAdjusted && ADJUSTED_CHIP));
  }
  return facts;
}

function createLeadRows(content: ReportContent, { text, storedText }: EditableText): Block[] {
  const createRows = (lead: string): Block[] =>
    createLineRows(lead, LEAD_BOX, LEAD_LINE_HEIGHT_PX, 'lead muted');
  return canFitUnderHeadline(text)
    ? [...createRows(text), ...createCreditRows(content, storedText, COLUMN_WIDTH_PX)]
    : createRows(LONG_SUMMARY_LEAD);
}

export function createHeadlineBlock(content: ReportContent, summary: EditableText): Block {
  const { name } = content.patient;
  const headline = getHeadline(content);
  const column = joinBlocks([
    {
      markup: html`<h1>${insertName(headline, name)}</h1>`,
      heightPx: 4 + 34 * countLines(headline.split('{name}').join(name), HEADLINE_BOX),
    },
    ...createLeadRows(content, summary),
    ...listFacts(content),
  ]);
  const gradeTile = createGradeTile(content);
  return {
    markup: html`<div class="headline">
      <div>${column.markup}</div>
      ${gradeTile.markup}
    </div>`,
    heightPx: Math.max(column.heightPx, gradeTile.heightPx),
  };
}
