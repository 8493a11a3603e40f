import { getB2Criteria, type B2Criterion } from '../../assessment';
import { formatDateInOrder } from '../../clinic';
import { html } from '../../html';
import type { TestEntry } from '../../records';
import {
  AWAITING_IMAGING_LABEL,
  CRITERION_STATUS_LABELS,
  formatCriterionValue,
  formatTestValues,
  joinParts,
} from '../../summary';
import {
  BODY_LINE_HEIGHT_PX,
  CONTENT_WIDTH_PX,
  HALF_WIDTH_PX,
  type Block,
  type FlowItem,
  type RowSection,
} from '../layout/blocks';
import {
  createBodyRows,
  createCaptionRows,
  createNameValueRow,
  createSectionBlock,
  MISSING_VALUE,
} from '../layout/elements';
import type { ReportContent } from '../reportContent';

/** Taller sections are set at full width, so that they can continue on another page. */
const MAX_COLUMN_HEIGHT_PX = 220;

function createCriterionRow(criterion: B2Criterion, prefix: string): Block {
  const markup = html`<div class="row criterion">
    <span>${criterion.name}</span>
    <b>${formatCriterionValue(criterion) ?? MISSING_VALUE}</b>
    <span class="muted">${prefix} ${criterion.threshold}</span>
    <span>${CRITERION_STATUS_LABELS[criterion.status]}</span>
  </div>`;
  return { markup, heightPx: BODY_LINE_HEIGHT_PX };
}

function createCriteriaRows({ testGrades }: ReportContent, test: TestEntry): Block[] {
  const { criteria, radiographicCriteria } = getB2Criteria(test, testGrades[test.id]);
  return [
    ...criteria.map((criterion) => createCriterionRow(criterion, 'B2 criterion')),
    ...radiographicCriteria.map((criterion) => createCriterionRow(criterion, 'Without echo')),
  ];
}

/** The criteria are shown for the newest imaging, unless another disease has been confirmed. */
function createTestSection(content: ReportContent, widthPx: number): RowSection {
  const { history, stage, settings } = content;
  const formatDate = ({ date }: TestEntry): string => formatDateInOrder(date, settings.dateOrder);
  const stagingTest =
    stage.estimatedReason === 'other_diagnosis'
      ? undefined
      : history.tests.find(({ laAo, lviddCm, vhs, vlas }) => laAo ?? lviddCm ?? vhs ?? vlas);
  const createTestRows = (test: TestEntry): Block[] => {
    const isStagingTest = test === stagingTest;
    const otherValues = isStagingTest ? { ...test, laAo: null, vhs: null } : test;
    const text = joinParts([
      formatDate(test),
      formatTestValues(otherValues, settings.weightUnit),
      test.note,
    ]);
    return isStagingTest
      ? [...createCaptionRows(text, widthPx), ...createCriteriaRows(content, test)]
      : createBodyRows(text, widthPx);
  };
  return { title: 'Test results', rows: history.tests.flatMap(createTestRows) };
}

function createPlanSection({ history, settings }: ReportContent, widthPx: number): RowSection {
  const { medications, recheck, recheckDueDate, awaitingImagingSince } = history;
  const formatDate = (date: string): string => formatDateInOrder(date, settings.dateOrder);
  const rows = medications.map(({ name, dose, stopDate, confirmedBy }) => {
    const details = [
      dose,
      stopDate && `stops ${formatDate(stopDate)}`,
      confirmedBy === null && 'not confirmed by a vet',
    ];
    return createNameValueRow(name, joinParts(details, '; '), widthPx, 1);
  });
  const schedule = joinParts(
    [recheckDueDate && formatDate(recheckDueDate), awaitingImagingSince && AWAITING_IMAGING_LABEL],
    '; ',
  );
  if (schedule) {
    rows.push(
      createNameValueRow('Recheck', joinParts([schedule, recheck?.plan], '; '), widthPx, 1),
    );
  }
  return { title: 'Medication and plan', rows };
}

/** Returns the tests beside the medication and recheck; a section without rows prints nothing. */
export function listRecordItems(content: ReportContent): FlowItem[] {
  const listSections = (widthPx: number): RowSection[] => [
    createTestSection(content, widthPx),
    createPlanSection(content, widthPx),
  ];
  const columnSections = listSections(HALF_WIDTH_PX);
  const columns = columnSections.map(createSectionBlock);
  const heightPx = Math.max(...columns.map((column) => column.heightPx));
  if (heightPx > MAX_COLUMN_HEIGHT_PX || columnSections.some(({ rows }) => rows.length === 0)) {
    return listSections(CONTENT_WIDTH_PX);
  }
  const markup = html`<div class="halves">
    ${columns.map((column) => html`<div>${column.markup}</div>`)}
  </div>`;
  return [{ markup, heightPx }];
}
