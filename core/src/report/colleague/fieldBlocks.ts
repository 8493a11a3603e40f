import { format } from 'date-fns/format';
import { formatWeight } from '../../clinic';
import { formatAge, formatSex, HEART_FAILURE_LABELS } from '../../clinical';
import { html } from '../../html';
import { joinParts, listFindingAnswers, NOT_ASSESSED } from '../../summary';
import type { Block } from '../layout/blocks';
import { createLineRows, createSectionBlock, joinBlocks, MISSING_VALUE } from '../layout/elements';
import { findFlag, type ReportContent } from '../reportContent';

const SIGNALMENT_WIDTHS_PX = [84, 196, 118, 62, 92, 110];
const FINDING_WIDTHS_PX = [98, 110, 90, 90, 90, 90, 100];
const LABEL_HEIGHT_PX = 16;
const VALUE_LINE_HEIGHT_PX = 18;
const PANEL_PADDING_PX = 16;
const MAX_EARLIER_GRADE_COUNT = 3;

type Field = [label: string, value: string];

function getValueClass(value: string): string {
  if (value === NOT_ASSESSED) return 'unanswered muted';
  return value === 'Yes' ? 'tone-murmur' : '';
}

function createFieldRow(fields: Field[], widthsPx: number[], labelClassName: string): Block {
  const values = fields.map(([, value], index) => {
    const box = { widthPx: widthsPx[index], fontSizePx: 12, isBold: true };
    return joinBlocks(createLineRows(value, box, VALUE_LINE_HEIGHT_PX, getValueClass(value)));
  });
  const cells = fields.map(
    ([label], index) =>
      html`<div style="width: ${widthsPx[index]}px">
        <dt class="${labelClassName}">${label}</dt>
        <dd>${values[index].markup}</dd>
      </div>`,
  );
  return {
    markup: html`<dl class="fields">${cells}</dl>`,
    heightPx: LABEL_HEIGHT_PX + Math.max(...values.map(({ heightPx }) => heightPx)),
  };
}

function describeAge({ patient, assessment }: ReportContent): string {
  const { ageYears } = assessment.dogFacts;
  if (ageYears === null) return 'Unknown';
  return patient.birthDate === null ? `About ${formatAge(ageYears)}` : formatAge(ageYears);
}

function describeWeight({ assessment, settings: { weightUnit } }: ReportContent): string {
  const { measuredWeightKg, dogFacts } = assessment;
  if (measuredWeightKg !== null) return formatWeight(measuredWeightKg, weightUnit);
  const { weightKg } = dogFacts;
  return joinParts(
    ['Not weighed', weightKg !== null && `Last ${formatWeight(weightKg, weightUnit)}`],
    '\n',
  );
}

function describeHeartFailure(content: ReportContent): string {
  const { heartFailure } = content.history;
  if (heartFailure !== null) return HEART_FAILURE_LABELS[heartFailure.status];
  return findFlag(content, 'heart_failure') ? 'By stage' : 'Not on record';
}

export function createSignalmentBlock(content: ReportContent): Block {
  const { patient } = content;
  const fields: Field[] = [
    ['Patient', patient.name],
    ['Breed', patient.breed || MISSING_VALUE],
    ['Sex', formatSex(patient)],
    ['Age', describeAge(content)],
    ['Weight', describeWeight(content)],
    ['Heart failure', describeHeartFailure(content)],
  ];
  const { markup, heightPx } = createFieldRow(fields, SIGNALMENT_WIDTHS_PX, 'overline muted');
  return {
    markup: html`<div class="signalment panel">${markup}</div>`,
    heightPx: heightPx + PANEL_PADDING_PX,
  };
}

function describeEarlierGrades({ trend }: ReportContent): string {
  const grades = trend
    .slice(0, -1)
    .filter(({ grade }) => grade !== null)
    .slice(-MAX_EARLIER_GRADE_COUNT)
    .map(
      ({ grade, date, isIncomplete }) =>
        `${grade} (${format(date, 'MMM yyyy')}${isIncomplete ? ', incomplete' : ''})`,
    );
  return grades.length === 0 ? '' : `Earlier grades: ${grades.join(', ')}`;
}

export function createFindingsBlock(content: ReportContent): Block {
  const answers = listFindingAnswers(content.assessment.findings);
  return createSectionBlock({
    title: 'Exam findings',
    caption: describeEarlierGrades(content),
    rows: [createFieldRow(answers, FINDING_WIDTHS_PX, 'caption')],
  });
}
